import { findCachedEntitlement } from '@/services/database/entitlementRepository';
import { FREE_ENTITLEMENT } from '@/types/subscription';

import { cacheEntitlementRead } from './entitlementCache';
import { openTestDatabase } from '../../../tests/support/databaseConnections';
import { NOW, PRO_ENTITLEMENT } from '../../../tests/support/databaseRecords';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const cacheRead = (storeRead) => cacheEntitlementRead(database, { getNow: () => NOW }, storeRead);
const readCache = () => database.read(findCachedEntitlement);

/** Returns a function that resolves the read and waits until its result is handled. */
function startPendingRead() {
  let resolveRead;
  const result = cacheRead(new Promise((resolve) => (resolveRead = resolve)));
  return (entitlement) => {
    resolveRead(entitlement);
    return result;
  };
}

describe('cacheEntitlementRead', () => {
  it('caches a successful read with the current time', async () => {
    await cacheRead(Promise.resolve(PRO_ENTITLEMENT));
    expect(await readCache()).toEqual({ ...PRO_ENTITLEMENT, checkedAt: NOW.toISOString() });
  });

  it('replaces Pro when the next read is free', async () => {
    await cacheRead(Promise.resolve(PRO_ENTITLEMENT));
    await cacheRead(Promise.resolve(FREE_ENTITLEMENT));
    expect(await readCache()).toMatchObject(FREE_ENTITLEMENT);
  });

  it('keeps the cache when a read fails', async () => {
    await cacheRead(Promise.resolve(PRO_ENTITLEMENT));
    await expect(cacheRead(Promise.reject(new Error('store unreachable')))).rejects.toThrow('store unreachable');
    expect(await readCache()).toMatchObject(PRO_ENTITLEMENT);
  });

  it('ignores an earlier read that resolves after a later one', async () => {
    const resolveEarlierRead = startPendingRead();
    await cacheRead(Promise.resolve(PRO_ENTITLEMENT));
    await resolveEarlierRead(FREE_ENTITLEMENT);
    expect(await readCache()).toMatchObject(PRO_ENTITLEMENT);
  });

  it('caches an earlier read while a later one is pending', async () => {
    const resolveEarlierRead = startPendingRead();
    startPendingRead();
    await resolveEarlierRead(PRO_ENTITLEMENT);
    expect(await readCache()).toMatchObject(PRO_ENTITLEMENT);
  });
});
