import type { DebriefContent } from '@forthright/core';

import { findAttemptDetail } from '@/features/history/attemptQueries';
import { markAttemptDebriefed } from '@/services/database/attemptRepository';
import { insertDebrief } from '@/services/database/debriefRepository';
import type { SqlConnection } from '@/services/database/SqlConnection';
import { updateChoiceTag } from '@/services/database/turnRepository';

/**
 * Stores the debrief of an ended attempt, and copies its tags to the user turns that have none.
 * Drops a debrief that arrives after the attempt was deleted or debriefed.
 */
export async function storeDebrief(
  connection: SqlConnection,
  attemptId: string,
  content: DebriefContent,
): Promise<void> {
  const detail = await findAttemptDetail(connection, attemptId);
  if (detail?.attempt.status !== 'ended') return;

  for (const { turnIndex, choiceTag } of content.turnReviews ?? []) {
    const turn = detail.turns[turnIndex];
    if (turn?.speaker === 'user' && turn.choiceTag === null) {
      await updateChoiceTag(connection, attemptId, turnIndex, choiceTag);
    }
  }
  await insertDebrief(connection, { ...content, attemptId }, detail.scenario.id);
  await markAttemptDebriefed(connection, attemptId);
}
