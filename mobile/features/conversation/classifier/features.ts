import type { Phase } from '@forthright/core';

import { findLastClauseIndex, findNegatedIndices } from './clauses';
import { findCues } from './cues';
import { isPunctuation, SENTENCE_BOUNDARY, stemToken } from './tokenizer';

const UNKNOWN_WORD = '#unknown';
const UNKNOWN_SHARE_BUCKET_COUNT = 6;
const PREFIX_LENGTH = 4;
const CHARACTER_NGRAM_LENGTH = 3;

interface ParsedLine {
  tokens: string[];
  /** The stem of each token, or UNKNOWN_WORD for a stem outside the vocabulary. */
  terms: string[];
  negatedIndices: Set<number>;
  lastClauseIndex: number;
}

function extractNgramFeatures({ terms }: ParsedLine): string[] {
  const words = terms.filter((term) => !isPunctuation(term));
  const features = [1, 2].flatMap((count) => [
    `start:${words.slice(0, count).join(' ')}`,
    `end:${words.slice(-count).join(' ')}`,
  ]);
  terms.forEach((term, index) => {
    const bigram = `${terms[index - 1] ?? SENTENCE_BOUNDARY} ${term}`;
    features.push(`ngram:${term}`, `ngram:${bigram}`);
    if (index > 0) features.push(`ngram:${terms[index - 2] ?? SENTENCE_BOUNDARY} ${bigram}`);
  });
  return features;
}

function extractClauseFeatures({ tokens, terms, negatedIndices, lastClauseIndex }: ParsedLine): string[] {
  const features: string[] = [];
  const butIndex = tokens.lastIndexOf('but');
  terms.forEach((term, index) => {
    if (negatedIndices.has(index)) features.push(`negated:${term}`);
    if (index >= lastClauseIndex) features.push(`lastClause:${term}`);
    if (butIndex >= 0 && index > butIndex) features.push(`afterBut:${term}`);
  });
  return features;
}

function extractCueFeatures({ tokens, negatedIndices, lastClauseIndex }: ParsedLine, phase: Phase): string[] {
  const features: string[] = [];
  const earlierCues = new Set<string>();
  let previousCue = 'none';
  for (const { cueName, tokenIndex } of findCues(tokens)) {
    const cue = negatedIndices.has(tokenIndex) ? `not ${cueName}` : cueName;
    features.push(`cue:${cue}`, `cueInPhase:${phase} ${cue}`, `cuePair:${previousCue} ${cue}`);
    if (tokenIndex >= lastClauseIndex) features.push(`cueInLastClause:${cue}`);
    if (earlierCues.has(cue)) features.push(`cueRepeated:${cue}`);
    earlierCues.add(cue);
    previousCue = cue;
  }
  return [...features, `cuePair:${previousCue} none`];
}

/** Prefixes match typos and derived words. The characters of unknown words separate English from other text. */
function extractSpellingFeatures({ tokens, terms }: ParsedLine): string[] {
  const features: string[] = [];
  tokens.forEach((token, index) => {
    if (token.length >= PREFIX_LENGTH) features.push(`prefix:${token.slice(0, PREFIX_LENGTH)}`);
    if (terms[index] !== UNKNOWN_WORD) return;
    const paddedToken = `<${token}>`;
    for (let end = CHARACTER_NGRAM_LENGTH; end <= paddedToken.length; end++) {
      features.push(`characters:${paddedToken.slice(end - CHARACTER_NGRAM_LENGTH, end)}`);
    }
  });
  return features;
}

function getUnknownShareFeature({ terms }: ParsedLine): string {
  const words = terms.filter((term) => !isPunctuation(term));
  const unknownShare = words.length === 0 ? 1 : words.filter((word) => word === UNKNOWN_WORD).length / words.length;
  return `unknownShare:${Math.round(unknownShare * UNKNOWN_SHARE_BUCKET_COUNT)}`;
}

/** Returns the distinct features of a tokenized line. vocabulary contains stems. */
export function extractFeatures(tokens: string[], phase: Phase, vocabulary: ReadonlySet<string>): string[] {
  const line: ParsedLine = {
    tokens,
    terms: tokens.map(stemToken).map((stem) => (isPunctuation(stem) || vocabulary.has(stem) ? stem : UNKNOWN_WORD)),
    negatedIndices: findNegatedIndices(tokens),
    lastClauseIndex: findLastClauseIndex(tokens),
  };
  const features = new Set([
    'bias',
    getUnknownShareFeature(line),
    ...extractNgramFeatures(line),
    ...extractClauseFeatures(line),
    ...extractCueFeatures(line, phase),
    ...extractSpellingFeatures(line),
  ]);
  return [...features];
}
