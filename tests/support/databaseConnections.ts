import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openDatabase } from '@/services/database/openDatabase';
import { DATABASE_FILE_NAME } from '@/services/database/SqlConnection';

import { openWasmConnection, type WasmConnection } from '../../dev/database/openWasmConnection';

const connections: WasmConnection[] = [];
const temporaryDirectories: string[] = [];

afterEach(() => {
  for (const connection of connections.splice(0)) connection.close();
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
});

/** Returns a path in a directory that is removed after the test. */
export function createDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), 'forthright-test-'));
  temporaryDirectories.push(directory);
  return join(directory, DATABASE_FILE_NAME);
}

/** Opens a connection that is closed after the test. Without `filePath` the database is in memory. */
export function openTestConnection(filePath?: string) {
  const connection = openWasmConnection(filePath);
  connections.push(connection);
  return connection;
}

export function openTestDatabase(filePath?: string) {
  return openDatabase(openTestConnection(filePath));
}
