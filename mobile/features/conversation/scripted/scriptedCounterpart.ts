import type { Script } from '@/types/script';

import type { Counterpart } from '../Counterpart';
import { computeScriptedDebrief } from './scriptedDebrief';
import { getNextScriptedTurn } from './scriptGraph';

export function createScriptedCounterpart(script: Script): Counterpart {
  return {
    getNextTurn: async (turns) => ({ turn: getNextScriptedTurn(script, turns) }),
    buildDebrief: async (turns) => computeScriptedDebrief(script, turns),
  };
}
