import { addHours } from 'date-fns/addHours';

import type { Clock } from '@/services/AppServices';
import type { Database } from '@/services/database/Database';
import { replaceCachedEntitlement } from '@/services/database/entitlementRepository';
import type { CachedEntitlement, Entitlement } from '@/types/subscription';

const ENTITLEMENT_CACHE_TTL_HOURS = 72;

export function isEntitlementCacheFresh(cache: CachedEntitlement, now: Date): boolean {
  const checkedAt = new Date(cache.checkedAt);
  // checkedAt later than now means the device clock moved backward.
  return checkedAt <= now && now <= addHours(checkedAt, ENTITLEMENT_CACHE_TTL_HOURS);
}

let startedReadCount = 0;
let cachedReadNumber = 0;

/**
 * Awaits `storeRead` and caches its result. Reads overlap around a purchase, so the result
 * is not cached when a read that started later has been cached already.
 */
export async function cacheEntitlementRead(
  database: Database,
  clock: Clock,
  storeRead: Promise<Entitlement>,
): Promise<Entitlement> {
  startedReadCount += 1;
  const readNumber = startedReadCount;
  const entitlement = await storeRead;
  if (readNumber > cachedReadNumber) {
    cachedReadNumber = readNumber;
    const checkedAt = clock.getNow().toISOString();
    await database.write((connection) => replaceCachedEntitlement(connection, { ...entitlement, checkedAt }));
  }
  return entitlement;
}
