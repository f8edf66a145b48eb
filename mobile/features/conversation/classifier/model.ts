import type { ChoiceTag, Phase } from '@forthright/core';

import { extractFeatures } from './features';
import { computeSoftmax } from './softmax';
import { tokenizeText } from './tokenizer';

export type Label = ChoiceTag | 'outOfDomain';

const TAGS: readonly ChoiceTag[] = ['clear', 'soft', 'vague', 'blaming'];

/** The order of the weights of each feature. */
export const LABELS: readonly Label[] = [...TAGS, 'outOfDomain'];

/** Selected by cross-validation. The threshold of clear is higher because a false clear rewards a weak line. */
const CONFIDENCE_THRESHOLDS: Record<ChoiceTag, number> = { clear: 0.75, soft: 0.65, vague: 0.65, blaming: 0.65 };

/** A multinomial logistic regression over binary features. */
export interface Model {
  vocabulary: ReadonlySet<string>;
  weightsByFeature: ReadonlyMap<string, readonly number[]>;
}

export interface TurnClassification {
  /** All four tags, nearest first. */
  rankedTags: ChoiceTag[];
  /** When false, the caller asks the user which choice is closest. */
  isConfident: boolean;
}

/** Returns one probability for each entry of LABELS. */
export function predictProbabilities(model: Model, text: string, phase: Phase): number[] {
  const features = extractFeatures(tokenizeText(text), phase, model.vocabulary);
  const rows = features.map((feature) => model.weightsByFeature.get(feature)).filter((row) => row !== undefined);
  const norm = Math.sqrt(features.length);
  return computeSoftmax(LABELS.map((_, index) => rows.reduce((sum, row) => sum + (row[index] ?? 0), 0) / norm));
}

export function classifyText(model: Model, text: string, phase: Phase): TurnClassification {
  const probabilities = predictProbabilities(model, text, phase);
  const getProbability = (tag: ChoiceTag): number => probabilities[LABELS.indexOf(tag)] ?? 0;
  return {
    rankedTags: [...TAGS].sort((left, right) => getProbability(right) - getProbability(left)),
    isConfident: TAGS.some((tag) => getProbability(tag) >= CONFIDENCE_THRESHOLDS[tag]),
  };
}
