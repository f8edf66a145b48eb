import { addDays } from 'date-fns/addDays';

import { deleteCustomScenario, listCustomScenarios, updateCustomScenario } from './customScenarioRepository';
import {
  cacheEntitlement,
  readDetail,
  runSql,
  startRetry,
  storeCustomScenario,
  storeDebriefedAttempt,
} from '../../../tests/support/databaseBuilders';
import { openTestDatabase } from '../../../tests/support/databaseConnections';
import { NOW, PRO_ENTITLEMENT } from '../../../tests/support/databaseRecords';

const EDIT_TIME = addDays(NOW, 1);
const EDITED_FIELDS = {
  title: 'Pay review',
  category: 'sayingNo',
  difficulty: 3,
  personaName: 'Analyst',
  personaBrief: 'A former peer',
  goal: 'There is no raise this quarter.',
  pushbackNotes: 'An outside offer',
};

let database, scenario, otherScenario, attemptId;
beforeEach(async () => {
  database = await openTestDatabase();
  await cacheEntitlement(database, PRO_ENTITLEMENT);
  otherScenario = await storeCustomScenario(database);
  scenario = await storeCustomScenario(database);
  attemptId = await storeDebriefedAttempt(database, 'cs', { scenario, mode: 'live' });
});

describe('updateCustomScenario', () => {
  const editScenario = () =>
    database.write((connection) => updateCustomScenario(connection, scenario.id, EDITED_FIELDS, EDIT_TIME));

  it('changes the fields and updatedAt of that scenario only', async () => {
    await editScenario();
    const expectedScenario = { ...scenario, ...EDITED_FIELDS, updatedAt: EDIT_TIME.toISOString() };
    expect(await database.read(listCustomScenarios)).toEqual([expectedScenario, otherScenario]);
  });

  it('changes no past transcript or debrief', async () => {
    const { turns, debrief } = await readDetail(database, attemptId);
    await editScenario();
    expect(await readDetail(database, attemptId)).toMatchObject({ turns, debrief });
  });
});

describe('deleteCustomScenario', () => {
  const deleteScenario = () => database.write((connection) => deleteCustomScenario(connection, scenario.id));

  it('deletes that scenario only', async () => {
    await deleteScenario();
    expect(await database.read(listCustomScenarios)).toEqual([otherScenario]);
  });

  it('deletes the attempts, turns and debriefs of that scenario only', async () => {
    await startRetry(database, attemptId, 2);
    const otherId = await storeDebriefedAttempt(database, 'c', { scenario: otherScenario, mode: 'live' });
    await deleteScenario();
    const sql = 'SELECT id FROM attempts UNION SELECT attempt_id FROM turns UNION SELECT attempt_id FROM debriefs';
    expect(await runSql(database, sql)).toEqual([{ id: otherId }]);
  });
});
