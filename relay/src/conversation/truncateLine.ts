import { MAX_COUNTERPART_LINE_WORDS } from '@forthright/core';

/** Matches up to the last sentence end, with any closing quote. The period of a title such as "Dr." is not one. */
const COMPLETE_SENTENCES_PATTERN = /^.*(?<!\b(?:Mr|Mrs|Ms|Dr))[.!?…]["'”’)]*(?= |$)/;

/** Collapses whitespace, and cuts a line that exceeds the word limit at its last sentence end within the limit. */
export function truncateLine(line: string): string {
  const words = line.trim().split(/\s+/);
  const limitedLine = words.slice(0, MAX_COUNTERPART_LINE_WORDS).join(' ');
  if (words.length <= MAX_COUNTERPART_LINE_WORDS) return limitedLine;
  return COMPLETE_SENTENCES_PATTERN.exec(limitedLine)?.[0] ?? `${limitedLine}…`;
}
