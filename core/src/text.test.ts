import { countCodePoints, countWords, isSameLine } from './text';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a😀')).toBe(2);
  });
});

describe('countWords', () => {
  it.each([
    ['', 0],
    [' \n', 0],
    [" It's  due\nFriday. ", 3],
  ])('counts %j as %i words', (text, expectedCount) => {
    expect(countWords(text)).toBe(expectedCount);
  });
});

describe('isSameLine', () => {
  it.each([
    ['letter case', "I CAN'T DO THAT."],
    ['whitespace', " I  can't\ndo that."],
    ['punctuation', 'I cant do that!'],
    ['quote style', '“I can’t do that.”'],
  ])('ignores %s', (_, line) => {
    expect(isSameLine("I can't do that.", line)).toBe(true);
  });

  it.each([
    ['I can do that.', "I can't do that."],
    ['By 3 pm.', 'By 4 pm.'],
    ['はい', 'いいえ'],
  ])('distinguishes %j from %j', (first, second) => {
    expect(isSameLine(first, second)).toBe(false);
  });
});
