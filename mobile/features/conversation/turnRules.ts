import {
  countCodePoints,
  MAX_TURN_COUNT,
  MAX_USER_TURN_CODE_POINTS,
  type ChoiceTag,
  type Phase,
} from '@forthright/core';

import type { AttemptDetail, Turn, TurnContent } from '@/types/attempt';

export function getCurrentPhase(turns: readonly TurnContent[]): Phase {
  return turns.at(-1)?.phase ?? 'opening';
}

/** A user turn belongs to the phase of the counterpart turn that it answers. */
export function createUserTurn(
  previousTurns: readonly TurnContent[],
  text: string,
  choiceTag: ChoiceTag | null,
): TurnContent {
  return {
    speaker: 'user',
    text: text.trim(),
    phase: getCurrentPhase(previousTurns),
    choiceTag,
    scriptNodeId: null,
    tactic: null,
    isEnd: false,
  };
}

/** Returns the interface text that says why `text` cannot be sent, or null when it can. */
export function validateUserText(text: string): string | null {
  const codePointCount = countCodePoints(text.trim());
  if (codePointCount === 0) return 'Type what you would say first.';
  if (codePointCount > MAX_USER_TURN_CODE_POINTS) {
    return `Too long to send: ${codePointCount} of ${MAX_USER_TURN_CODE_POINTS} characters.`;
  }
  return null;
}

/** Turns that a retry copied from its parent are not new. */
export function getNewUserTurns({ attempt, turns }: AttemptDetail): Turn[] {
  return turns.slice(attempt.branchFromTurnIndex ?? 0).filter((turn) => turn.speaker === 'user');
}

export function hasNewUserTurn(detail: AttemptDetail): boolean {
  return getNewUserTurns(detail).length > 0;
}

/** Only the latest new user turn of an attempt in progress can change its tag. */
export function canRetagTurn(detail: AttemptDetail, turnIndex: number): boolean {
  return detail.attempt.status === 'inProgress' && getNewUserTurns(detail).at(-1)?.index === turnIndex;
}

export function isTurnCapReached(turns: readonly TurnContent[]): boolean {
  return turns.length >= MAX_TURN_COUNT;
}

export function isConversationOver(turns: readonly TurnContent[]): boolean {
  return isTurnCapReached(turns) || turns.at(-1)?.isEnd === true;
}

export function isAwaitingReply(turns: readonly TurnContent[]): boolean {
  return turns.at(-1)?.speaker === 'user' && !isTurnCapReached(turns);
}

export function canUserSpeak(turns: readonly TurnContent[]): boolean {
  return !isConversationOver(turns) && !isAwaitingReply(turns);
}

export function getRemainingUserTurnCount(turns: readonly TurnContent[]): number {
  const nextUserTurnIndex = isAwaitingReply(turns) ? turns.length + 1 : turns.length;
  return Math.ceil((MAX_TURN_COUNT - nextUserTurnIndex) / 2);
}
