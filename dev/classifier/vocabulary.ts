import { isPunctuation, tokenizeText } from '@/features/conversation/classifier/tokenizer';

import type { Example } from './examples';

const MIN_SOURCE_COUNT = 2;

/**
 * Returns the words that occur in tagged lines of at least MIN_SOURCE_COUNT sources. Each training file is a source,
 * and all scripts together are one, so that names and topics found only in scripts are excluded.
 */
export function buildVocabulary(examples: Example[]): Set<string> {
  const sourcesByWord = new Map<string, Set<string>>();
  for (const { text, fileName, isScriptLine } of examples.filter(({ label }) => label !== 'outOfDomain')) {
    for (const word of tokenizeText(text).filter((token) => !isPunctuation(token))) {
      const sources = sourcesByWord.get(word) ?? new Set();
      sourcesByWord.set(word, sources.add(isScriptLine ? 'scripts' : fileName));
    }
  }
  const entries = [...sourcesByWord].filter(([, sources]) => sources.size >= MIN_SOURCE_COUNT);
  return new Set(entries.map(([word]) => word).sort());
}
