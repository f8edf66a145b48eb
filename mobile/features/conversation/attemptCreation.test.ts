import { loadScript } from '@/features/scenarios/scriptCatalog';
import { AccessDeniedError } from '@/features/subscription/access';
import { deleteCustomScenario } from '@/services/database/customScenarioRepository';
import { FREE_ENTITLEMENT } from '@/types/subscription';

import {
  cacheEntitlement,
  debriefAttempt,
  playTurns,
  readDetail,
  startAttempt,
  startRetry,
  storeCustomScenario,
  storeDebriefedAttempt,
} from '../../../tests/support/databaseBuilders';
import { openTestDatabase } from '../../../tests/support/databaseConnections';
import { FREE_SCENARIO, PRO_ENTITLEMENT } from '../../../tests/support/databaseRecords';

const OPENING_TURN = { index: 0, speaker: 'counterpart', scriptNodeId: loadScript(FREE_SCENARIO.scriptId).startNodeId };

let database;
beforeEach(async () => {
  database = await openTestDatabase();
  await cacheEntitlement(database, PRO_ENTITLEMENT);
});

describe('a first attempt', () => {
  it.each(['scripted', 'live'])('of a built-in scenario opens with the first script line in %s mode', async (mode) => {
    const { turns } = await readDetail(database, await startAttempt(database, { mode }));
    expect(turns).toMatchObject([OPENING_TURN]);
  });

  it('of a custom scenario starts with no turn', async () => {
    const scenario = await storeCustomScenario(database);
    const { turns } = await readDetail(database, await startAttempt(database, { scenario, mode: 'live' }));
    expect(turns).toEqual([]);
  });

  it('of a custom scenario is denied after Pro lapses', async () => {
    const scenario = await storeCustomScenario(database);
    await cacheEntitlement(database, FREE_ENTITLEMENT);
    await expect(startAttempt(database, { scenario, mode: 'live' })).rejects.toThrow(AccessDeniedError);
  });

  it('of a deleted custom scenario is rejected', async () => {
    const scenario = await storeCustomScenario(database);
    await database.write((connection) => deleteCustomScenario(connection, scenario.id));
    await expect(startAttempt(database, { scenario, mode: 'live' })).rejects.toThrow('does not refer to a scenario');
  });
});

describe('a retry', () => {
  let parentId;
  beforeEach(async () => {
    parentId = await storeDebriefedAttempt(database, 'svb');
  });

  it('refers to its parent and its branch index', async () => {
    const { attempt } = await readDetail(database, await startRetry(database, parentId, 5));
    expect(attempt).toMatchObject({ status: 'inProgress', parentAttemptId: parentId, branchFromTurnIndex: 5 });
  });

  it('copies the turns below the branch index', async () => {
    const retryId = await startRetry(database, parentId, 5);
    const parentTurns = (await readDetail(database, parentId)).turns;
    const expectedTurns = parentTurns.slice(0, 5).map((turn) => ({ ...turn, attemptId: retryId }));
    expect((await readDetail(database, retryId)).turns).toEqual(expectedTurns);
  });

  it('from the start has only the opening line', async () => {
    const { turns } = await readDetail(database, await startRetry(database, parentId, 0));
    expect(turns).toMatchObject([OPENING_TURN]);
  });

  it('copies the scores of its parent, and none of the debrief text', async () => {
    const { attempt } = await readDetail(database, await startRetry(database, parentId, 0));
    expect(attempt.parentScores).toEqual({
      overall: 42,
      phaseScores: { opening: 17, facts: 50, listening: 50, agreement: 50 },
      peoplePleasing: 33,
      clarity: 67,
    });
  });

  it('is scored on its copied turns as well as its new ones', async () => {
    const retryId = await startRetry(database, parentId, 5);
    await playTurns(database, retryId, 'c');
    await debriefAttempt(database, retryId);
    const { debrief } = await readDetail(database, retryId);
    expect(debrief).toMatchObject({ phaseScores: { opening: 44 }, peoplePleasing: 33, clarity: 67 });
  });

  it('leaves its parent unchanged', async () => {
    const expectedParent = await readDetail(database, parentId);
    await playTurns(database, await startRetry(database, parentId, 3), 'cc');
    expect(await readDetail(database, parentId)).toEqual(expectedParent);
  });
});

describe('a retry of a live attempt', () => {
  let parentId;
  beforeEach(async () => {
    parentId = await storeDebriefedAttempt(database, 'c', { mode: 'live' });
  });

  it('is live', async () => {
    const { attempt } = await readDetail(database, await startRetry(database, parentId, 1));
    expect(attempt.mode).toBe('live');
  });

  it('is denied after Pro lapses', async () => {
    await cacheEntitlement(database, FREE_ENTITLEMENT);
    await expect(startRetry(database, parentId, 1)).rejects.toThrow(AccessDeniedError);
  });
});
