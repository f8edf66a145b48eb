import { MAX_COUNTERPART_LINE_WORDS } from '@forthright/core';

/** Closing punctuation with any closing quote. The period of a title or of "a.m." does not end a sentence. */
const SENTENCE_END_PATTERN = /(?<!\b(?:Mr|Mrs|Ms|Dr|[ap]\.m))[.!?…]["'”’)]*(?=\s|$)/;
const FIRST_SENTENCE_PATTERN = new RegExp(`^.*?${SENTENCE_END_PATTERN.source}(?=\\s+\\p{Lu})`, 'u');
const COMPLETE_SENTENCES_PATTERN = new RegExp(`^.*${SENTENCE_END_PATTERN.source}`);

export function getFirstSentence(text: string): string {
  return FIRST_SENTENCE_PATTERN.exec(text)?.[0] ?? text;
}

/** Collapses whitespace, and cuts a line that exceeds the word limit at its last sentence end within the limit. */
export function truncateLine(line: string): string {
  const words = line.trim().split(/\s+/);
  const limitedLine = words.slice(0, MAX_COUNTERPART_LINE_WORDS).join(' ');
  if (words.length <= MAX_COUNTERPART_LINE_WORDS) return limitedLine;
  return COMPLETE_SENTENCES_PATTERN.exec(limitedLine)?.[0] ?? `${limitedLine}…`;
}
