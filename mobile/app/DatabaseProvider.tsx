import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { DatabaseContext } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import { openDatabase } from '@/services/database/openDatabase';

/** Renders nothing until the database is open, and throws when it cannot be opened. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { openSqlConnection } = useServices();
  const { data: database } = useQuery({
    queryKey: ['database'],
    queryFn: async () => openDatabase(await openSqlConnection()),
    staleTime: 'static',
  });
  return database ? <DatabaseContext value={database}>{children}</DatabaseContext> : null;
}
