import { getAccess } from '@/features/subscription/access';
import { updateDraft } from '@/services/database/attemptRepository';
import { countAttemptsByScenario } from '@/services/database/attemptSummaryRepository';
import { getSettings, updateSettings } from '@/services/database/settingsRepository';
import { FREE_ENTITLEMENT } from '@/types/subscription';

import { findAttemptDetail } from './attemptQueries';
import { deleteAllData, purgeExpiredAttempts } from './deletion';
import {
  cacheEntitlement,
  debriefAttempt,
  deleteStoredAttempt,
  playTurns,
  readDetail,
  runSql,
  startAttempt,
  startRetry,
  storeCountedAttempts,
  storeCustomScenario,
  storeDebriefedAttempt,
} from '../../../tests/support/databaseBuilders';
import { openTestDatabase } from '../../../tests/support/databaseConnections';
import { FREE_SCENARIO, NOW, PRO_ACCESS, PRO_ENTITLEMENT } from '../../../tests/support/databaseRecords';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const readTable = (tableName) => runSql(database, `SELECT * FROM ${tableName}`);
const writeDraft = (attemptId) => database.write((connection) => updateDraft(connection, attemptId, 'A draft'));
const readAccess = () => database.read((connection) => getAccess(connection, NOW));

describe('deleteAttempt', () => {
  it('makes the attempt unreadable', async () => {
    const attemptId = await storeDebriefedAttempt(database, 'c');
    await deleteStoredAttempt(database, attemptId);
    expect(await database.read((connection) => findAttemptDetail(connection, attemptId))).toBeNull();
  });

  it.each(['turns', 'debriefs'])('deletes the %s of that attempt only', async (tableName) => {
    await storeDebriefedAttempt(database, 'c');
    const expectedRows = await readTable(tableName);
    await deleteStoredAttempt(database, await storeDebriefedAttempt(database, 'c'));
    expect(await readTable(tableName)).toEqual(expectedRows);
  });

  it('lowers the attempt count of the scenario', async () => {
    const [attemptId] = await storeCountedAttempts(database, 3);
    await deleteStoredAttempt(database, attemptId);
    expect(await database.read(countAttemptsByScenario)).toEqual({ [FREE_SCENARIO.id]: 2 });
  });

  it('leaves no row of an uncounted attempt', async () => {
    await deleteStoredAttempt(database, await startAttempt(database));
    expect(await readTable('attempts')).toEqual([]);
  });

  it('leaves an abandoned row of a counted attempt, without its draft', async () => {
    const [attemptId] = await storeCountedAttempts(database, 1);
    await writeDraft(attemptId);
    await deleteStoredAttempt(database, attemptId);
    expect(await readTable('attempts')).toMatchObject([{ status: 'abandoned', draft: '' }]);
  });

  it('is not undone by a late draft write', async () => {
    const [attemptId] = await storeCountedAttempts(database, 1);
    await deleteStoredAttempt(database, attemptId);
    await writeDraft(attemptId);
    expect(await readTable('attempts')).toMatchObject([{ draft: '' }]);
  });

  it.each([
    ['counted', FREE_ENTITLEMENT],
    ['uncounted', PRO_ENTITLEMENT],
  ])('keeps both sides of the delta table of a child whose %s parent is deleted', async (_, entitlement) => {
    await cacheEntitlement(database, entitlement);
    const parentId = await storeDebriefedAttempt(database, 's');
    const childId = await startRetry(database, parentId, 1);
    await playTurns(database, childId, 'c');
    await debriefAttempt(database, childId);
    await deleteStoredAttempt(database, parentId);
    expect(await readDetail(database, childId)).toMatchObject({
      attempt: { parentAttemptId: null, parentScores: { overall: 48, peoplePleasing: 100 } },
      debrief: { overall: 53, peoplePleasing: 0 },
    });
  });
});

describe('purgeExpiredAttempts', () => {
  const purgeAt = (localTime) => database.write((connection) => purgeExpiredAttempts(connection, new Date(localTime)));

  beforeEach(async () => {
    const [attemptId] = await storeCountedAttempts(database, 2);
    await deleteStoredAttempt(database, attemptId);
  });

  it('keeps an abandoned row until its week is over', async () => {
    await purgeAt('2026-06-14T23:59:59.999');
    expect(await readTable('attempts')).toMatchObject([{ status: 'abandoned' }, { status: 'inProgress' }]);
  });

  it('deletes only the abandoned row on the next Monday', async () => {
    await purgeAt('2026-06-15T00:00');
    expect(await readTable('attempts')).toMatchObject([{ status: 'inProgress' }]);
  });
});

describe('deleteAllData', () => {
  it.each(['attempts', 'turns', 'debriefs', 'custom_scenarios'])('empties table %s', async (tableName) => {
    await startRetry(database, await storeDebriefedAttempt(database, 'c'), 1);
    await storeCustomScenario(database);
    await database.write(deleteAllData);
    expect(await readTable(tableName)).toEqual([]);
  });

  it('resets the quota', async () => {
    const [attemptId] = await storeCountedAttempts(database, 2);
    await deleteStoredAttempt(database, attemptId);
    await database.write(deleteAllData);
    expect((await readAccess()).remainingRunCount).toBe(5);
  });

  it('keeps the entitlement', async () => {
    await cacheEntitlement(database, PRO_ENTITLEMENT);
    await database.write(deleteAllData);
    expect(await readAccess()).toEqual(PRO_ACCESS);
  });

  it('resets every setting except onboardingDone', async () => {
    const changes = {
      onboardingDone: true,
      appearance: 'dark',
      areChoicesVisible: false,
      consentedProviderName: 'Acme',
    };
    await database.write((connection) => updateSettings(connection, changes));
    await database.write(deleteAllData);
    expect(await database.read(getSettings)).toMatchObject({
      onboardingDone: true,
      appearance: 'system',
      areChoicesVisible: true,
      consentedProviderName: null,
    });
  });

  it('replaces installId', async () => {
    const { installId } = await database.read(getSettings);
    await database.write(deleteAllData);
    expect((await database.read(getSettings)).installId).not.toBe(installId);
  });
});
