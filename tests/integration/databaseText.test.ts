import { findScenario } from '@/features/scenarios/scenarioQueries';
import { updateDraft } from '@/services/database/attemptRepository';

import {
  cacheEntitlement,
  debriefAttempt,
  readDetail,
  sendUserTurn,
  startAttempt,
  storeCustomScenario,
} from '../support/databaseBuilders';
import { openTestDatabase } from '../support/databaseConnections';
import { buildDebrief, PRO_ENTITLEMENT } from '../support/databaseRecords';

describe.each([
  ['quotes', `He said "it's ‘fine’" \\ \`ok\``],
  ['emoji', '👩🏽‍💼 🇯🇵 😀'],
  ['SQL fragments', "'); DROP TABLE turns; -- ? :id $1 %_"],
  ['non-Latin text and line breaks', 'مرحبا\r\n日本語\te\u0301'],
  ['a numeric literal', '007.50'],
])('text with %s', (_, text) => {
  let database, attemptId;
  beforeEach(async () => {
    database = await openTestDatabase();
    await cacheEntitlement(database, PRO_ENTITLEMENT);
    attemptId = await startAttempt(database, { mode: 'live' });
  });

  it('is stored unchanged in a turn', async () => {
    await sendUserTurn(database, attemptId, { text });
    expect((await readDetail(database, attemptId)).turns[1].text).toBe(text);
  });

  it('is stored unchanged in a draft', async () => {
    await database.write((connection) => updateDraft(connection, attemptId, text));
    expect((await readDetail(database, attemptId)).attempt.draft).toBe(text);
  });

  it('is stored unchanged in a debrief', async () => {
    const fields = { explanation: text, turnReviews: [{ turnIndex: 1, choiceTag: 'clear', suggestedLine: text }] };
    await sendUserTurn(database, attemptId);
    await debriefAttempt(database, attemptId, buildDebrief(fields));
    expect((await readDetail(database, attemptId)).debrief).toMatchObject(fields);
  });

  it('is stored unchanged in a custom scenario', async () => {
    const fields = { title: text, personaName: text, personaBrief: text, goal: text, pushbackNotes: text };
    const { id } = await storeCustomScenario(database, fields);
    expect(await database.read((connection) => findScenario(connection, id))).toMatchObject(fields);
  });
});
