import { TACTICS } from '@forthright/core';

import { BUILTIN_SCENARIOS } from '@/features/scenarios/builtinScenarios';

import { findTrainingScenario } from './trainingScenario';
import { FREE_ACCESS, FREE_SCENARIO, PRO_ACCESS } from '../../../tests/support/databaseRecords';

describe('findTrainingScenario', () => {
  it('finds a scenario that lists the tactic, for every tactic', () => {
    const isTrained = (tactic) => findTrainingScenario(tactic, FREE_ACCESS)?.tactics.includes(tactic);
    expect(TACTICS.filter((tactic) => !isTrained(tactic))).toEqual([]);
  });

  it('prefers a scenario that a free user can open', () => {
    const scenarios = FREE_SCENARIO.tactics.map((tactic) => findTrainingScenario(tactic, FREE_ACCESS));
    expect(new Set(scenarios.map((scenario) => scenario.freeUnlocked))).toEqual(new Set([true]));
  });

  it('prefers the scenario that ranks the tactic highest for Pro', () => {
    const firstTactics = BUILTIN_SCENARIOS.map((scenario) => scenario.tactics[0]);
    expect(firstTactics.map((tactic) => findTrainingScenario(tactic, PRO_ACCESS).tactics[0])).toEqual(firstTactics);
  });
});
