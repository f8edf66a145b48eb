import { addMinutes } from 'date-fns/addMinutes';

import { getAccess, isRunAllowed, isScenarioLocked } from './access';
import { cacheEntitlement } from '../../../tests/support/databaseBuilders';
import { openTestDatabase } from '../../../tests/support/databaseConnections';
import {
  FREE_ACCESS,
  FREE_SCENARIO,
  LOCKED_SCENARIO,
  NOW,
  PRO_ACCESS,
  PRO_ENTITLEMENT,
} from '../../../tests/support/databaseRecords';

const SCRIPTED_RUN = { mode: 'scripted', countsTowardQuota: false };
const LIVE_RUN = { mode: 'live', countsTowardQuota: false };
const EXHAUSTED_ACCESS = { ...FREE_ACCESS, remainingRunCount: 0 };

describe('getAccess', () => {
  let database;
  beforeEach(async () => {
    database = await openTestDatabase();
  });

  const readAccess = (now = NOW) => database.read((connection) => getAccess(connection, now));

  it('returns free access that is not stale when nothing is cached', async () => {
    expect(await readAccess()).toEqual(FREE_ACCESS);
  });

  it.each([
    ['0 min', 0],
    ['71 h 59 min', 72 * 60 - 1],
    ['72 h', 72 * 60],
  ])('trusts a cache that is %s old', async (_, ageMinutes) => {
    await cacheEntitlement(database, PRO_ENTITLEMENT);
    expect(await readAccess(addMinutes(NOW, ageMinutes))).toEqual(PRO_ACCESS);
  });

  it.each([
    ['72 h 1 min in the past', 72 * 60 + 1],
    ['in the future', -1],
  ])('returns stale free access when checkedAt is %s', async (_, ageMinutes) => {
    await cacheEntitlement(database, PRO_ENTITLEMENT);
    expect(await readAccess(addMinutes(NOW, ageMinutes))).toEqual({ ...FREE_ACCESS, isEntitlementStale: true });
  });

  it('stays Pro during a grace period, when expiresAt is in the past', async () => {
    await cacheEntitlement(database, { ...PRO_ENTITLEMENT, expiresAt: '2026-06-01T00:00:00.000Z' });
    expect((await readAccess()).isPro).toBe(true);
  });
});

describe('isScenarioLocked', () => {
  it.each([
    [false, 'a free user and a free scenario', FREE_ACCESS, FREE_SCENARIO],
    [true, 'a free user and a Pro scenario', FREE_ACCESS, LOCKED_SCENARIO],
    [false, 'a Pro user and a Pro scenario', PRO_ACCESS, LOCKED_SCENARIO],
  ])('returns %s for %s', (expectedResult, _, access, scenario) => {
    expect(isScenarioLocked(access, scenario)).toBe(expectedResult);
  });
});

describe('isRunAllowed', () => {
  it('allows Pro a live run of any scenario with 0 free runs left', () => {
    expect(isRunAllowed({ ...PRO_ACCESS, remainingRunCount: 0 }, LOCKED_SCENARIO, LIVE_RUN)).toBe(true);
  });

  it('allows a free user the last run of the week', () => {
    expect(isRunAllowed({ ...FREE_ACCESS, remainingRunCount: 1 }, FREE_SCENARIO, SCRIPTED_RUN)).toBe(true);
  });

  it('allows a free user a counted run with 0 runs left', () => {
    expect(isRunAllowed(EXHAUSTED_ACCESS, FREE_SCENARIO, { ...SCRIPTED_RUN, countsTowardQuota: true })).toBe(true);
  });

  it.each([
    ['an uncounted run with 0 runs left', EXHAUSTED_ACCESS, FREE_SCENARIO, SCRIPTED_RUN],
    ['a Pro scenario', FREE_ACCESS, LOCKED_SCENARIO, SCRIPTED_RUN],
    ['a live run', FREE_ACCESS, FREE_SCENARIO, LIVE_RUN],
  ])('denies a free user %s', (_, access, scenario, run) => {
    expect(isRunAllowed(access, scenario, run)).toBe(false);
  });
});
