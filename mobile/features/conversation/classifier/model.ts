import type { ChoiceTag, Phase } from '@forthright/core';

import { extractFeatures } from './features';
import { computeSoftmax } from './softmax';
import { tokenizeText } from './tokenizer';

export type Label = ChoiceTag | 'outOfDomain';

/** Not CHOICE_TAGS: weights.json depends on this order, and a value import of core also loads Zod. */
const TAGS: readonly ChoiceTag[] = ['clear', 'soft', 'vague', 'blaming'];

/** The order of the weights of each feature. */
export const LABELS: readonly Label[] = [...TAGS, 'outOfDomain'];

/** Selected by cross-validation. The threshold of clear is higher because a false clear rewards a weak line. */
const CONFIDENCE_THRESHOLDS: Record<ChoiceTag, number> = { clear: 0.7, soft: 0.6, vague: 0.6, blaming: 0.6 };
const MAX_OUT_OF_DOMAIN_PROBABILITY = 0.05;

/** A multinomial logistic regression over binary features. */
export interface Model {
  vocabulary: ReadonlySet<string>;
  /** Returns one weight for each entry of LABELS, or undefined for a feature that the model does not have. */
  getWeights: (feature: string) => number[] | undefined;
}

export interface TurnClassification {
  /** All four tags, nearest first. */
  rankedTags: ChoiceTag[];
  /** When false, the caller asks the user which choice is closest. */
  isConfident: boolean;
}

/** Returns one probability for each entry of LABELS, given the weights of a line's features and their common value. */
export function computeProbabilities(weightRows: number[][], featureValue: number): number[] {
  const scores = LABELS.map((_, index) => weightRows.reduce((sum, weights) => sum + (weights[index] ?? 0), 0));
  return computeSoftmax(scores.map((score) => score * featureValue));
}

/** Returns the value that gives the feature vector unit length, so that long and short lines are comparable. */
export function getFeatureValue(features: string[]): number {
  return 1 / Math.sqrt(features.length);
}

export function classifyText(model: Model, text: string, phase: Phase): TurnClassification {
  const features = extractFeatures(tokenizeText(text), phase, model.vocabulary);
  const weightRows = features.map(model.getWeights).filter((weights) => weights !== undefined);
  const probabilities = computeProbabilities(weightRows, getFeatureValue(features));
  const getProbability = (label: Label): number => probabilities[LABELS.indexOf(label)] ?? 0;
  const isInDomain = getProbability('outOfDomain') <= MAX_OUT_OF_DOMAIN_PROBABILITY;
  return {
    rankedTags: [...TAGS].sort((left, right) => getProbability(right) - getProbability(left)),
    isConfident: isInDomain && TAGS.some((tag) => getProbability(tag) >= CONFIDENCE_THRESHOLDS[tag]),
  };
}
