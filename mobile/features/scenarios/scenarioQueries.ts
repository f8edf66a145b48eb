import { findLatestAttemptSummary, listAttemptSummaries } from '@/services/database/attemptSummaryRepository';
import { findCustomScenario, listCustomScenarios } from '@/services/database/customScenarioRepository';
import { getBestScores } from '@/services/database/debriefRepository';
import type { SqlConnection } from '@/services/database/SqlConnection';
import type { AttemptSummary } from '@/types/attempt';
import type { Scenario } from '@/types/scenario';

import { BUILTIN_SCENARIOS } from './builtinScenarios';

const MAX_RECENT_ATTEMPT_COUNT = 10;

export interface HomeData {
  scenarios: Scenario[];
  bestScoreByScenarioId: Record<string, number | null>;
  savedAttempt: AttemptSummary | null;
}

export interface ScenarioDetail {
  scenario: Scenario;
  /** Newest first. */
  recentAttempts: AttemptSummary[];
  hasOlderAttempts: boolean;
  latestDebriefedAttempt: AttemptSummary | null;
}

export async function listScenarios(connection: SqlConnection): Promise<Scenario[]> {
  return [...(await listCustomScenarios(connection)), ...BUILTIN_SCENARIOS];
}

export async function findScenario(connection: SqlConnection, id: string): Promise<Scenario | null> {
  return BUILTIN_SCENARIOS.find((scenario) => scenario.id === id) ?? findCustomScenario(connection, id);
}

export async function getHomeData(connection: SqlConnection): Promise<HomeData> {
  const scenarios = await listScenarios(connection);
  const scenarioIds = scenarios.map((scenario) => scenario.id);
  return {
    scenarios,
    bestScoreByScenarioId: await getBestScores(connection, scenarioIds),
    savedAttempt: await findLatestAttemptSummary(connection, { status: 'inProgress' }),
  };
}

export async function findScenarioDetail(
  connection: SqlConnection,
  scenarioId: string,
): Promise<ScenarioDetail | null> {
  const scenario = await findScenario(connection, scenarioId);
  if (!scenario) return null;
  const attempts = await listAttemptSummaries(connection, { scenarioId }, MAX_RECENT_ATTEMPT_COUNT + 1);
  return {
    scenario,
    recentAttempts: attempts.slice(0, MAX_RECENT_ATTEMPT_COUNT),
    hasOlderAttempts: attempts.length > MAX_RECENT_ATTEMPT_COUNT,
    latestDebriefedAttempt: await findLatestAttemptSummary(connection, { scenarioId, status: 'debriefed' }),
  };
}
