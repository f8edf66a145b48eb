import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { countQuotaAttempts } from '@/services/database/attemptRepository';
import type { SqlConnection } from '@/services/database/SqlConnection';

export const FREE_RUNS_PER_WEEK = 5;

/** Returns the half-open local interval from Monday 00:00 to the next Monday 00:00 that contains `now`. */
export function getQuotaWeek(now: Date): { start: Date; end: Date } {
  const start = startOfISOWeek(now);
  return { start, end: addWeeks(start, 1) };
}

export async function getRemainingRunCount(connection: SqlConnection, now: Date): Promise<number> {
  const { start, end } = getQuotaWeek(now);
  return Math.max(0, FREE_RUNS_PER_WEEK - (await countQuotaAttempts(connection, start, end)));
}
