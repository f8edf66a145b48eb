import { findScenario } from '@/features/scenarios/scenarioQueries';
import { findAttempt } from '@/services/database/attemptRepository';
import { listAttemptSummaries, type AttemptFilter } from '@/services/database/attemptSummaryRepository';
import { listDebriefs } from '@/services/database/debriefRepository';
import type { SqlConnection } from '@/services/database/SqlConnection';
import { listTurns } from '@/services/database/turnRepository';
import type { AttemptDetail, AttemptSummary, DebriefedAttemptDetail } from '@/types/attempt';

export const HISTORY_PAGE_SIZE = 30;

export function listHistoryPage(connection: SqlConnection, filter: AttemptFilter): Promise<AttemptSummary[]> {
  return listAttemptSummaries(connection, filter, HISTORY_PAGE_SIZE);
}

/** Returns null when the attempt has been deleted or discarded. */
export async function findAttemptDetail(connection: SqlConnection, attemptId: string): Promise<AttemptDetail | null> {
  const attempt = await findAttempt(connection, attemptId);
  if (!attempt) return null;
  const scenario = await findScenario(connection, attempt.scenarioId);
  if (!scenario) throw new Error(`attempt "${attemptId}" refers to unknown scenarioId "${attempt.scenarioId}"`);
  const turns = await listTurns(connection, [attemptId]);
  const [debrief = null] = await listDebriefs(connection, [attemptId]);
  return { attempt, scenario, turns, debrief };
}

export async function getAttemptDetail(connection: SqlConnection, attemptId: string): Promise<AttemptDetail> {
  const detail = await findAttemptDetail(connection, attemptId);
  if (!detail) throw new Error(`attemptId "${attemptId}" does not refer to a stored attempt`);
  return detail;
}

export function isDebriefed(detail: AttemptDetail): detail is DebriefedAttemptDetail {
  return detail.debrief !== null;
}
