import { v4 as createUuid } from 'uuid';

import type { CustomScenarioFields, Scenario } from '@/types/scenario';

import type { SqlConnection, SqlValue } from './SqlConnection';
import { requestVacuum } from './vacuum';

type CustomScenarioRow = CustomScenarioFields & Pick<Scenario, 'id' | 'createdAt' | 'updatedAt'>;

const SELECT_CUSTOM_SCENARIOS = `
  SELECT id, title, category, difficulty, persona_name AS personaName, persona_brief AS personaBrief, goal,
    pushback_notes AS pushbackNotes, created_at AS createdAt, updated_at AS updatedAt
  FROM custom_scenarios`;

function parseScenarioRow(row: CustomScenarioRow): Scenario {
  return { ...row, source: 'custom', freeUnlocked: false };
}

function getFieldValues(fields: CustomScenarioFields): SqlValue[] {
  const { title, category, difficulty, personaName, personaBrief, goal, pushbackNotes } = fields;
  return [title, category, difficulty, personaName, personaBrief, goal, pushbackNotes];
}

/** Returns the newest first. */
export async function listCustomScenarios(connection: SqlConnection): Promise<Scenario[]> {
  const rows = await connection.getAllAsync<CustomScenarioRow>(`${SELECT_CUSTOM_SCENARIOS} ORDER BY rowid DESC`, []);
  return rows.map(parseScenarioRow);
}

export async function findCustomScenario(connection: SqlConnection, id: string): Promise<Scenario | null> {
  const [row] = await connection.getAllAsync<CustomScenarioRow>(`${SELECT_CUSTOM_SCENARIOS} WHERE id = ?`, [id]);
  return row ? parseScenarioRow(row) : null;
}

/** Returns the id of the new scenario. */
export async function insertCustomScenario(
  connection: SqlConnection,
  fields: CustomScenarioFields,
  now: Date,
): Promise<string> {
  const id = createUuid();
  await connection.runAsync(
    `INSERT INTO custom_scenarios
       (title, category, difficulty, persona_name, persona_brief, goal, pushback_notes, created_at, updated_at, id)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [...getFieldValues(fields), now.toISOString(), now.toISOString(), id],
  );
  return id;
}

export async function updateCustomScenario(
  connection: SqlConnection,
  id: string,
  fields: CustomScenarioFields,
  now: Date,
): Promise<void> {
  await connection.runAsync(
    `UPDATE custom_scenarios
     SET title = ?, category = ?, difficulty = ?, persona_name = ?, persona_brief = ?, goal = ?, pushback_notes = ?,
       updated_at = ?
     WHERE id = ?`,
    [...getFieldValues(fields), now.toISOString(), id],
  );
}

export async function deleteCustomScenario(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM custom_scenarios WHERE id = ?', [id]);
  // Only Pro can start a custom scenario, so none of these attempts counts toward the quota.
  await connection.runAsync('DELETE FROM attempts WHERE scenario_id = ?', [id]);
  await requestVacuum(connection);
}

export async function deleteAllCustomScenarios(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM custom_scenarios', []);
  await requestVacuum(connection);
}
