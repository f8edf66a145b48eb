import type { Phase } from '@forthright/core';

import { classifyText, type Model, type TurnClassification } from './model';
import { decodeModel } from './modelEncoding';

export type { TurnClassification } from './model';

let model: Model | undefined;

export function classifyUserTurn(text: string, phase: Phase): TurnClassification {
  // The require is inside the function, so that the weights are evaluated at first use and not at launch.
  model ??= decodeModel(require('./weights.json'));
  return classifyText(model, text, phase);
}
