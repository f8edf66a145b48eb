import { v4 as createUuid } from 'uuid';

import type { Attempt } from '@/types/attempt';

import type { SqlConnection } from './SqlConnection';
import { requestVacuum } from './vacuum';

export type NewAttempt = Pick<
  Attempt,
  'scenarioId' | 'mode' | 'parentAttemptId' | 'branchFromTurnIndex' | 'parentScores'
>;

interface AttemptRow extends Omit<Attempt, 'parentScores' | 'countsTowardQuota'> {
  parentScores: string | null;
  countsTowardQuota: number;
}

/** Returns null for an attempt that is absent or abandoned. */
export async function findAttempt(connection: SqlConnection, id: string): Promise<Attempt | null> {
  const [row] = await connection.getAllAsync<AttemptRow>(
    `SELECT id, scenario_id AS scenarioId, mode, status, parent_attempt_id AS parentAttemptId,
       branch_from_turn_index AS branchFromTurnIndex, parent_scores AS parentScores, started_at AS startedAt,
       ended_at AS endedAt, counts_toward_quota AS countsTowardQuota, draft
     FROM attempts
     WHERE id = ? AND status <> 'abandoned'`,
    [id],
  );
  if (!row) return null;
  return {
    ...row,
    parentScores: row.parentScores === null ? null : JSON.parse(row.parentScores),
    countsTowardQuota: Boolean(row.countsTowardQuota),
  };
}

/** Returns the id of the new attempt. */
export async function insertAttempt(connection: SqlConnection, attempt: NewAttempt, now: Date): Promise<string> {
  const id = createUuid();
  const { scenarioId, mode, parentAttemptId, branchFromTurnIndex } = attempt;
  const parentScores = attempt.parentScores && JSON.stringify(attempt.parentScores);
  await connection.runAsync(
    `INSERT INTO attempts
       (id, scenario_id, mode, status, parent_attempt_id, branch_from_turn_index, parent_scores, started_at)
     VALUES (?, ?, ?, 'inProgress', ?, ?, ?, ?)`,
    [id, scenarioId, mode, parentAttemptId, branchFromTurnIndex, parentScores, now.toISOString()],
  );
  return id;
}

/** Has no effect unless the attempt is in progress, so a late write cannot restore deleted text. */
export async function updateDraft(connection: SqlConnection, id: string, draft: string): Promise<void> {
  await connection.runAsync("UPDATE attempts SET draft = ? WHERE id = ? AND status = 'inProgress'", [draft, id]);
}

export async function markAttemptCounted(connection: SqlConnection, id: string, now: Date): Promise<void> {
  await connection.runAsync('UPDATE attempts SET quota_counted_at = ? WHERE id = ?', [now.toISOString(), id]);
}

export async function markAttemptEnded(connection: SqlConnection, id: string, now: Date): Promise<void> {
  await connection.runAsync(
    "UPDATE attempts SET status = 'ended', ended_at = ?, draft = '' WHERE id = ? AND status = 'inProgress'",
    [now.toISOString(), id],
  );
}

export async function markAttemptDebriefed(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync("UPDATE attempts SET status = 'debriefed' WHERE id = ?", [id]);
}

/** Counts the attempts with `start` <= quota_counted_at < `end`, abandoned ones included. */
export async function countQuotaAttempts(connection: SqlConnection, start: Date, end: Date): Promise<number> {
  const [row] = await connection.getAllAsync<{ attemptCount: number }>(
    'SELECT COUNT(*) AS attemptCount FROM attempts WHERE quota_counted_at >= ? AND quota_counted_at < ?',
    [start.toISOString(), end.toISOString()],
  );
  return row?.attemptCount ?? 0;
}

/** Erases the attempt's turns, draft and debrief. The bare row remains, so that the quota still counts it. */
export async function abandonAttempt(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM turns WHERE attempt_id = ?', [id]);
  await connection.runAsync('DELETE FROM debriefs WHERE attempt_id = ?', [id]);
  await connection.runAsync('UPDATE attempts SET parent_attempt_id = NULL WHERE parent_attempt_id = ?', [id]);
  await connection.runAsync(
    "UPDATE attempts SET status = 'abandoned', draft = '', parent_attempt_id = NULL, parent_scores = NULL WHERE id = ?",
    [id],
  );
  await requestVacuum(connection);
}

/** Deletes the abandoned rows that were never counted, or were counted before `weekStart`. */
export async function purgeAbandonedAttempts(connection: SqlConnection, weekStart: Date): Promise<void> {
  await connection.runAsync(
    "DELETE FROM attempts WHERE status = 'abandoned' AND (quota_counted_at IS NULL OR quota_counted_at < ?)",
    [weekStart.toISOString()],
  );
}

export async function deleteAllAttempts(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM attempts', []);
  await requestVacuum(connection);
}
