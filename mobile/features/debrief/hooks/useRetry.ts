import { planRetryAttempt } from '@/features/conversation/attemptCreation';
import { useRunLauncher } from '@/features/conversation/hooks/useRunLauncher';
import { isProRequired } from '@/features/subscription/access';
import { useAccess } from '@/features/subscription/hooks/useAccess';
import type { DebriefedAttemptDetail } from '@/types/attempt';

export interface Retry {
  /** Index 0 retries from the start. */
  retryFromTurn(turnIndex: number): void;
  /** Says what a retry costs a free user. Undefined for Pro. */
  costText: string | undefined;
}

export function useRetry(parent: DebriefedAttemptDetail): Retry {
  const { isPro, remainingRunCount } = useAccess();
  const { startRun } = useRunLauncher();
  const freeCostText = isProRequired(parent.scenario, parent.attempt.mode)
    ? 'Retrying this one needs Pro.'
    : `A retry uses a free run. ${remainingRunCount} left this week.`;
  return {
    retryFromTurn: (turnIndex) => startRun(planRetryAttempt(parent, turnIndex)),
    costText: isPro ? undefined : freeCostText,
  };
}
