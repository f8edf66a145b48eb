import { isSameLine } from '@forthright/core';

import { getNewUserTurns } from '@/features/conversation/turnRules';
import type { AttemptDetail, Turn } from '@/types/attempt';

export interface TurnPair {
  userTurn: Turn;
  /** Undefined when the attempt ended before the counterpart answered. */
  reaction: Turn | undefined;
}

export interface RetryComparison {
  before: TurnPair;
  after: TurnPair;
}

/** Compares the first new user turn that differs from the parent's or, when none differs, the first new one. */
export function findRetryComparison(parentTurns: readonly Turn[], retry: AttemptDetail): RetryComparison | undefined {
  const comparisons = getNewUserTurns(retry).flatMap((turn) => {
    const parentTurn = parentTurns[turn.index];
    if (!parentTurn) return [];
    return {
      before: { userTurn: parentTurn, reaction: parentTurns[turn.index + 1] },
      after: { userTurn: turn, reaction: retry.turns[turn.index + 1] },
    };
  });
  const firstChange = comparisons.find(({ before, after }) => !isSameLine(before.userTurn.text, after.userTurn.text));
  return firstChange ?? comparisons[0];
}
