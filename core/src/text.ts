export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

function getComparisonKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}`\u02BC]/gu, '');
}

/** Compares two lines while ignoring letter case, whitespace, punctuation and quote style. */
export function isSameLine(first: string, second: string): boolean {
  return getComparisonKey(first) === getComparisonKey(second);
}
