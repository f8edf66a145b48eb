import { storeDebrief } from './debriefStorage';
import {
  cacheEntitlement,
  deleteStoredAttempt,
  endAttempt,
  playTurns,
  readDetail,
  runSql,
  sendUserTurn,
  startAttempt,
} from '../../../tests/support/databaseBuilders';
import { openTestDatabase } from '../../../tests/support/databaseConnections';
import { buildDebrief, PRO_ENTITLEMENT } from '../../../tests/support/databaseRecords';

let database, attemptId;
beforeEach(async () => {
  database = await openTestDatabase();
  await cacheEntitlement(database, PRO_ENTITLEMENT);
  attemptId = await startAttempt(database, { mode: 'live' });
  await playTurns(database, attemptId, 'c');
  await sendUserTurn(database, attemptId, { choiceTag: null });
  await endAttempt(database, attemptId);
});

const writeDebrief = (overrides) =>
  database.write((connection) => storeDebrief(connection, attemptId, buildDebrief(overrides)));

describe('storeDebrief', () => {
  it('stores every field', async () => {
    const fields = {
      outcome: 'agreed',
      counterpartConclusion: 'It is due Friday.',
      turnReviews: [{ turnIndex: 1, choiceTag: 'clear' }],
    };
    await writeDebrief(fields);
    expect((await readDetail(database, attemptId)).debrief).toEqual(buildDebrief({ ...fields, attemptId }));
  });

  it('marks the attempt debriefed', async () => {
    await writeDebrief();
    expect((await readDetail(database, attemptId)).attempt.status).toBe('debriefed');
  });

  it('copies tags only to the user turns that have none', async () => {
    await writeDebrief({ turnReviews: [0, 1, 3, 99].map((turnIndex) => ({ turnIndex, choiceTag: 'soft' })) });
    const { turns } = await readDetail(database, attemptId);
    expect(turns.map((turn) => turn.choiceTag)).toEqual([null, 'clear', null, 'soft']);
  });

  it('drops a second debrief', async () => {
    await Promise.all([writeDebrief({ overall: 10 }), writeDebrief({ overall: 20 })]);
    expect((await readDetail(database, attemptId)).debrief.overall).toBe(10);
  });

  it('drops a debrief that arrives after the attempt is deleted', async () => {
    await deleteStoredAttempt(database, attemptId);
    await writeDebrief();
    expect(await runSql(database, 'SELECT * FROM debriefs')).toEqual([]);
  });
});
