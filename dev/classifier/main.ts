import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { isDeepStrictEqual, parseArgs } from 'node:util';

import { runCrossValidation } from './crossValidation';
import { loadExamples, type Example } from './examples';
import { formatMetric } from './metrics';
import { WEIGHTS_PATH } from './paths';
import { trainModel } from './trainModel';

function writeWeights(examples: Example[]): void {
  const content = `${JSON.stringify(trainModel(examples), null, 2)}\n`;
  writeFileSync(WEIGHTS_PATH, content);
  console.log(`Trained on ${examples.length} lines and wrote ${Buffer.byteLength(content)} bytes to weights.json.`);
}

function checkWeights(examples: Example[]): void {
  const storedModel: unknown = existsSync(WEIGHTS_PATH) ? JSON.parse(readFileSync(WEIGHTS_PATH, 'utf8')) : undefined;
  if (isDeepStrictEqual(storedModel, trainModel(examples))) {
    console.log('weights.json is up to date.');
  } else {
    console.error('weights.json is stale; run `npm run classifier:train` and commit the result.');
    process.exitCode = 1;
  }
}

const { values: options } = parseArgs({
  options: { check: { type: 'boolean' }, 'cross-validate': { type: 'boolean' } },
});

if (options['cross-validate']) console.log(runCrossValidation(loadExamples()).map(formatMetric).join('\n'));
else if (options.check) checkWeights(loadExamples());
else writeWeights(loadExamples());
