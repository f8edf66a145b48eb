import { isTargetMet, measurePredictions, type Prediction } from './metrics';

const PREDICTIONS: Prediction[] = [
  { expectedLabel: 'clear', rankedTags: ['clear'], isConfident: true },
  { expectedLabel: 'soft', rankedTags: ['clear'], isConfident: true },
  { expectedLabel: 'soft', rankedTags: ['soft'], isConfident: true },
  { expectedLabel: 'vague', rankedTags: ['clear'], isConfident: false },
  { expectedLabel: 'blaming', rankedTags: ['blaming'], isConfident: true },
  { expectedLabel: 'outOfDomain', rankedTags: ['clear'], isConfident: true },
  { expectedLabel: 'outOfDomain', rankedTags: ['clear'], isConfident: false },
];

describe('measurePredictions', () => {
  it.each([
    ['Accuracy', 60, 5],
    ['Accuracy, soft lines', 50, 2],
    ['Accuracy, confident lines', 75, 4],
    ['Confident', 80, 5],
    ['Other tags confidently read as clear', 25, 4],
    ['Nonsense not confident', 50, 2],
  ])('measures "%s" as %d percent of %d lines', (name, value, lineCount) => {
    expect(measurePredictions(PREDICTIONS)).toContainEqual(expect.objectContaining({ name, value, lineCount }));
  });
});

describe('isTargetMet', () => {
  it.each([
    [true, 85, { min: 85 }],
    [false, 84.9, { min: 85 }],
    [true, 5, { max: 5 }],
    [false, 5.1, { max: 5 }],
    [false, NaN, { max: 5 }],
  ])('returns %s for value %d and target %j', (expected, value, target) => {
    expect(isTargetMet({ name: 'Metric', unit: '%', value, target })).toBe(expected);
  });
});
