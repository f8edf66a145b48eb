import { isSameLine } from '@forthright/core';

import type { Debrief, Turn } from '@/types/attempt';

export interface ReviewedTurn {
  turn: Turn;
  /** The counterpart turn that `turn` answered. Undefined where the user opened. */
  answeredTurn: Turn | undefined;
  explanation: string | undefined;
  suggestedLine: string | undefined;
}

/** Joins each user turn with what the debrief says about it. */
export function getReviewedTurns(debrief: Debrief, turns: readonly Turn[]): ReviewedTurn[] {
  return turns
    .filter((turn) => turn.speaker === 'user')
    .map((turn) => {
      const isKeyTurn = turn.index === debrief.keyTurnIndex;
      const review = isKeyTurn ? debrief : debrief.turnReviews?.find(({ turnIndex }) => turnIndex === turn.index);
      const suggestedLine = review?.suggestedLine;
      return {
        turn,
        answeredTurn: turns[turn.index - 1],
        explanation: review?.explanation,
        suggestedLine: suggestedLine !== undefined && isSameLine(suggestedLine, turn.text) ? undefined : suggestedLine,
      };
    });
}
