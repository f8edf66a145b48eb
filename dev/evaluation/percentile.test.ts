import { computePercentile } from './percentile';

it.each([
  [20, 9],
  [50, 30],
  [95, 100],
])('returns percentile %i of unsorted values as %i', (percent, expectedValue) => {
  expect(computePercentile([100, 30, 9, 40, 20], percent)).toBe(expectedValue);
});
