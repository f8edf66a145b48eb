import type { Phase } from '@forthright/core';

import { findCues } from './cues';
import { isPunctuation, QUESTION_MARK, SENTENCE_BOUNDARY } from './tokenizer';

const UNKNOWN_WORD = '#unknown';
const NEGATIONS = new Set(['not', 'no', 'never', 'nothing', 'nobody', 'hardly', 'without']);
const CONTRAST_CONJUNCTIONS = new Set(['but', 'although', 'unless', 'anyway', 'however', 'actually']);
const NEGATION_SCOPE_WORD_COUNT = 4;
const MAX_LAST_CLAUSE_TOKEN_COUNT = 10;

/** Returns, for each token, whether it is in the scope of an earlier negation. */
function findNegatedTokens(tokens: string[]): boolean[] {
  let scopeEndIndex = -1;
  return tokens.map((token, index) => {
    if (isPunctuation(token) || CONTRAST_CONJUNCTIONS.has(token)) scopeEndIndex = -1;
    const isNegated = index <= scopeEndIndex;
    if (NEGATIONS.has(token)) scopeEndIndex = index + NEGATION_SCOPE_WORD_COUNT;
    return isNegated;
  });
}

function findLastClauseIndex(tokens: string[]): number {
  const minIndex = Math.max(0, tokens.length - MAX_LAST_CLAUSE_TOKEN_COUNT);
  for (let index = tokens.length - 3; index > minIndex; index--) {
    const token = tokens[index] ?? '';
    if (token === SENTENCE_BOUNDARY || token === QUESTION_MARK || CONTRAST_CONJUNCTIONS.has(token)) return index;
  }
  return minIndex;
}

/** Returns the distinct features of a line. A word outside vocabulary appears in n-grams as UNKNOWN_WORD. */
export function extractFeatures(tokens: string[], phase: Phase, vocabulary: ReadonlySet<string>): string[] {
  const maskedTokens = tokens.map((token) => (isPunctuation(token) || vocabulary.has(token) ? token : UNKNOWN_WORD));
  const words = maskedTokens.filter((token) => !isPunctuation(token));
  const isNegated = findNegatedTokens(tokens);
  const lastClauseIndex = findLastClauseIndex(tokens);
  const unknownCount = words.filter((word) => word === UNKNOWN_WORD).length;
  const features = ['bias:', `unknown:${Math.round((6 * unknownCount) / Math.max(1, words.length))}`];

  maskedTokens.forEach((token, index) => {
    features.push(`word:${token}`, `bigram:${maskedTokens[index - 1] ?? SENTENCE_BOUNDARY} ${token}`);
    if (isNegated[index]) features.push(`negated:${token}`);
    if (index >= lastClauseIndex) features.push(`last:${token}`);
  });
  for (const { cueName, tokenIndex } of findCues(tokens)) {
    const cue = isNegated[tokenIndex] ? `not ${cueName}` : cueName;
    features.push(`cue:${cue}`, `phase:${phase} ${cue}`);
    if (tokenIndex >= lastClauseIndex) features.push(`cue:last ${cue}`);
  }
  return [...new Set(features)];
}
