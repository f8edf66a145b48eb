import { extractFeatures } from '@/features/conversation/classifier/features';
import type { Model } from '@/features/conversation/classifier/model';
import { isPunctuation, tokenizeText } from '@/features/conversation/classifier/tokenizer';

import type { Example } from './examples';
import { fitWeights } from './logisticRegression';
import { buildVocabulary } from './vocabulary';

const MAX_FEATURE_COUNT = 7000;

export function trainModel(examples: Example[]): Model {
  const vocabulary = buildVocabulary(examples);
  const samples = examples.flatMap(({ text, phase, label }) => {
    const tokens = tokenizeText(text);
    const variants = [tokens, tokens.filter((token) => !isPunctuation(token))];
    return variants.map((variant) => ({ features: extractFeatures(variant, phase, vocabulary), label }));
  });
  const features = [...fitWeights(samples, [...new Set(samples.flatMap((sample) => sample.features))])]
    .map(([feature, weights]) => ({ feature, range: Math.max(...weights) - Math.min(...weights) }))
    .sort((left, right) => right.range - left.range)
    .slice(0, MAX_FEATURE_COUNT)
    .map(({ feature }) => feature);
  return { vocabulary, weightsByFeature: fitWeights(samples, features.sort()) };
}
