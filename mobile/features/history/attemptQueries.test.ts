import { subDays } from 'date-fns/subDays';

import { HISTORY_PAGE_SIZE, listHistoryPage } from './attemptQueries';
import {
  cacheEntitlement,
  deleteStoredAttempt,
  startAttempt,
  startAttempts,
  storeDebriefedAttempt,
} from '../../../tests/support/databaseBuilders';
import { openTestDatabase } from '../../../tests/support/databaseConnections';
import { LOCKED_SCENARIO, NOW, PRO_ENTITLEMENT } from '../../../tests/support/databaseRecords';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const readPage = (filter = {}) => database.read((connection) => listHistoryPage(connection, filter));
const getIds = (summaries) => summaries.map((summary) => summary.id);

describe('listHistoryPage', () => {
  it('lists the newest attempt first after the clock moves backward', async () => {
    const olderId = await startAttempt(database);
    const newerId = await startAttempt(database, { now: subDays(NOW, 1) });
    expect(getIds(await readPage())).toEqual([newerId, olderId]);
  });

  it('includes the overall score of a debriefed attempt only', async () => {
    await storeDebriefedAttempt(database, 'c');
    await startAttempt(database);
    expect((await readPage()).map((summary) => summary.overall)).toEqual([null, 53]);
  });

  it('filters by scenario', async () => {
    await cacheEntitlement(database, PRO_ENTITLEMENT);
    const attemptId = await startAttempt(database, { scenario: LOCKED_SCENARIO });
    await startAttempt(database);
    expect(getIds(await readPage({ scenarioId: LOCKED_SCENARIO.id }))).toEqual([attemptId]);
  });

  it('continues from a cursor whose attempt has been deleted', async () => {
    const [oldestId] = await startAttempts(database, HISTORY_PAGE_SIZE + 1);
    const lastSummary = (await readPage()).at(-1);
    await deleteStoredAttempt(database, lastSummary.id);
    expect(getIds(await readPage({ beforeSequenceNumber: lastSummary.sequenceNumber }))).toEqual([oldestId]);
  });

  it('excludes an abandoned attempt', async () => {
    await deleteStoredAttempt(database, await storeDebriefedAttempt(database, 'c'));
    expect(await readPage()).toEqual([]);
  });
});
