import type { SqlConnection } from './SqlConnection';

/**
 * Records that the file needs a VACUUM. secure_delete zeroes a deleted row, but not a copy that an earlier
 * b-tree rebalance left in the unallocated area of a page. Only rebuilding the file removes such a copy.
 */
export async function requestVacuum(connection: SqlConnection): Promise<void> {
  await connection.runAsync('INSERT OR IGNORE INTO vacuum_request (id) VALUES (1)', []);
}

/** Runs outside a transaction. The request stays stored when the pages in use exceed `maxUsedBytes`. */
export async function runRequestedVacuum(connection: SqlConnection, maxUsedBytes = Infinity): Promise<void> {
  const [request] = await connection.getAllAsync<{ usedBytes: number }>(
    `SELECT (SELECT (page_count - freelist_count) * page_size
             FROM pragma_page_count, pragma_freelist_count, pragma_page_size) AS usedBytes
     FROM vacuum_request`,
    [],
  );
  if (!request || request.usedBytes > maxUsedBytes) return;
  await connection.execAsync('VACUUM');
  await connection.runAsync('DELETE FROM vacuum_request', []);
}
