import { retagUserTurn, storeCounterpartReply, storeUserTurn } from './turnStorage';
import {
  cacheEntitlement,
  deleteStoredAttempt,
  endAttempt,
  playTurns,
  readDetail,
  runSql,
  startAttempt,
  startRetry,
  storeCustomScenario,
  storeDebriefedAttempt,
} from '../../../tests/support/databaseBuilders';
import { openTestDatabase } from '../../../tests/support/databaseConnections';
import { buildTurn, FREE_SCENARIO, NOW, PRO_ENTITLEMENT } from '../../../tests/support/databaseRecords';

const INPUT = { text: 'I need it by Friday.', choiceTag: 'clear', remainingDraft: '' };
const REPLY = { turn: buildTurn({ text: 'Friday is tight.' }) };

let database, attemptId;
beforeEach(async () => {
  database = await openTestDatabase();
  attemptId = await startAttempt(database);
});

const storeInput = (index, input = INPUT) =>
  database.write((connection) => storeUserTurn(connection, { attemptId, index }, input, NOW));
const storeReply = (index, reply = REPLY) =>
  database.write((connection) => storeCounterpartReply(connection, { attemptId, index }, reply, NOW));
const retagAsSoft = (index) => database.write((connection) => retagUserTurn(connection, { attemptId, index }, 'soft'));
const readTurns = async () => (await readDetail(database, attemptId)).turns;

async function expectTurnsUnchanged(runOperation) {
  const expectedTurns = await readTurns();
  await runOperation();
  expect(await readTurns()).toEqual(expectedTurns);
}

describe('storeUserTurn', () => {
  it('appends the turn', async () => {
    await storeInput(1);
    expect((await readTurns())[1]).toMatchObject({ index: 1, speaker: 'user', text: INPUT.text, choiceTag: 'clear' });
  });

  it('stores remainingDraft as the draft', async () => {
    await storeInput(1, { ...INPUT, remainingDraft: 'And another' });
    expect((await readDetail(database, attemptId)).attempt.draft).toBe('And another');
  });

  it('stores one turn for a double send', async () => {
    await Promise.all([storeInput(1), storeInput(1)]);
    expect(await readTurns()).toHaveLength(2);
  });

  it('drops a repeated send that arrives after the reply', async () => {
    await playTurns(database, attemptId, 'c');
    await expectTurnsUnchanged(() => storeInput(1));
  });

  it('drops a turn while the previous one is unanswered', async () => {
    await storeInput(1);
    await expectTurnsUnchanged(() => storeInput(2));
  });

  it('drops a turn after the attempt has ended', async () => {
    await playTurns(database, attemptId, 'c');
    await endAttempt(database, attemptId);
    await expectTurnsUnchanged(() => storeInput(3));
  });

  it('drops a turn after the final node of the script', async () => {
    await playTurns(database, attemptId, 'c'.repeat(12));
    await expectTurnsUnchanged(() => storeInput(25));
  });

  it('does not count the run when the turn cannot be inserted', async () => {
    await database.write((connection) =>
      connection.execAsync("CREATE TRIGGER fail BEFORE INSERT ON turns BEGIN SELECT RAISE(FAIL, 'insert failed'); END"),
    );
    await expect(storeInput(1)).rejects.toThrow('insert failed');
    expect((await readDetail(database, attemptId)).attempt.countsTowardQuota).toBe(false);
  });
});

describe('storeCounterpartReply', () => {
  beforeEach(() => storeInput(1));

  it('appends the reply', async () => {
    await storeReply(2);
    expect((await readTurns())[2]).toMatchObject({ index: 2, speaker: 'counterpart', text: 'Friday is tight.' });
  });

  it('applies userChoiceTag to the turn that it answers', async () => {
    await storeReply(2, { ...REPLY, userChoiceTag: 'vague' });
    expect((await readTurns()).map((turn) => turn.choiceTag)).toEqual([null, 'vague', null]);
  });

  it('drops a late reply to an earlier turn', async () => {
    await storeReply(2);
    await storeInput(3);
    await expectTurnsUnchanged(() => storeReply(2, { ...REPLY, userChoiceTag: 'vague' }));
  });

  it('drops a late reply to an ended attempt', async () => {
    await endAttempt(database, attemptId);
    await expectTurnsUnchanged(() => storeReply(2));
  });

  it('drops a late reply to a discarded attempt', async () => {
    await deleteStoredAttempt(database, attemptId);
    await storeReply(2);
    expect(await runSql(database, 'SELECT * FROM turns')).toEqual([]);
  });
});

describe('the 40-turn cap', () => {
  it.each([
    ['counterpart', async () => FREE_SCENARIO, 'user'],
    ['user', () => storeCustomScenario(database), 'counterpart'],
  ])('stores no turn after index 39 when the %s opens', async (_, getScenario, expectedLastSpeaker) => {
    await cacheEntitlement(database, PRO_ENTITLEMENT);
    attemptId = await startAttempt(database, { scenario: await getScenario(), mode: 'live' });
    await playTurns(database, attemptId, 'c'.repeat(21));
    expect((await readTurns()).at(-1)).toMatchObject({ index: 39, speaker: expectedLastSpeaker });
  });
});

describe('retagUserTurn', () => {
  beforeEach(() => playTurns(database, attemptId, 'cc'));

  it('changes the tag of the latest user turn and deletes its reply', async () => {
    await retagAsSoft(3);
    expect((await readTurns()).map((turn) => turn.choiceTag)).toEqual([null, 'clear', null, 'soft']);
  });

  it('ignores an earlier user turn', async () => {
    await expectTurnsUnchanged(() => retagAsSoft(1));
  });

  it('ignores a turn of an ended attempt', async () => {
    await endAttempt(database, attemptId);
    await expectTurnsUnchanged(() => retagAsSoft(3));
  });

  it('ignores a turn that a retry copied', async () => {
    attemptId = await startRetry(database, await storeDebriefedAttempt(database, 'cc'), 3);
    await expectTurnsUnchanged(() => retagAsSoft(1));
  });
});
