import type { AttemptStatus, AttemptSummary } from '@/types/attempt';

import type { SqlConnection, SqlValue } from './SqlConnection';

export interface AttemptFilter {
  scenarioId?: string;
  status?: AttemptStatus;
  beforeSequenceNumber?: number;
}

/** Returns the newest `limit` attempts that match `filter`, newest first. */
export function listAttemptSummaries(
  connection: SqlConnection,
  filter: AttemptFilter,
  limit: number,
): Promise<AttemptSummary[]> {
  const conditions = ["status <> 'abandoned'"];
  const parameters: SqlValue[] = [];
  const addCondition = (condition: string, value: SqlValue | undefined): void => {
    if (value === undefined) return;
    conditions.push(condition);
    parameters.push(value);
  };
  addCondition('attempts.scenario_id = ?', filter.scenarioId);
  addCondition('status = ?', filter.status);
  addCondition('sequence_number < ?', filter.beforeSequenceNumber);

  return connection.getAllAsync<AttemptSummary>(
    `SELECT id, sequence_number AS sequenceNumber, attempts.scenario_id AS scenarioId, mode, status,
       started_at AS startedAt, branch_from_turn_index AS branchFromTurnIndex, overall
     FROM attempts LEFT JOIN debriefs ON attempt_id = id
     WHERE ${conditions.join(' AND ')}
     ORDER BY sequence_number DESC
     LIMIT ?`,
    [...parameters, limit],
  );
}

export async function findLatestAttemptSummary(
  connection: SqlConnection,
  filter: AttemptFilter,
): Promise<AttemptSummary | null> {
  const [summary] = await listAttemptSummaries(connection, filter, 1);
  return summary ?? null;
}

/** Returns the attempt count by scenario id. A scenario with no attempt has no entry. */
export async function countAttemptsByScenario(connection: SqlConnection): Promise<Record<string, number>> {
  const rows = await connection.getAllAsync<{ scenarioId: string; attemptCount: number }>(
    `SELECT scenario_id AS scenarioId, COUNT(*) AS attemptCount
     FROM attempts WHERE status <> 'abandoned' GROUP BY scenario_id`,
    [],
  );
  return Object.fromEntries(rows.map((row) => [row.scenarioId, row.attemptCount]));
}
