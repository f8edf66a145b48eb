import { extractFeatures } from '@/features/conversation/classifier/features';
import { encodeModel, type EncodedModel } from '@/features/conversation/classifier/modelEncoding';
import { isPunctuation, tokenizeText } from '@/features/conversation/classifier/tokenizer';

import type { Example } from './examples';
import { fitWeights, type Sample } from './logisticRegression';
import { buildVocabulary } from './vocabulary';

interface FileSample extends Sample {
  fileName: string;
}

/** A feature of a single file describes that file's names, topic or style. */
const MIN_FILE_COUNT = 2;
const MAX_FEATURE_COUNT = 14_000;

/** One non-ASCII character would make the engine store the whole features string at two bytes per character. */
const ASCII_PATTERN = /^[ -~]+$/;

/** Returns the line as written, and as it would be dictated: without punctuation. */
function createSamples({ text, phase, label, fileName }: Example, vocabulary: Set<string>): FileSample[] {
  const tokens = tokenizeText(text);
  const variants = [tokens, tokens.filter((token) => !isPunctuation(token))];
  return variants.map((variant) => ({ features: extractFeatures(variant, phase, vocabulary), label, fileName }));
}

function countFilesByFeature(samples: FileSample[]): Map<string, number> {
  const fileNamesByFeature = new Map<string, Set<string>>();
  for (const { features, fileName } of samples) {
    for (const feature of features) {
      fileNamesByFeature.set(feature, (fileNamesByFeature.get(feature) ?? new Set<string>()).add(fileName));
    }
  }
  return new Map([...fileNamesByFeature].map(([feature, fileNames]) => [feature, fileNames.size]));
}

/** Fits all candidate features, and keeps those with the widest weight range, with a preference for widespread ones. */
function selectFeatures(samples: FileSample[]): string[] {
  const fileCounts = countFilesByFeature(samples);
  const candidates = [...fileCounts]
    .filter(([feature, fileCount]) => fileCount >= MIN_FILE_COUNT && ASCII_PATTERN.test(feature))
    .map(([feature]) => feature);
  return [...fitWeights(samples, candidates)]
    .map(([feature, weights]) => ({
      feature,
      importance: (Math.max(...weights) - Math.min(...weights)) * Math.sqrt(fileCounts.get(feature) ?? 0),
    }))
    .sort((left, right) => right.importance - left.importance)
    .slice(0, MAX_FEATURE_COUNT)
    .map(({ feature }) => feature)
    .sort();
}

export function trainModel(examples: Example[]): EncodedModel {
  const vocabulary = buildVocabulary(examples);
  const samples = examples.flatMap((example) => createSamples(example, vocabulary));
  return encodeModel(vocabulary, fitWeights(samples, selectFeatures(samples)));
}
