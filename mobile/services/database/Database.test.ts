import { runSql } from '../../../tests/support/databaseBuilders';
import { openTestDatabase } from '../../../tests/support/databaseConnections';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
  await database.write((connection) => connection.execAsync('CREATE TABLE items (value)'));
});

const readValues = async () => (await runSql(database, 'SELECT value FROM items')).map((row) => row.value);

async function insertValues(connection, values) {
  for (const value of values) await connection.runAsync('INSERT INTO items VALUES (?)', [value]);
}

const writeValues = (values) => database.write((connection) => insertValues(connection, values));

function writeValuesThenFail(values) {
  return database.write(async (connection) => {
    await insertValues(connection, values);
    throw new Error('operation failed');
  });
}

describe('Database', () => {
  it('resolves a write with the result of its operation', async () => {
    expect(await database.write(async () => 'result')).toBe('result');
  });

  it('runs overlapping writes one at a time, in call order', async () => {
    await Promise.all([writeValues([1, 2]), writeValues([3, 4])]);
    expect(await readValues()).toEqual([1, 2, 3, 4]);
  });

  it('runs a read after the write that was called before it', async () => {
    const [, values] = await Promise.all([writeValues([1, 2]), readValues()]);
    expect(values).toEqual([1, 2]);
  });

  it('rolls back a write whose operation rejects', async () => {
    await expect(writeValuesThenFail([1])).rejects.toThrow('operation failed');
    expect(await readValues()).toEqual([]);
  });

  it('runs a write that is queued behind a failed one', async () => {
    await Promise.allSettled([writeValuesThenFail([1]), writeValues([2])]);
    expect(await readValues()).toEqual([2]);
  });

  it('rolls back and rejects with the original error when the database is full', async () => {
    await runSql(database, 'PRAGMA max_page_count = 1');
    await expect(writeValues([1, 'x'.repeat(100_000)])).rejects.toThrow('database or disk is full');
    expect(await readValues()).toEqual([]);
  });
});
