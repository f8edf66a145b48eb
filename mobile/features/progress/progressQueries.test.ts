import { getProgressSummary } from './progressQueries';
import {
  cacheEntitlement,
  deleteStoredAttempt,
  playTurns,
  startAttempt,
  storeDebriefedAttempt,
} from '../../../tests/support/databaseBuilders';
import { openTestDatabase } from '../../../tests/support/databaseConnections';
import { PRO_ENTITLEMENT } from '../../../tests/support/databaseRecords';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

describe('getProgressSummary', () => {
  it('reads the latest 20 debriefed attempts, oldest first', async () => {
    await cacheEntitlement(database, PRO_ENTITLEMENT);
    for (const tagInitial of `ss${'c'.repeat(19)}`) await storeDebriefedAttempt(database, tagInitial);
    const { peoplePleasingTrend } = await database.read(getProgressSummary);
    expect(peoplePleasingTrend.values).toEqual([100, ...Array(19).fill(0)]);
  });

  it('excludes an attempt in progress', async () => {
    await playTurns(database, await startAttempt(database), 'c');
    expect((await database.read(getProgressSummary)).attemptCount).toBe(0);
  });

  it('excludes a deleted attempt', async () => {
    await deleteStoredAttempt(database, await storeDebriefedAttempt(database, 'c'));
    expect((await database.read(getProgressSummary)).attemptCount).toBe(0);
  });
});
