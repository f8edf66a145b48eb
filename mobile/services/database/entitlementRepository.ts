import type { CachedEntitlement } from '@/types/subscription';

import type { SqlConnection } from './SqlConnection';

interface EntitlementRow extends Omit<CachedEntitlement, 'isPro' | 'inTrial'> {
  isPro: number;
  inTrial: number;
}

export async function findCachedEntitlement(connection: SqlConnection): Promise<CachedEntitlement | null> {
  const [row] = await connection.getAllAsync<EntitlementRow>(
    `SELECT is_pro AS isPro, plan, in_trial AS inTrial, expires_at AS expiresAt, checked_at AS checkedAt
     FROM entitlement`,
    [],
  );
  return row ? { ...row, isPro: Boolean(row.isPro), inTrial: Boolean(row.inTrial) } : null;
}

export async function replaceCachedEntitlement(connection: SqlConnection, cache: CachedEntitlement): Promise<void> {
  await connection.runAsync(
    'REPLACE INTO entitlement (id, is_pro, plan, in_trial, expires_at, checked_at) VALUES (1, ?, ?, ?, ?, ?)',
    [Number(cache.isPro), cache.plan, Number(cache.inTrial), cache.expiresAt, cache.checkedAt],
  );
}
