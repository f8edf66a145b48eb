import type { Outcome } from '@forthright/core';

import type { Debrief } from '@/types/attempt';

import type { SqlConnection } from './SqlConnection';

type JsonColumn = 'phaseScores' | 'phaseNotes' | 'turnReviews';

interface DebriefRow
  extends Omit<Debrief, JsonColumn | 'outcome' | 'counterpartConclusion'>, Record<JsonColumn, string> {
  outcome: Outcome | null;
  counterpartConclusion: string | null;
}

/** Returns the debriefs of `attemptIds`, in the same order. An attempt with no debrief has no entry. */
export async function listDebriefs(connection: SqlConnection, attemptIds: readonly string[]): Promise<Debrief[]> {
  const rows = await connection.getAllAsync<DebriefRow>(
    `SELECT attempt_id AS attemptId, overall, phase_scores AS phaseScores, people_pleasing AS peoplePleasing, clarity,
       key_turn_index AS keyTurnIndex, key_turn_direction AS keyTurnDirection, explanation,
       suggested_line AS suggestedLine, phase_notes AS phaseNotes, outcome,
       counterpart_conclusion AS counterpartConclusion, turn_reviews AS turnReviews
     FROM json_each(?) AS attempt_ids JOIN debriefs ON attempt_id = attempt_ids.value
     ORDER BY attempt_ids.key`,
    [JSON.stringify(attemptIds)],
  );
  return rows.map((row) => ({
    ...row,
    phaseScores: JSON.parse(row.phaseScores),
    phaseNotes: JSON.parse(row.phaseNotes),
    turnReviews: JSON.parse(row.turnReviews),
    outcome: row.outcome ?? undefined,
    counterpartConclusion: row.counterpartConclusion ?? undefined,
  }));
}

export async function insertDebrief(connection: SqlConnection, debrief: Debrief, scenarioId: string): Promise<void> {
  await connection.runAsync(
    `INSERT INTO debriefs
       (attempt_id, scenario_id, overall, phase_scores, people_pleasing, clarity, key_turn_index, key_turn_direction,
        explanation, suggested_line, phase_notes, outcome, counterpart_conclusion, turn_reviews)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      debrief.attemptId,
      scenarioId,
      debrief.overall,
      JSON.stringify(debrief.phaseScores),
      debrief.peoplePleasing,
      debrief.clarity,
      debrief.keyTurnIndex,
      debrief.keyTurnDirection,
      debrief.explanation,
      debrief.suggestedLine,
      JSON.stringify(debrief.phaseNotes),
      debrief.outcome ?? null,
      debrief.counterpartConclusion ?? null,
      JSON.stringify(debrief.turnReviews ?? []),
    ],
  );
}

/** Returns the highest overall score by scenario id, or null for a scenario with no debrief. */
export async function getBestScores(
  connection: SqlConnection,
  scenarioIds: readonly string[],
): Promise<Record<string, number | null>> {
  const rows = await connection.getAllAsync<{ scenarioId: string; bestScore: number | null }>(
    `SELECT value AS scenarioId, (SELECT MAX(overall) FROM debriefs WHERE scenario_id = value) AS bestScore
     FROM json_each(?)`,
    [JSON.stringify(scenarioIds)],
  );
  return Object.fromEntries(rows.map((row) => [row.scenarioId, row.bestScore]));
}
