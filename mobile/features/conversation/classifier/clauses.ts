import { isPunctuation, QUESTION_MARK, SENTENCE_BOUNDARY } from './tokenizer';

const NEGATIONS = new Set(['not', 'no', 'never', 'nothing', 'nobody', 'hardly', 'without']);
const CONTRAST_WORDS = new Set(['but', 'although', 'unless', 'anyway', 'however', 'actually']);
const NEGATION_SCOPE_TOKEN_COUNT = 4;

// Dictated text has no punctuation, so the last clause is also bounded by length.
const MIN_LAST_CLAUSE_TOKEN_COUNT = 3;
const MAX_LAST_CLAUSE_TOKEN_COUNT = 10;

/** Returns the indices of the tokens that closely follow a negation in the same clause. */
export function findNegatedIndices(tokens: string[]): Set<number> {
  const negatedIndices = new Set<number>();
  let scopeEndIndex = -1;
  tokens.forEach((token, index) => {
    if (isPunctuation(token) || CONTRAST_WORDS.has(token)) scopeEndIndex = -1;
    if (index <= scopeEndIndex) negatedIndices.add(index);
    if (NEGATIONS.has(token)) scopeEndIndex = index + NEGATION_SCOPE_TOKEN_COUNT;
  });
  return negatedIndices;
}

/** Returns the index of the sentence boundary or contrast word at which the last clause starts. */
export function findLastClauseIndex(tokens: string[]): number {
  const minIndex = Math.max(0, tokens.length - MAX_LAST_CLAUSE_TOKEN_COUNT);
  for (let index = tokens.length - MIN_LAST_CLAUSE_TOKEN_COUNT; index > minIndex; index--) {
    const token = tokens[index] ?? '';
    if (token === SENTENCE_BOUNDARY || token === QUESTION_MARK || CONTRAST_WORDS.has(token)) return index;
  }
  return minIndex;
}
