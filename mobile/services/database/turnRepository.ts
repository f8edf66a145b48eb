import type { ChoiceTag } from '@forthright/core';

import type { Turn } from '@/types/attempt';

import type { SqlConnection } from './SqlConnection';

interface TurnRow extends Omit<Turn, 'isEnd'> {
  isEnd: number;
}

/** Returns the turns of every attempt in `attemptIds`, each attempt's in index order. */
export async function listTurns(connection: SqlConnection, attemptIds: readonly string[]): Promise<Turn[]> {
  const rows = await connection.getAllAsync<TurnRow>(
    `SELECT attempt_id AS attemptId, turn_index AS "index", speaker, text, phase, choice_tag AS choiceTag,
       script_node_id AS scriptNodeId, tactic, is_end AS isEnd, created_at AS createdAt
     FROM turns
     WHERE attempt_id IN (SELECT value FROM json_each(?))
     ORDER BY attempt_id, turn_index`,
    [JSON.stringify(attemptIds)],
  );
  return rows.map((row) => ({ ...row, isEnd: Boolean(row.isEnd) }));
}

export async function insertTurn(connection: SqlConnection, turn: Turn): Promise<void> {
  const { attemptId, index, speaker, text, phase, choiceTag, scriptNodeId, tactic, isEnd, createdAt } = turn;
  await connection.runAsync(
    `INSERT INTO turns
       (attempt_id, turn_index, speaker, text, phase, choice_tag, script_node_id, tactic, is_end, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [attemptId, index, speaker, text, phase, choiceTag, scriptNodeId, tactic, Number(isEnd), createdAt],
  );
}

export async function updateChoiceTag(
  connection: SqlConnection,
  attemptId: string,
  turnIndex: number,
  choiceTag: ChoiceTag,
): Promise<void> {
  await connection.runAsync('UPDATE turns SET choice_tag = ? WHERE attempt_id = ? AND turn_index = ?', [
    choiceTag,
    attemptId,
    turnIndex,
  ]);
}

export async function deleteTurnsAfter(connection: SqlConnection, attemptId: string, turnIndex: number): Promise<void> {
  await connection.runAsync('DELETE FROM turns WHERE attempt_id = ? AND turn_index > ?', [attemptId, turnIndex]);
}
