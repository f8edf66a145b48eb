import { createDatabase, type Database } from './Database';
import { MIGRATIONS } from './migrations';
import { insertInitialSettings } from './settingsRepository';
import type { SqlConnection } from './SqlConnection';

/** A newer version of the app wrote the database. */
export class UnsupportedSchemaVersionError extends Error {
  constructor(schemaVersion: number) {
    super(`database user_version is ${schemaVersion}; expected at most ${MIGRATIONS.length}`);
    this.name = 'UnsupportedSchemaVersionError';
  }
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) throw new UnsupportedSchemaVersionError(schemaVersion);
  if (schemaVersion === MIGRATIONS.length) return;

  for (const migration of MIGRATIONS.slice(schemaVersion)) await connection.execAsync(migration);
  if (schemaVersion === 0) await insertInitialSettings(connection);
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Configures and migrates `connection`. A failure leaves the database file unchanged. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  // journal_mode keeps its default, because a WAL file retains deleted text.
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  const database = createDatabase(connection);
  await database.write(migrateSchema);
  return database;
}
