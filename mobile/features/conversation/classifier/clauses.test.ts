import { findLastClauseIndex, findNegatedIndices } from './clauses';
import { tokenizeText } from './tokenizer';

function getNegatedText(text: string) {
  const tokens = tokenizeText(text);
  return [...findNegatedIndices(tokens)].map((index) => tokens[index]).join(' ');
}

function getLastClause(text: string) {
  const tokens = tokenizeText(text);
  return tokens.slice(findLastClauseIndex(tokens)).join(' ');
}

describe('findNegatedIndices', () => {
  it('ends the scope after 4 tokens', () => {
    expect(getNegatedText("it isn't a very big deal to me")).toBe('a very big deal');
  });

  it('ends the scope at punctuation', () => {
    expect(getNegatedText("It's not small, it matters")).toBe('small');
  });

  it('ends the scope at a contrast word', () => {
    expect(getNegatedText('not today but tomorrow')).toBe('today');
  });
});

describe('findLastClauseIndex', () => {
  it('starts at the boundary before the last sentence', () => {
    expect(getLastClause('Send it today. No pressure.')).toBe('. no pressure .');
  });

  it('starts at a contrast word in unpunctuated text', () => {
    expect(getLastClause('send it today unless you are busy')).toBe('unless you are busy');
  });

  it('takes the last 10 tokens when there is no boundary', () => {
    expect(getLastClause('so I would like you to send me the whole file today')).toBe(
      'would like you to send me the whole file today',
    );
  });
});
