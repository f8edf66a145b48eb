import { BUILTIN_SCENARIOS } from './builtinScenarios';
import { findScenarioDetail, getHomeData } from './scenarioQueries';
import {
  deleteStoredAttempt,
  startAttempts,
  storeCustomScenario,
  storeDebriefedAttempt,
} from '../../../tests/support/databaseBuilders';
import { openTestDatabase } from '../../../tests/support/databaseConnections';
import { FREE_SCENARIO, LOCKED_SCENARIO } from '../../../tests/support/databaseRecords';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

describe('getHomeData', () => {
  const readHomeData = () => database.read(getHomeData);

  it('lists the custom scenarios, newest first, before the built-in ones', async () => {
    const olderScenario = await storeCustomScenario(database);
    const newerScenario = await storeCustomScenario(database);
    expect((await readHomeData()).scenarios).toEqual([newerScenario, olderScenario, ...BUILTIN_SCENARIOS]);
  });

  it('returns the best score of each scenario, or null without a debrief', async () => {
    for (const tagInitials of ['s', 'cc', 'c']) await storeDebriefedAttempt(database, tagInitials);
    const { bestScoreByScenarioId } = await readHomeData();
    expect(bestScoreByScenarioId).toMatchObject({ [FREE_SCENARIO.id]: 56, [LOCKED_SCENARIO.id]: null });
  });

  it('excludes a deleted attempt from the best score', async () => {
    await storeDebriefedAttempt(database, 's');
    await deleteStoredAttempt(database, await storeDebriefedAttempt(database, 'c'));
    expect((await readHomeData()).bestScoreByScenarioId[FREE_SCENARIO.id]).toBe(48);
  });

  it('returns the newest attempt in progress as savedAttempt', async () => {
    const [, newerId] = await startAttempts(database, 2);
    await storeDebriefedAttempt(database, 'c');
    expect((await readHomeData()).savedAttempt.id).toBe(newerId);
  });
});

describe('findScenarioDetail', () => {
  const readScenarioDetail = (id = FREE_SCENARIO.id) =>
    database.read((connection) => findScenarioDetail(connection, id));

  it('returns null for an unknown scenarioId', async () => {
    expect(await readScenarioDetail('unknown')).toBeNull();
  });

  it('excludes the attempts of other scenarios', async () => {
    await storeDebriefedAttempt(database, 'c');
    const detail = await readScenarioDetail(LOCKED_SCENARIO.id);
    expect(detail).toMatchObject({ recentAttempts: [], latestDebriefedAttempt: null });
  });

  it.each([
    [10, false],
    [11, true],
  ])('lists the newest 10 of %i attempts, with hasOlderAttempts %s', async (attemptCount, hasOlderAttempts) => {
    const attemptIds = await startAttempts(database, attemptCount);
    const newestIds = attemptIds.slice(-10).reverse();
    expect(await readScenarioDetail()).toMatchObject({
      recentAttempts: newestIds.map((id) => ({ id })),
      hasOlderAttempts,
    });
  });

  it('finds a debriefed attempt that is older than the listed ones', async () => {
    const debriefedId = await storeDebriefedAttempt(database, 'c');
    await startAttempts(database, 11);
    expect((await readScenarioDetail()).latestDebriefedAttempt.id).toBe(debriefedId);
  });
});
