import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PHASES, type Phase } from '@forthright/core';

import { LABELS, type Label } from '@/features/conversation/classifier/model';
import type { Script } from '@/types/script';

import { SCRIPTS_DIRECTORY, TRAINING_LINES_DIRECTORY } from './paths';

export interface Example {
  text: string;
  phase: Phase;
  label: Label;
  /** The file that contains the line. Cross-validation holds out whole files. */
  fileName: string;
  isScriptLine: boolean;
}

/** A `[label phase]` header applies to the lines below it. Under a `[label]` header, lines cycle through PHASES. */
export function parseTrainingLines(fileName: string, content: string): Example[] {
  const examples: Example[] = [];
  let header: string[] = [];
  for (const text of content.split('\n').map((line) => line.trim())) {
    if (/^\[.*\]$/.test(text)) {
      header = text.slice(1, -1).split(' ');
    } else if (text !== '') {
      const [labelName, phaseName = PHASES[examples.length % PHASES.length]] = header;
      const label = LABELS.find((candidate) => candidate === labelName);
      const phase = PHASES.find((candidate) => candidate === phaseName);
      if (!label || !phase) {
        throw new Error(`${fileName}: header [${header.join(' ')}] is invalid; expected [label phase]`);
      }
      examples.push({ text, phase, label, fileName, isScriptLine: false });
    }
  }
  return examples;
}

export function parseScriptLines(fileName: string, content: string): Example[] {
  const script: Script = JSON.parse(content);
  return script.nodes.flatMap(({ choices, alternativeLine, phase }) => {
    const lines = alternativeLine ? [...choices, { text: alternativeLine, tag: 'clear' as const }] : choices;
    return lines.map(({ text, tag }) => ({ text, phase, label: tag, fileName, isScriptLine: true }));
  });
}

function loadDirectory(directory: string, extension: string, parseFile: typeof parseTrainingLines): Example[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .sort()
    .flatMap((fileName) => parseFile(fileName, readFileSync(path.join(directory, fileName), 'utf8')));
}

export function loadExamples(): Example[] {
  return [
    ...loadDirectory(TRAINING_LINES_DIRECTORY, '.txt', parseTrainingLines),
    ...loadDirectory(SCRIPTS_DIRECTORY, '.json', parseScriptLines),
  ];
}
