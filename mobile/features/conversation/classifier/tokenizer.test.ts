import { stemToken, tokenizeText } from './tokenizer';

describe('tokenizeText', () => {
  it('separates words and punctuation', () => {
    expect(tokenizeText('Wait, why? Stop!')).toEqual(['wait', ',', 'why', '?', 'stop', '.']);
  });

  it.each(["can't", 'can’t', 'can`t', 'can´t', 'cant', 'cannot'])('expands %s to "can not"', (spelling) => {
    expect(tokenizeText(spelling)).toEqual(['can', 'not']);
  });

  it.each(['I need it on Friday', 'Straße', 'résumé'])('ignores the letter case of "%s"', (text) => {
    expect(tokenizeText(text.toUpperCase())).toEqual(tokenizeText(text));
  });

  it('ignores whitespace around words and punctuation', () => {
    expect(tokenizeText('  No ,\tnot\u00A0now .\n')).toEqual(tokenizeText('No,not now.'));
  });

  it('replaces weekdays, months and numbers with placeholders', () => {
    expect(tokenizeText('Monday June 3rd 9:30 five')).toEqual(['#day', '#month', '#number', '#number', '#number']);
  });

  it('expands chat abbreviations', () => {
    expect(tokenizeText('pls call tmrw')).toEqual(['please', 'call', 'tomorrow']);
  });

  it('keeps a word that is a key of Object.prototype', () => {
    expect(tokenizeText('constructor')).toEqual(['constructor']);
  });
});

describe('stemToken', () => {
  it('gives inflections of a word the same stem', () => {
    expect(['excuse', 'excuses', 'excused', 'excusing'].map(stemToken)).toEqual(Array(4).fill('excus'));
  });

  it.each(['need', 'this', 'thing', '#number'])('does not shorten %s', (token) => {
    expect(stemToken(token)).toBe(token);
  });
});
