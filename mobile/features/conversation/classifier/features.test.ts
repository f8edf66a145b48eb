import { extractFeatures } from './features';
import { tokenizeText } from './tokenizer';

function getFeatures(text: string, vocabulary: string[] = []) {
  return extractFeatures(tokenizeText(text), 'facts', new Set(vocabulary));
}

describe('extractFeatures', () => {
  it('masks a word outside the vocabulary in n-grams', () => {
    expect(getFeatures('ask Owen now', ['ask', 'now'])).toContain('ngram:ask #unknown now');
  });

  it('extracts character n-grams from unknown words only', () => {
    const features = getFeatures('ask zq', ['ask']).filter((feature) => feature.startsWith('characters:'));

    expect(features).toEqual(['characters:<zq', 'characters:zq>']);
  });

  it('replaces a cue in the scope of a negation with its negated form', () => {
    expect(getFeatures("You aren't lazy").filter((feature) => feature.startsWith('cue:'))).toEqual(['cue:not insult']);
  });

  it('marks only the cues of the last clause as such', () => {
    const features = getFeatures("I need it today, but it's up to you").filter((feature) =>
      feature.startsWith('cueInLastClause:'),
    );

    expect(features).toEqual(['cueInLastClause:optOut']);
  });

  it('returns the feature of a repeated word once', () => {
    expect(getFeatures('now now', ['now']).filter((feature) => feature === 'ngram:now')).toHaveLength(1);
  });
});
