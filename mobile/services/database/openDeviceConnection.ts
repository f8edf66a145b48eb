import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_FILE_NAME, type SqlConnection } from './SqlConnection';

/** Without `directory`, the file is in expo-sqlite's default directory, which the phone backs up. */
export function openDeviceConnection(directory?: string): Promise<SqlConnection> {
  // On Android, a cached connection that is opened twice closes when its first wrapper is garbage-collected.
  return openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true }, directory);
}
