import { classifyText } from '@/features/conversation/classifier/model';
import { decodeModel } from '@/features/conversation/classifier/modelEncoding';

import type { Example } from './examples';
import { measureAccuracy, measurePredictions, type Metric, type Prediction } from './metrics';
import { trainModel } from './trainModel';

const FOLD_COUNT = 10;

function predictHeldOutFiles(examples: Example[], heldOutFileNames: string[]): (Prediction & Example)[] {
  const model = decodeModel(trainModel(examples.filter(({ fileName }) => !heldOutFileNames.includes(fileName))));
  return examples
    .filter(({ fileName }) => heldOutFileNames.includes(fileName))
    .map((example) => ({
      ...example,
      ...classifyText(model, example.text, example.phase),
      expectedLabel: example.label,
    }));
}

/** Classifies each example with a model that was trained without the example's file. */
export function runCrossValidation(examples: Example[]): Metric[] {
  const fileNames = [...new Set(examples.map(({ fileName }) => fileName))];
  const folds = Array.from({ length: FOLD_COUNT }, (_, foldIndex) =>
    fileNames.filter((_, fileIndex) => fileIndex % FOLD_COUNT === foldIndex),
  );
  const predictions = folds.flatMap((heldOutFileNames) => predictHeldOutFiles(examples, heldOutFileNames));
  const fileMetrics = fileNames.map((name) => {
    const taggedPredictions = predictions.filter(({ fileName, label }) => fileName === name && label !== 'outOfDomain');
    return measureAccuracy(`Accuracy, ${name}`, taggedPredictions);
  });
  return [...measurePredictions(predictions), ...fileMetrics.filter(({ lineCount }) => lineCount !== 0)];
}
