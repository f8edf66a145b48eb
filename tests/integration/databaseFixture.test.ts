import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { listHistoryPage } from '@/features/history/attemptQueries';
import { getRemainingRunCount } from '@/features/subscription/quota';
import { listCustomScenarios } from '@/services/database/customScenarioRepository';
import { findCachedEntitlement } from '@/services/database/entitlementRepository';
import { getSettings } from '@/services/database/settingsRepository';

import {
  ATTEMPT_DETAILS,
  CUSTOM_SCENARIO,
  ENTITLEMENT,
  SCRIPTED_RETRY_ID,
  SETTINGS,
} from '../fixtures/schemaV1Records';
import { debriefAttempt, playTurns, readDetail, runSql } from '../support/databaseBuilders';
import { createDatabasePath, openTestConnection, openTestDatabase } from '../support/databaseConnections';

function copyFixture() {
  const filePath = createDatabasePath();
  copyFileSync(join(__dirname, '../fixtures/schema-v1.db'), filePath);
  return filePath;
}

describe('a populated database of schema version 1', () => {
  let database;
  beforeEach(async () => {
    database = await openTestDatabase(copyFixture());
  });

  it('has the schema of a new database', async () => {
    const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    expect(await runSql(database, sql)).toEqual(await runSql(await openTestDatabase(), sql));
  });

  it('passes the integrity check', async () => {
    expect(await runSql(database, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  });

  it('returns its settings', async () => {
    expect(await database.read(getSettings)).toEqual(SETTINGS);
  });

  it('returns its entitlement', async () => {
    expect(await database.read(findCachedEntitlement)).toEqual(ENTITLEMENT);
  });

  it('returns its custom scenario', async () => {
    expect(await database.read(listCustomScenarios)).toEqual([CUSTOM_SCENARIO]);
  });

  it('lists every attempt except the abandoned one, newest first', async () => {
    const summaries = await database.read((connection) => listHistoryPage(connection, {}));
    expect(summaries.map(({ id }) => id)).toEqual(ATTEMPT_DETAILS.map(({ attempt }) => attempt.id).reverse());
  });

  it.each(ATTEMPT_DETAILS)('returns its $attempt.mode attempt with status $attempt.status', async (expectedDetail) => {
    const { attempt, turns, debrief } = await readDetail(database, expectedDetail.attempt.id);
    expect({ attempt, turns, debrief }).toEqual(expectedDetail);
  });

  it('counts a debriefed and an abandoned attempt toward the quota of their week', async () => {
    const now = new Date('2026-06-10T12:00');
    expect(await database.read((connection) => getRemainingRunCount(connection, now))).toBe(3);
  });

  it('continues its saved retry to a debrief', async () => {
    await playTurns(database, SCRIPTED_RETRY_ID, 'c'.repeat(12));
    await debriefAttempt(database, SCRIPTED_RETRY_ID);
    expect((await readDetail(database, SCRIPTED_RETRY_ID)).debrief).toMatchObject({ overall: 86, outcome: 'agreed' });
  });

  it('completes its pending VACUUM request when it is opened', async () => {
    const sql = 'SELECT id FROM vacuum_request';
    expect(await openTestConnection(copyFixture()).getAllAsync(sql, [])).toEqual([{ id: 1 }]);
    expect(await runSql(database, sql)).toEqual([]);
  });
});
