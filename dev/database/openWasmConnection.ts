import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '@/services/database/SqlConnection';

export interface WasmConnection extends SqlConnection {
  close(): void;
}

/** Opens SQLite in Node, for tests and benchmarks. Without `filePath` the database is in memory. */
export function openWasmConnection(filePath?: string): WasmConnection {
  const database = new Database(filePath);
  // expo-sqlite starts with both pragmas off.
  database.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF;');
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => database.all(sql, parameters) as Row[],
    close: () => database.close(),
  };
}
