import type { SqlConnection } from './SqlConnection';
import { runRequestedVacuum } from './vacuum';

/** About 340 attempts. VACUUM blocks the connection for a time proportional to the size of the data. */
export const MAX_IMMEDIATE_VACUUM_BYTES = 4_000_000;

export type SqlOperation<Result> = (connection: SqlConnection) => Promise<Result>;

/** Serializes access to one connection, on which two overlapping transactions would both fail. */
export interface Database {
  read<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, and rolls it back when `operation` rejects. */
  write<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Runs the VACUUM that `write` defers above MAX_IMMEDIATE_VACUUM_BYTES. Call it when the app enters the background. */
  runDeferredVacuum(): Promise<void>;
}

async function runTransaction<Result>(connection: SqlConnection, operation: SqlOperation<Result>): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK then fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: SqlOperation<Result>): Promise<Result> {
    const result = queueTail.then(() => operation(connection));
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueueOperation,
    write: (operation) =>
      enqueueOperation(async () => {
        const result = await runTransaction(connection, operation);
        // The transaction is committed, so a failed VACUUM does not fail the write. The next write retries it.
        await runRequestedVacuum(connection, MAX_IMMEDIATE_VACUUM_BYTES).catch(console.error);
        return result;
      }),
    runDeferredVacuum: () => enqueueOperation(runRequestedVacuum),
  };
}
