import { findCues } from './cues';
import { CUE_TABLE } from './cueTable';
import { tokenizeText } from './tokenizer';

describe('findCues', () => {
  it('returns the cue name and token index of each phrase', () => {
    expect(findCues(tokenizeText('Sorry, my fault'))).toEqual([
      { cueName: 'apology', tokenIndex: 0 },
      { cueName: 'selfBlame', tokenIndex: 2 },
    ]);
  });

  it('does not match a phrase across punctuation', () => {
    expect(findCues(tokenizeText('No, pressure is high'))).toEqual([]);
  });
});

describe('CUE_TABLE', () => {
  it('spells every phrase as the tokenizer outputs it', () => {
    const phrases = Object.values(CUE_TABLE).flatMap((list) => list.split(',').map((phrase) => phrase.trim()));

    expect(
      phrases.filter(
        (phrase) => tokenizeText(phrase.replace('#day', 'Monday').replace('#month', 'June')).join(' ') !== phrase,
      ),
    ).toEqual([]);
  });
});
