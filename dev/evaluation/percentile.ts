/** Returns the nearest-rank percentile, or NaN when `values` is empty. */
export function computePercentile(values: readonly number[], percent: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.ceil((percent * sortedValues.length) / 100) - 1] ?? NaN;
}
