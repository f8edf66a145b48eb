import { createTranscriptBuilder } from './transcriptBuilder';

const createResult = (transcript, isFinal, confidence) => ({ isFinal, results: [{ transcript, confidence }] });
const createInterim = (transcript, confidence = 0) => createResult(transcript, false, confidence);
const createFinal = (transcript) => createResult(transcript, true, 0.9);

function buildText(platformName, events) {
  const builder = createTranscriptBuilder({ isIos: platformName === 'ios' });
  events.forEach((event) => builder.addResult(event));
  return builder.getText();
}

describe.each(['ios', 'android'])('on %s', (platformName) => {
  it('replaces an interim result with the next one', () => {
    expect(buildText(platformName, [createInterim('I knead'), createInterim('I need it')])).toBe('I need it');
  });

  it('replaces an interim result with the final one', () => {
    expect(buildText(platformName, [createInterim('it was late'), createFinal('It was late.')])).toBe('It was late.');
  });

  it('joins the segments between pauses with one space', () => {
    const events = [
      createFinal('It was late.'),
      createInterim(' That'),
      createFinal(' That cost us a day.'),
      createInterim(' What happened'),
    ];

    expect(buildText(platformName, events)).toBe('It was late. That cost us a day. What happened');
  });

  it('keeps a short segment when the next one starts with the same word', () => {
    const events = [createFinal('I understand.'), createInterim(' I need'), createFinal(' I need it by Friday.')];

    expect(buildText(platformName, events)).toBe('I understand. I need it by Friday.');
  });

  it('keeps both copies of a sentence that the user says twice', () => {
    const events = [createFinal('It was late.'), createInterim(' It was'), createFinal(' It was late.')];

    expect(buildText(platformName, events)).toBe('It was late. It was late.');
  });

  it.each([
    ['no alternative', { isFinal: true, results: [] }],
    ['an empty transcript', createFinal('')],
  ])('keeps the interim text when the final result has %s', (_description, finalEvent) => {
    expect(buildText(platformName, [createInterim('It was late'), finalEvent])).toBe('It was late');
  });
});

describe('on ios only', () => {
  it('ends a segment at an interim result that has a confidence, as below iOS 18', () => {
    const events = [createInterim('It was'), createInterim('It was late', 0.9), createInterim('What happened')];

    expect(buildText('ios', events)).toBe('It was late What happened');
  });

  it('does not duplicate a segment that the next result repeats', () => {
    const events = [createFinal('It was late.'), createInterim(' It was late. What')];

    expect(buildText('ios', events)).toBe('It was late. What');
  });

  it('does not duplicate a repeated segment whose first word was revised', () => {
    const events = [createFinal('There report was late.'), createInterim(' Their report was late. What')];

    expect(buildText('ios', events)).toBe('Their report was late. What');
  });

  it('does not duplicate the last segment when stop() delivers it again', () => {
    expect(buildText('ios', [createInterim('It was late', 0.9), createFinal('It was late.')])).toBe('It was late.');
  });
});

describe('on android only', () => {
  it('treats every final result as its own segment', () => {
    expect(buildText('android', [createFinal('No.'), createFinal(" No, I can't.")])).toBe("No. No, I can't.");
  });

  it('does not end a segment at an interim result that has a confidence', () => {
    expect(buildText('android', [createInterim('Eye', 0.4), createInterim('I need', 0.6)])).toBe('I need');
  });
});
