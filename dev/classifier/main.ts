import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { encodeModel } from '@/features/conversation/classifier/modelEncoding';

import { loadExamples } from './examples';
import { trainModel } from './trainModel';

const WEIGHTS_PATH = path.join(__dirname, '../../mobile/features/conversation/classifier/weights.json');

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const examples = loadExamples();
const content = `${JSON.stringify(encodeModel(trainModel(examples)), null, 2)}\n`;

if (!options.check) {
  writeFileSync(WEIGHTS_PATH, content);
  console.log(`Trained on ${examples.length} lines and wrote ${Buffer.byteLength(content)} bytes to weights.json.`);
} else if (existsSync(WEIGHTS_PATH) && readFileSync(WEIGHTS_PATH, 'utf8') === content) {
  console.log('weights.json is up to date.');
} else {
  console.error('weights.json is stale; run `npm run classifier:train` and commit the result.');
  process.exitCode = 1;
}
