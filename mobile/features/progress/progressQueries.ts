import { listAttemptSummaries } from '@/services/database/attemptSummaryRepository';
import { listDebriefs } from '@/services/database/debriefRepository';
import type { SqlConnection } from '@/services/database/SqlConnection';
import { listTurns } from '@/services/database/turnRepository';

import { computeProgressSummary, type ProgressSummary } from './progressSummary';

const SUMMARY_ATTEMPT_COUNT = 20;

export async function getProgressSummary(connection: SqlConnection): Promise<ProgressSummary> {
  const summaries = await listAttemptSummaries(connection, { status: 'debriefed' }, SUMMARY_ATTEMPT_COUNT);
  const oldestFirstIds = summaries.map((summary) => summary.id).reverse();
  const debriefs = await listDebriefs(connection, oldestFirstIds);
  const turns = await listTurns(connection, oldestFirstIds);
  return computeProgressSummary(
    debriefs.map((debrief) => ({
      scores: debrief,
      turns: turns.filter((turn) => turn.attemptId === debrief.attemptId),
      branchFromTurnIndex: summaries.find((summary) => summary.id === debrief.attemptId)?.branchFromTurnIndex ?? null,
    })),
  );
}
