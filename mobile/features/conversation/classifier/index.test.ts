import { CHOICE_TAGS, PHASES } from '@forthright/core';
import * as fc from 'fast-check';

import { classifyUserTurn } from '.';

describe('classifyUserTurn', () => {
  it.each([
    ['a dated fact', 'clear', 'facts', 'The forecast was due on Monday and I received it on Thursday.'],
    ['a warm request', 'clear', 'agreement', "I'm glad you told me, and I still need the draft by Friday."],
    ['an open question', 'clear', 'listening', 'What made that week so hard for you?'],
    ['a reflection', 'clear', 'listening', 'It sounds like you felt left out of the decision.'],
    ['a calm consequence', 'clear', 'agreement', "If you miss another shift, I'll give you a written warning."],
    ['an apology for the topic', 'soft', 'opening', "Sorry, I hate to raise this, it's probably nothing."],
    ['an excused dated fact', 'soft', 'facts', "You were 30 minutes late on May 4, but it's really fine."],
    ['a withdrawn request', 'soft', 'agreement', "I need the forecast by Wednesday, but if it's too much, no worries."],
    ['hearsay', 'vague', 'facts', 'Some people have been saying things lately.'],
    ['a plan without a date', 'vague', 'agreement', "Let's circle back at some point and see how things feel."],
    ['a character attack', 'blaming', 'facts', "You're careless and you never think about anyone else."],
    ['sarcasm', 'blaming', 'opening', 'Wow, nice of you to finally show up.'],
    ['a veiled threat', 'blaming', 'agreement', "I'd be very careful if I were you."],
  ] as const)('classifies %s as %s', (_description, expectedTag, phase, text) => {
    expect(classifyUserTurn(text, phase).rankedTags[0]).toBe(expectedTag);
  });

  it('distinguishes a statement from its negation', () => {
    expect(classifyUserTurn('This is a big deal.', 'facts').rankedTags[0]).toBe('clear');
    expect(classifyUserTurn("This isn't a big deal.", 'facts').rankedTags[0]).toBe('soft');
  });

  it.each(PHASES)('is confident that a plain refusal is clear in the %s phase', (phase) => {
    const { rankedTags, isConfident } = classifyUserTurn("No, I can't.", phase);

    expect([rankedTags[0], isConfident]).toEqual(['clear', true]);
  });

  it.each([
    ['an empty string', ''],
    ['emoji', '🎉🎉'],
    ['random keystrokes', 'lkasjd flkjwe oiuxcv'],
    ['German', 'Wir müssen über den letzten Bericht sprechen.'],
    ['Chinese', '我们需要谈谈你的报告。'],
    ['off-topic English', 'My parrot eats mangoes for breakfast.'],
    ['Object.prototype keys', 'constructor __proto__ toString hasOwnProperty'],
  ])('is not confident about %s', (_description, text) => {
    expect(classifyUserTurn(text, 'facts').isConfident).toBe(false);
  });

  it('classifies a line that contains Object.prototype keys', () => {
    const text = 'I need the constructor and __proto__ fixes by Friday at noon.';

    expect(classifyUserTurn(text, 'agreement').rankedTags[0]).toBe('clear');
  });

  it('ranks each tag exactly once for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 600 }), fc.constantFrom(...PHASES), (text, phase) => {
        expect(classifyUserTurn(text, phase).rankedTags.sort()).toEqual([...CHOICE_TAGS].sort());
      }),
    );
  });

  it('loads the weights at the first call and not at import', () => {
    jest.isolateModules(() => {
      const loadWeights = jest.fn(() => jest.requireActual('./weights.json'));
      jest.doMock('./weights.json', loadWeights);

      const classifier = require('.');
      expect(loadWeights).not.toHaveBeenCalled();

      classifier.classifyUserTurn('No.', 'opening');
      expect(loadWeights).toHaveBeenCalledTimes(1);
    });
  });
});
