import { useStoredQuery } from '@/hooks/useDatabase';
import type { AttemptDetail } from '@/types/attempt';

import { findAttemptDetail } from '../attemptQueries';

/** Returns undefined while loading, and null for a deleted attempt. */
export function useAttemptDetail(attemptId: string): AttemptDetail | null | undefined {
  return useStoredQuery(['attempt', attemptId], (connection) => findAttemptDetail(connection, attemptId));
}
