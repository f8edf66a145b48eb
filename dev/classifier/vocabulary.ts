import { isPunctuation, stemToken, tokenizeText } from '@/features/conversation/classifier/tokenizer';

import type { Example } from './examples';

const MIN_SOURCE_COUNT = 2;

/** Returns, in lowercase, the words that are capitalized wherever they occur inside a sentence. */
function findProperNouns(examples: Example[]): Set<string> {
  const spellings = new Set(examples.flatMap(({ text }) => text.match(/(?<=[a-z,] )[A-Za-z][a-z]+/g) ?? []));
  return new Set([...spellings].map((word) => word.toLowerCase()).filter((word) => !spellings.has(word)));
}

/**
 * Returns the stems that occur in tagged lines of at least MIN_SOURCE_COUNT sources, except proper nouns. Each training
 * file is a source and all scripts together are one, which excludes the topics that only scripts mention.
 */
export function buildVocabulary(examples: Example[]): Set<string> {
  const taggedExamples = examples.filter(({ label }) => label !== 'outOfDomain');
  const properNouns = findProperNouns(taggedExamples);
  const sourcesByStem = new Map<string, Set<string>>();
  for (const { text, fileName, isScriptLine } of taggedExamples) {
    const words = tokenizeText(text).filter((token) => !isPunctuation(token) && !properNouns.has(token));
    for (const stem of words.map(stemToken)) {
      const sources = sourcesByStem.get(stem) ?? new Set();
      sourcesByStem.set(stem, sources.add(isScriptLine ? 'scripts' : fileName));
    }
  }
  const entries = [...sourcesByStem].filter(([, sources]) => sources.size >= MIN_SOURCE_COUNT);
  return new Set(entries.map(([stem]) => stem).sort());
}
