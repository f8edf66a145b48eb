import { computeSoftmax } from './softmax';

describe('computeSoftmax', () => {
  it('converts log probabilities to probabilities', () => {
    const probabilities = [0.7, 0.25, 0.05];

    expect(computeSoftmax(probabilities.map(Math.log))).toEqual(probabilities.map((value) => expect.closeTo(value, 5)));
  });

  it('does not overflow on large scores', () => {
    expect(computeSoftmax([1000, -1000])).toEqual([1, 0]);
  });
});
