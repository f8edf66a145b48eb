import { countWords } from '@forthright/core';
import * as fc from 'fast-check';

import { getFirstSentence, truncateLine } from './sentences';

const createWords = (wordCount: number) => Array(wordCount).fill('word').join(' ');

describe('truncateLine', () => {
  it('keeps a line of 80 words', () => {
    const line = `No. ${createWords(79)}`;
    expect(truncateLine(line)).toBe(line);
  });

  it('collapses whitespace', () => {
    expect(truncateLine(' Fine.\n\nWhatever  you say. ')).toBe('Fine. Whatever you say.');
  });

  it.each(['No. Why me?', 'You said "any time."', 'I mean…'])('cuts a longer line after %j', (sentences) => {
    expect(truncateLine(`${sentences} ${createWords(80)}.`)).toBe(sentences);
  });

  it.each(['Dr. Lee', '9 p.m. today', '4.5 days'])('does not cut inside %j', (phrase) => {
    expect(truncateLine(`No. ${phrase} ${createWords(80)}`)).toBe('No.');
  });

  it('ends with an ellipsis when the first 80 words hold no sentence end', () => {
    expect(truncateLine(createWords(81))).toBe(`${createWords(80)}…`);
  });

  it('never returns more than 80 words', () => {
    const tokens = fc.array(fc.constantFrom('a ', 'b. ', '? ', '\n', 'c\u00A0', '” '), { maxLength: 300, size: 'max' });
    fc.assert(fc.property(tokens, (parts) => expect(countWords(truncateLine(parts.join('')))).toBeLessThanOrEqual(80)));
  });
});

describe('getFirstSentence', () => {
  it('drops later sentences', () => {
    expect(getFirstSentence('He thinks it is fine. He is wrong.')).toBe('He thinks it is fine.');
  });

  it('keeps a sentence that contains a title', () => {
    expect(getFirstSentence('He thinks Ms. Lee decides.')).toBe('He thinks Ms. Lee decides.');
  });
});
