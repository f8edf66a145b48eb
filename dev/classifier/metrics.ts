import { CHOICE_TAGS } from '@forthright/core';

import type { Label, TurnClassification } from '@/features/conversation/classifier/model';

export interface Prediction extends TurnClassification {
  expectedLabel: Label;
}

export interface Metric {
  name: string;
  value: number;
  unit: '%' | 'ms' | 'KB';
  lineCount?: number;
  target?: { min: number } | { max: number };
}

export function measureShare<Line>(name: string, lines: Line[], isCounted: (line: Line) => boolean): Metric {
  return { name, value: (100 * lines.filter(isCounted).length) / lines.length, unit: '%', lineCount: lines.length };
}

export function measureAccuracy(name: string, predictions: Prediction[]): Metric {
  return measureShare(name, predictions, ({ rankedTags, expectedLabel }) => rankedTags[0] === expectedLabel);
}

export function measurePredictions(predictions: Prediction[]): Metric[] {
  const filterByLabel = (label: Label): Prediction[] =>
    predictions.filter(({ expectedLabel }) => expectedLabel === label);
  const tagged = CHOICE_TAGS.flatMap(filterByLabel);
  const confident = tagged.filter(({ isConfident }) => isConfident);
  const notClear = tagged.filter(({ expectedLabel }) => expectedLabel !== 'clear');
  const isConfidentClear = ({ isConfident, rankedTags }: Prediction): boolean =>
    isConfident && rankedTags[0] === 'clear';
  return [
    { ...measureAccuracy('Accuracy', tagged), target: { min: 85 } },
    ...CHOICE_TAGS.map((tag) => measureAccuracy(`Accuracy, ${tag} lines`, filterByLabel(tag))),
    measureAccuracy('Accuracy, confident lines', confident),
    { ...measureShare('Confident', tagged, ({ isConfident }) => isConfident), target: { min: 70 } },
    { ...measureShare('Other tags confidently read as clear', notClear, isConfidentClear), target: { max: 5 } },
    {
      ...measureShare('Nonsense not confident', filterByLabel('outOfDomain'), ({ isConfident }) => !isConfident),
      target: { min: 90 },
    },
  ];
}

/** The share of 0 lines is NaN, which meets no target. */
export function isTargetMet({ value, target }: Metric): boolean {
  if (!target) return true;
  return 'min' in target ? value >= target.min : value <= target.max;
}

export function formatMetric(metric: Metric): string {
  const { name, value, unit, lineCount, target } = metric;
  const columns = [
    name.padEnd(44),
    value.toFixed(1).padStart(6),
    (lineCount === undefined ? unit : `${unit} of ${lineCount}`).padEnd(11),
  ];
  if (target) {
    const bound = 'min' in target ? `>= ${target.min}` : `<= ${target.max}`;
    columns.push(`target ${bound} ${unit}`.padEnd(18), isTargetMet(metric) ? 'pass' : 'FAIL');
  }
  return columns.join(' ').trimEnd();
}
