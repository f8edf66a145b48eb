import { addWeeks } from 'date-fns/addWeeks';
import { subDays } from 'date-fns/subDays';

import { FREE_ENTITLEMENT } from '@/types/subscription';

import { AccessDeniedError } from './access';
import { getQuotaWeek, getRemainingRunCount } from './quota';
import {
  cacheEntitlement,
  deleteStoredAttempt,
  playTurns,
  readDetail,
  sendUserTurn,
  startAttempt,
  startRetry,
  storeCountedAttempts,
  storeDebriefedAttempt,
} from '../../../tests/support/databaseBuilders';
import { openTestDatabase } from '../../../tests/support/databaseConnections';
import { NOW, PRO_ENTITLEMENT } from '../../../tests/support/databaseRecords';

const NEXT_WEEK = addWeeks(NOW, 1);

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const readRemainingRunCount = (now = NOW) => database.read((connection) => getRemainingRunCount(connection, now));

describe('getQuotaWeek', () => {
  it.each([
    ['Monday 00:00', '2026-06-08T00:00', '2026-06-08T04:00Z', '2026-06-15T04:00Z'],
    ['the last millisecond of Sunday', '2026-06-14T23:59:59.999', '2026-06-08T04:00Z', '2026-06-15T04:00Z'],
    ['the start of daylight-saving time', '2026-03-08T23:30', '2026-03-02T05:00Z', '2026-03-09T04:00Z'],
    ['the end of daylight-saving time', '2026-11-01T23:30', '2026-10-26T04:00Z', '2026-11-02T05:00Z'],
    ['January 1', '2027-01-01T12:00', '2026-12-28T05:00Z', '2027-01-04T05:00Z'],
  ])('returns the local week that contains %s', (_, localTime, expectedStart, expectedEnd) => {
    expect(getQuotaWeek(new Date(localTime))).toEqual({ start: new Date(expectedStart), end: new Date(expectedEnd) });
  });
});

describe('getRemainingRunCount', () => {
  it('returns 5 for a new database', async () => {
    expect(await readRemainingRunCount()).toBe(5);
  });

  it.each([
    [5, '2026-06-07T23:59:59.999'],
    [4, '2026-06-08T00:00'],
    [4, '2026-06-14T23:59:59.999'],
    [5, '2026-06-15T00:00'],
  ])('returns %i on June 10 for a run counted at %s', async (expectedCount, localTime) => {
    await storeCountedAttempts(database, 1, new Date(localTime));
    expect(await readRemainingRunCount()).toBe(expectedCount);
  });

  it('counts a run in the last hour of a 169-hour week', async () => {
    await storeCountedAttempts(database, 1, new Date('2026-11-01T23:30'));
    expect(await readRemainingRunCount(new Date('2026-10-26T00:00'))).toBe(4);
  });

  it('refunds nothing when the clock moves backward within the week', async () => {
    await storeCountedAttempts(database, 5);
    expect(await readRemainingRunCount(subDays(NOW, 2))).toBe(0);
  });

  it('refunds nothing for a deletion made while the clock was a week behind', async () => {
    const [attemptId] = await storeCountedAttempts(database, 1);
    await deleteStoredAttempt(database, attemptId, subDays(NOW, 7));
    expect(await readRemainingRunCount()).toBe(4);
  });
});

describe('counting a run', () => {
  it('does not count a saved run with no user turn', async () => {
    await startAttempt(database);
    expect(await readRemainingRunCount()).toBe(5);
  });

  it('counts a run once, however many turns it has', async () => {
    await playTurns(database, await startAttempt(database), 'csv');
    expect(await readRemainingRunCount()).toBe(4);
  });

  it('counts a run in the week of its first user turn', async () => {
    await sendUserTurn(database, await startAttempt(database), { now: NEXT_WEEK });
    expect([await readRemainingRunCount(), await readRemainingRunCount(NEXT_WEEK)]).toEqual([5, 4]);
  });

  it('does not count a run again when it continues in the next week', async () => {
    const [attemptId] = await storeCountedAttempts(database, 1);
    await playTurns(database, attemptId, 'c', NEXT_WEEK);
    expect(await readRemainingRunCount(NEXT_WEEK)).toBe(5);
  });

  it('does not count the turns that a retry copies', async () => {
    await startRetry(database, await storeDebriefedAttempt(database, 'ccs'), 5);
    expect(await readRemainingRunCount()).toBe(4);
  });

  it('counts a retry at its first new user turn', async () => {
    const retryId = await startRetry(database, await storeDebriefedAttempt(database, 'ccs'), 5);
    await sendUserTurn(database, retryId);
    expect(await readRemainingRunCount()).toBe(3);
  });

  it('does not count a run that Pro started and a free user continues', async () => {
    await cacheEntitlement(database, PRO_ENTITLEMENT);
    const attemptId = await startAttempt(database);
    await playTurns(database, attemptId, 'c');
    await cacheEntitlement(database, FREE_ENTITLEMENT);
    await playTurns(database, attemptId, 'c');
    expect(await readRemainingRunCount()).toBe(5);
  });

  it('does not count a run that is discarded before its first user turn', async () => {
    await deleteStoredAttempt(database, await startAttempt(database));
    expect(await readRemainingRunCount()).toBe(5);
  });

  it('does not refund a run that is discarded after its first user turn', async () => {
    const [attemptId] = await storeCountedAttempts(database, 1);
    await deleteStoredAttempt(database, attemptId);
    expect(await readRemainingRunCount()).toBe(4);
  });

  it('does not refund a debriefed attempt that is deleted', async () => {
    await deleteStoredAttempt(database, await storeDebriefedAttempt(database, 'c'));
    expect(await readRemainingRunCount()).toBe(4);
  });
});

describe('with 0 runs left', () => {
  it('denies a new attempt', async () => {
    await storeCountedAttempts(database, 5);
    await expect(startAttempt(database)).rejects.toThrow(AccessDeniedError);
  });

  it('denies a retry', async () => {
    const parentId = await storeDebriefedAttempt(database, 'c');
    await storeCountedAttempts(database, 4);
    await expect(startRetry(database, parentId, 1)).rejects.toThrow(AccessDeniedError);
  });

  it('denies the first user turn of a saved run', async () => {
    const savedId = await startAttempt(database);
    await storeCountedAttempts(database, 5);
    await expect(sendUserTurn(database, savedId)).rejects.toThrow(AccessDeniedError);
  });

  it('continues a counted run', async () => {
    const [attemptId] = await storeCountedAttempts(database, 5);
    await playTurns(database, attemptId, 'c');
    expect((await readDetail(database, attemptId)).turns).toHaveLength(5);
  });
});
