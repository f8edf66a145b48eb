import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';

import { purgeExpiredAttempts } from '@/features/history/deletion';
import { SettingsContext } from '@/features/settings/hooks/useSettings';
import { getAccess } from '@/features/subscription/access';
import { AccessContext } from '@/features/subscription/hooks/useAccess';
import { useEntitlementSync } from '@/features/subscription/hooks/useEntitlementSync';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { STORED_QUERY_PREFIX, useDatabase, useStoredWrite } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import { getSettings } from '@/services/database/settingsRepository';

import { ColorSchemeProvider } from './ColorSchemeProvider';

/** The quota week and the entitlement cache can expire while the app is open. */
const ACCESS_REFRESH_INTERVAL_MS = 60_000;

/** Loads the settings and the access state that every screen reads, and keeps them current. */
export function StoredStateProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { clock } = useServices();
  const database = useDatabase();
  const write = useStoredWrite();
  const { data: settings } = useQuery({
    queryKey: [STORED_QUERY_PREFIX, 'settings'],
    queryFn: () => database.read(getSettings),
  });
  const { data: access } = useQuery({
    queryKey: [STORED_QUERY_PREFIX, 'access'],
    queryFn: () => database.read((connection) => getAccess(connection, clock.getNow())),
    refetchInterval: ACCESS_REFRESH_INTERVAL_MS,
  });
  useEntitlementSync(access?.isEntitlementStale ?? false);

  // The write also refreshes every stored query, the quota included.
  const purgeAndRefreshQueries = useCallback(() => {
    write((connection) => purgeExpiredAttempts(connection, clock.getNow())).catch(console.error);
  }, [clock, write]);
  useEffect(purgeAndRefreshQueries, [purgeAndRefreshQueries]);
  useAppStateListener((state) => {
    if (state === 'active') purgeAndRefreshQueries();
    if (state === 'background') database.runDeferredVacuum().catch(console.error);
  });

  if (!settings || !access) return null;
  return (
    <SettingsContext value={settings}>
      <AccessContext value={access}>
        <ColorSchemeProvider appearance={settings.appearance}>{children}</ColorSchemeProvider>
      </AccessContext>
    </SettingsContext>
  );
}
