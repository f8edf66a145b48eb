import { MODE_LABELS } from '@/features/conversation/conversationLabels';
import type { Attempt, AttemptStatus } from '@/types/attempt';

export function describeAttemptKind({
  mode,
  branchFromTurnIndex,
}: Pick<Attempt, 'mode' | 'branchFromTurnIndex'>): string {
  return `${MODE_LABELS[mode]} ${branchFromTurnIndex === null ? 'run' : 'retry'}`;
}

/** Stands in place of the score of an attempt that has no debrief. */
export function getUnscoredLabel(status: AttemptStatus): string {
  return status === 'inProgress' ? 'Saved' : 'No debrief';
}
