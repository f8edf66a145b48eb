import { computeProbabilities, getFeatureValue, LABELS, type Label } from '@/features/conversation/classifier/model';

import { createRandomGenerator, shuffleItems } from './random';

export interface Sample {
  features: string[];
  label: Label;
}

/** Both arrays have one entry for each entry of LABELS. */
interface FeatureState {
  weights: number[];
  squaredGradientSums: number[];
}

const RANDOM_SEED = 1;
const EPOCH_COUNT = 15;
const INITIAL_LEARNING_RATE = 0.4;
const INITIAL_SQUARED_GRADIENT_SUM = 0.02;

/** The share of a sample's features that each step keeps. This dropout is the only regularization. */
const KEEP_PROBABILITY = 0.5;

function createFeatureState(): FeatureState {
  return { weights: LABELS.map(() => 0), squaredGradientSums: LABELS.map(() => INITIAL_SQUARED_GRADIENT_SUM) };
}

function applyGradients(
  { weights, squaredGradientSums }: FeatureState,
  gradients: number[],
  learningRate: number,
): void {
  gradients.forEach((gradient, index) => {
    const squaredGradientSum = (squaredGradientSums[index] ?? 0) + gradient * gradient;
    squaredGradientSums[index] = squaredGradientSum;
    weights[index] = (weights[index] ?? 0) - (learningRate * gradient) / Math.sqrt(squaredGradientSum);
  });
}

/** Minimizes cross-entropy with AdaGrad, and returns the weights of each of modelFeatures, in that order. */
export function fitWeights(samples: Sample[], modelFeatures: string[]): Map<string, number[]> {
  const statesByFeature = new Map(modelFeatures.map((feature) => [feature, createFeatureState()]));
  const inputs = samples.map(({ features, label }) => ({
    states: features.map((feature) => statesByFeature.get(feature)).filter((state) => state !== undefined),
    featureValue: getFeatureValue(features) / KEEP_PROBABILITY,
    labelIndex: LABELS.indexOf(label),
  }));
  const getRandom = createRandomGenerator(RANDOM_SEED);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { states, featureValue, labelIndex } of shuffleItems(inputs, getRandom)) {
      const keptStates = states.filter(() => getRandom() < KEEP_PROBABILITY);
      const weightRows = keptStates.map(({ weights }) => weights);
      const gradients = computeProbabilities(weightRows, featureValue).map(
        (probability, index) => (index === labelIndex ? probability - 1 : probability) * featureValue,
      );
      for (const state of keptStates) applyGradients(state, gradients, learningRate);
    }
  }
  return new Map([...statesByFeature].map(([feature, { weights }]) => [feature, weights]));
}
