import { LABELS, type Label } from '@/features/conversation/classifier/model';
import { computeSoftmax } from '@/features/conversation/classifier/softmax';

import { createRandomGenerator, shuffleItems } from './random';

export interface Sample {
  features: string[];
  label: Label;
}

const EPOCH_COUNT = 20;
const INITIAL_LEARNING_RATE = 0.3;

/** Fits one weight for each of features and LABELS by stochastic gradient descent. */
export function fitWeights(samples: Sample[], features: string[]): Map<string, number[]> {
  const weightsByFeature = new Map(features.map((feature) => [feature, LABELS.map(() => 0)]));
  const inputs = samples.map((sample) => ({
    rows: sample.features.map((feature) => weightsByFeature.get(feature)).filter((row) => row !== undefined),
    norm: Math.sqrt(sample.features.length),
    label: sample.label,
  }));
  const getRandom = createRandomGenerator(1);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { rows, norm, label } of shuffleItems(inputs, getRandom)) {
      const scores = LABELS.map((_, index) => rows.reduce((sum, row) => sum + (row[index] ?? 0), 0) / norm);
      computeSoftmax(scores).forEach((probability, index) => {
        const step = (learningRate * (probability - (LABELS[index] === label ? 1 : 0))) / norm;
        for (const row of rows) row[index] = (row[index] ?? 0) * 0.9999 - step;
      });
    }
  }
  return weightsByFeature;
}
