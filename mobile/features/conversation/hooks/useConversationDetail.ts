import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

import { findAttemptDetail, getAttemptDetail } from '@/features/history/attemptQueries';
import { invalidateStoredQueries, useDatabase } from '@/hooks/useDatabase';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { SqlOperation } from '@/services/database/Database';
import type { AttemptDetail } from '@/types/attempt';

/** The key lacks STORED_QUERY_PREFIX: a turn updates this query alone, and leaving the screen refreshes the others. */
function getQueryKey(attemptId: string): QueryKey {
  return ['conversation', attemptId];
}

export function useConversationDetail(attemptId: string): AttemptDetail | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: getQueryKey(attemptId),
    queryFn: () => database.read((connection) => getAttemptDetail(connection, attemptId)),
  }).data;
}

/** Returns a function that runs a transaction, and resolves with the updated attempt, or null for a discarded one. */
export function useConversationWrite(
  attemptId: string,
): (operation: SqlOperation<void>) => Promise<AttemptDetail | null> {
  const navigation = useStackNavigation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  return async (operation) => {
    const detail = await database.write(async (connection) => {
      await operation(connection);
      return findAttemptDetail(connection, attemptId);
    });
    if (detail) queryClient.setQueryData(getQueryKey(attemptId), detail);
    // A live reply can arrive after the user has left for a screen that displays the transcript.
    if (!navigation.isFocused()) invalidateStoredQueries(queryClient);
    return detail;
  };
}
