const SQUARING_COUNT = 20;

/**
 * Approximates e^x as (1 + x/n)^n, with n = 2^SQUARING_COUNT. The precision of Math.exp depends on the engine,
 * whereas basic arithmetic is exactly specified, so training produces the same weights on every machine.
 */
function computeExponential(exponent: number): number {
  let result = 1 + exponent / (1 << SQUARING_COUNT);
  for (let step = 0; step < SQUARING_COUNT; step++) result *= result;
  return result;
}

export function computeSoftmax(scores: number[]): number[] {
  const maxScore = Math.max(...scores);
  const exponentials = scores.map((score) => computeExponential(score - maxScore));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}
