import { findScenario } from '@/features/scenarios/scenarioQueries';
import { loadScript } from '@/features/scenarios/scriptCatalog';
import { assertRunAllowed } from '@/features/subscription/access';
import { insertAttempt, type NewAttempt } from '@/services/database/attemptRepository';
import type { SqlConnection } from '@/services/database/SqlConnection';
import { insertTurn } from '@/services/database/turnRepository';
import type { AttemptMode, DebriefedAttemptDetail, TurnContent } from '@/types/attempt';
import type { Scenario } from '@/types/scenario';

import { getNextScriptedTurn } from './scripted/scriptGraph';

/** An attempt that is not stored yet. */
export interface AttemptPlan extends Omit<NewAttempt, 'scenarioId'> {
  scenario: Scenario;
  initialTurns: TurnContent[];
}

/** The counterpart opens a built-in scenario, in both modes. The user opens a custom one. */
function getOpeningTurns(scenario: Scenario): TurnContent[] {
  return scenario.source === 'builtin' ? [getNextScriptedTurn(loadScript(scenario.scriptId), [])] : [];
}

export function planFirstAttempt(scenario: Scenario, mode: AttemptMode): AttemptPlan {
  return {
    scenario,
    mode,
    parentAttemptId: null,
    branchFromTurnIndex: null,
    parentScores: null,
    initialTurns: getOpeningTurns(scenario),
  };
}

/** Plans a child of `parent` that copies the turns below `branchFromTurnIndex`. Index 0 retries from the start. */
export function planRetryAttempt(parent: DebriefedAttemptDetail, branchFromTurnIndex: number): AttemptPlan {
  const { attempt, scenario, turns, debrief } = parent;
  const { overall, phaseScores, peoplePleasing, clarity } = debrief;
  return {
    scenario,
    mode: attempt.mode,
    parentAttemptId: attempt.id,
    branchFromTurnIndex,
    parentScores: { overall, phaseScores, peoplePleasing, clarity },
    initialTurns: branchFromTurnIndex === 0 ? getOpeningTurns(scenario) : turns.slice(0, branchFromTurnIndex),
  };
}

/** Returns the id of the new attempt, or rejects with AccessDeniedError. */
export async function createAttempt(connection: SqlConnection, plan: AttemptPlan, now: Date): Promise<string> {
  // attempts.scenario_id has no foreign key that would reject a deleted custom scenario.
  if (!(await findScenario(connection, plan.scenario.id))) {
    throw new Error(`scenarioId "${plan.scenario.id}" does not refer to a scenario`);
  }
  await assertRunAllowed(connection, plan.scenario, { mode: plan.mode, countsTowardQuota: false }, now);
  const attemptId = await insertAttempt(connection, { ...plan, scenarioId: plan.scenario.id }, now);
  for (const [index, turn] of plan.initialTurns.entries()) {
    await insertTurn(connection, { ...turn, attemptId, index, createdAt: now.toISOString() });
  }
  return attemptId;
}
