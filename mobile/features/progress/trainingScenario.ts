import type { Tactic } from '@forthright/core';

import { BUILTIN_SCENARIOS } from '@/features/scenarios/builtinScenarios';
import { isScenarioLocked, type Access } from '@/features/subscription/access';
import type { Scenario } from '@/types/scenario';

/** Returns the scenario whose counterpart relies most on `tactic`, preferring one that the user can open. */
export function findTrainingScenario(tactic: Tactic, access: Access): Scenario | undefined {
  const getTacticRank = (scenario: Scenario): number => scenario.tactics?.indexOf(tactic) ?? -1;
  const candidates = BUILTIN_SCENARIOS.filter((scenario) => getTacticRank(scenario) >= 0);
  candidates.sort((first, second) => getTacticRank(first) - getTacticRank(second));
  return candidates.find((scenario) => !isScenarioLocked(access, scenario)) ?? candidates[0];
}
