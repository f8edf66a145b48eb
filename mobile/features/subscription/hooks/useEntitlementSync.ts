import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useAppStateListener } from '@/hooks/useAppStateListener';
import { invalidateStoredQueries, useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import type { Entitlement } from '@/types/subscription';

import { cacheEntitlementRead } from '../entitlementCache';

/** Returns a function that awaits a read from the store, caches it and refreshes the screens. */
export function useEntitlementCache(): (storeRead: Promise<Entitlement>) => Promise<Entitlement> {
  const { clock } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useCallback(
    async (storeRead) => {
      const entitlement = await cacheEntitlementRead(database, clock, storeRead);
      invalidateStoredQueries(queryClient);
      return entitlement;
    },
    [clock, database, queryClient],
  );
}

/** Reads the entitlement on launch, on foreground, on a store event, and when the cache becomes stale. */
export function useEntitlementSync(isCacheStale: boolean): void {
  const { billing } = useServices();
  const cacheRead = useEntitlementCache();
  const refreshEntitlement = useCallback(() => {
    // After a failed read, the cached entitlement stays in effect until it expires.
    cacheRead(billing.getEntitlement()).catch(() => undefined);
  }, [billing, cacheRead]);

  useEffect(() => {
    refreshEntitlement();
    return billing.addEntitlementListener(refreshEntitlement);
  }, [billing, refreshEntitlement]);

  useEffect(() => {
    if (isCacheStale) refreshEntitlement();
  }, [isCacheStale, refreshEntitlement]);

  useAppStateListener((state) => {
    if (state === 'active') refreshEntitlement();
  });
}
