import { readFileSync, writeFileSync } from 'node:fs';

import { MIGRATIONS } from './migrations';
import { UnsupportedSchemaVersionError } from './openDatabase';
import { getSettings } from './settingsRepository';
import { runSql } from '../../../tests/support/databaseBuilders';
import { createDatabasePath, openTestConnection, openTestDatabase } from '../../../tests/support/databaseConnections';

async function expectRejectionWithFileUnchanged(filePath, expectedError) {
  const expectedBytes = readFileSync(filePath);
  await expect(openTestDatabase(filePath)).rejects.toThrow(expectedError);
  expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
}

describe('openDatabase', () => {
  it.each([
    ['foreign_keys', 1],
    ['secure_delete', 1],
    ['journal_mode', 'delete'],
    ['user_version', MIGRATIONS.length],
  ])('results in PRAGMA %s = %s', async (pragmaName, expectedValue) => {
    const database = await openTestDatabase(createDatabasePath());
    expect(await runSql(database, `PRAGMA ${pragmaName}`)).toEqual([{ [pragmaName]: expectedValue }]);
  });

  it('stores the default settings in a new database', async () => {
    const database = await openTestDatabase();
    expect(await database.read(getSettings)).toEqual({
      installId: expect.stringMatching(/^[0-9a-f-]{36}$/),
      onboardingDone: false,
      appearance: 'system',
      areChoicesVisible: true,
      consentedProviderName: null,
    });
  });

  it('keeps the settings of an existing database', async () => {
    const filePath = createDatabasePath();
    const expectedSettings = await (await openTestDatabase(filePath)).read(getSettings);
    const reopenedDatabase = await openTestDatabase(filePath);
    expect(await reopenedDatabase.read(getSettings)).toEqual(expectedSettings);
  });

  it('rejects a newer schema version and leaves the file unchanged', async () => {
    const filePath = createDatabasePath();
    await runSql(await openTestDatabase(filePath), `PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await expectRejectionWithFileUnchanged(filePath, UnsupportedSchemaVersionError);
  });

  it('leaves the file unchanged when a migration fails after its first statement', async () => {
    const filePath = createDatabasePath();
    await openTestConnection(filePath).execAsync('CREATE TABLE debriefs (value)');
    await expectRejectionWithFileUnchanged(filePath, 'table debriefs already exists');
  });

  it('rejects a corrupt file and leaves it unchanged', async () => {
    const filePath = createDatabasePath();
    writeFileSync(filePath, 'x'.repeat(8192));
    await expectRejectionWithFileUnchanged(filePath, 'file is not a database');
  });
});
