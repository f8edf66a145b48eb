import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { createContext, useCallback } from 'react';

import type { Database, SqlOperation } from '@/services/database/Database';

import { useRequiredContext } from './useRequiredContext';

/** The first key element of every query that is read again after a write. */
export const STORED_QUERY_PREFIX = 'stored';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}

export function invalidateStoredQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [STORED_QUERY_PREFIX] });
}

/**
 * Returns undefined while loading, and throws a failed read to the nearest error boundary. The query of
 * a covered screen is refreshed when the screen regains focus, so that it does not delay the visible one.
 */
export function useStoredQuery<Result>(key: QueryKey, operation: SqlOperation<Result>): Result | undefined {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [STORED_QUERY_PREFIX, ...key],
    queryFn: () => database.read(operation),
    enabled: isFocused,
  }).data;
}

/** Returns a function that runs a transaction, then refreshes every stored query. */
export function useStoredWrite(): Database['write'] {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useCallback(
    async (operation) => {
      const result = await database.write(operation);
      invalidateStoredQueries(queryClient);
      return result;
    },
    [database, queryClient],
  );
}
