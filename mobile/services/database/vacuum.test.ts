import { abandonAttempt, deleteAllAttempts } from './attemptRepository';
import { deleteAllCustomScenarios, deleteCustomScenario } from './customScenarioRepository';
import { createDatabase, MAX_IMMEDIATE_VACUUM_BYTES } from './Database';
import { openDatabase } from './openDatabase';
import { requestVacuum } from './vacuum';
import { openTestConnection } from '../../../tests/support/databaseConnections';

let connection, database;
beforeEach(async () => {
  connection = openTestConnection();
  database = await openDatabase(connection);
});
afterEach(() => jest.restoreAllMocks());

const createBlobTable = (name, byteCount) =>
  connection.execAsync(`CREATE TABLE ${name} AS SELECT zeroblob(${byteCount})`);

/** VACUUM removes every free page, so their presence shows that it has not run. */
async function createFreePages(byteCount = 100_000) {
  await createBlobTable('dropped', byteCount);
  await connection.execAsync('DROP TABLE dropped');
}

async function hasFreePages() {
  const [row] = await connection.getAllAsync('PRAGMA freelist_count', []);
  return row.freelist_count > 0;
}

describe('a database below MAX_IMMEDIATE_VACUUM_BYTES', () => {
  it.each([
    ['abandonAttempt', () => abandonAttempt(connection, 'id')],
    ['deleteCustomScenario', () => deleteCustomScenario(connection, 'id')],
    ['deleteAllAttempts', deleteAllAttempts],
    ['deleteAllCustomScenarios', deleteAllCustomScenarios],
  ])('is vacuumed by a write that calls %s', async (_, operation) => {
    await createFreePages();
    await database.write(operation);
    expect(await hasFreePages()).toBe(false);
  });

  it('is vacuumed when only its free pages exceed the limit', async () => {
    await createFreePages(MAX_IMMEDIATE_VACUUM_BYTES);
    await database.write(requestVacuum);
    expect(await hasFreePages()).toBe(false);
  });

  it('is vacuumed once per request', async () => {
    await database.write(requestVacuum);
    await createFreePages();
    await database.runDeferredVacuum();
    expect(await hasFreePages()).toBe(true);
  });
});

describe('a database above MAX_IMMEDIATE_VACUUM_BYTES', () => {
  beforeEach(async () => {
    await createBlobTable('retained', MAX_IMMEDIATE_VACUUM_BYTES);
    await createFreePages();
    await database.write(requestVacuum);
  });

  it('is not vacuumed by the write', async () => {
    expect(await hasFreePages()).toBe(true);
  });

  it('is vacuumed by runDeferredVacuum, also on a later Database instance', async () => {
    await createDatabase(connection).runDeferredVacuum();
    expect(await hasFreePages()).toBe(false);
  });
});

describe('a failed VACUUM', () => {
  const error = new Error('database or disk is full');
  let failingDatabase;

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const execAsync = (sql) => (sql === 'VACUUM' ? Promise.reject(error) : connection.execAsync(sql));
    failingDatabase = createDatabase({ ...connection, execAsync });
  });

  it('is logged and does not reject the committed write', async () => {
    await failingDatabase.write(requestVacuum);
    expect(console.error).toHaveBeenCalledWith(error);
  });

  it('is retried by the next write', async () => {
    await createFreePages();
    await failingDatabase.write(requestVacuum);
    await database.write(async () => undefined);
    expect(await hasFreePages()).toBe(false);
  });
});
