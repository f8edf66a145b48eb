import type { ChoiceTag, Difficulty, LiveRequest, Outcome, Phase, TranscriptTurn } from '@forthright/core';

/** The fields of a request from which the counterpart's state is derived. */
export type Conversation = Pick<LiveRequest, 'difficulty' | 'transcript'>;

/** What the counterpart is permitted to do in reply to the last user turn. */
export interface Reaction {
  resistanceLevel: number;
  canRevealConcern: boolean;
  /** The outcome with which the reply can close the conversation, or null when the conversation must continue. */
  permittedOutcome: ClosingOutcome | null;
}

export type ClosingOutcome = Exclude<Outcome, 'partial'>;

export const AGREEMENT_LEVEL = 0;

const DEFAULT_DIFFICULTY: Difficulty = 2;
const INITIAL_LEVEL_BY_DIFFICULTY: Record<Difficulty, number> = { 1: 6, 2: 8, 3: 10 };
const LEVEL_CHANGE_BY_TAG: Record<ChoiceTag, number> = { clear: -1, soft: 1, vague: 1, blaming: 2 };
/** Keeps a bad start repairable within the turn cap. */
const MAX_LEVEL_INCREASE = 2;
/** Reserves one pushback for each later phase, so that repeating a clear line in one phase cannot win agreement. */
const MIN_LEVEL_BY_PHASE: Record<Phase, number> = { opening: 3, facts: 2, listening: 1, agreement: AGREEMENT_LEVEL };

const LISTENING_TURN_COUNT_BY_DIFFICULTY: Record<Difficulty, number> = { 1: 1, 2: 2, 3: 2 };

const OUTCOME_BY_TAG: Record<ChoiceTag, ClosingOutcome> = {
  clear: 'agreed',
  soft: 'conceded',
  vague: 'unresolved',
  blaming: 'escalated',
};
/** A conversation can close without agreement only when all three minimums are met. */
const FAILURE_MINIMUMS = { userTurnCount: 8, failedAgreementTurnCount: 2, resistanceLevel: 3 };

export function getUserTurns(transcript: readonly TranscriptTurn[]): TranscriptTurn[] {
  return transcript.filter((turn) => turn.speaker === 'user');
}

/** Returns the number of pushbacks that the user has yet to answer clearly. A turn without a tag changes nothing. */
export function computeResistanceLevel({ difficulty = DEFAULT_DIFFICULTY, transcript }: Conversation): number {
  const initialLevel = INITIAL_LEVEL_BY_DIFFICULTY[difficulty];
  const maxLevel = initialLevel + MAX_LEVEL_INCREASE;
  let level = initialLevel;
  for (const { choiceTag, phase } of getUserTurns(transcript)) {
    if (choiceTag === undefined) continue;
    level = Math.min(maxLevel, Math.max(MIN_LEVEL_BY_PHASE[phase], level + LEVEL_CHANGE_BY_TAG[choiceTag]));
  }
  return level;
}

/** Counts clear turns from the listening phase on. A blaming turn resets the count. */
function countListeningTurns(userTurns: readonly TranscriptTurn[]): number {
  let count = 0;
  for (const { choiceTag, phase } of userTurns) {
    if (choiceTag === 'blaming') count = 0;
    if (choiceTag === 'clear' && (phase === 'listening' || phase === 'agreement')) count += 1;
  }
  return count;
}

function hasConversationFailed(userTurns: readonly TranscriptTurn[], resistanceLevel: number): boolean {
  const failedAgreementTurns = userTurns.filter(
    ({ phase, choiceTag }) => phase === 'agreement' && choiceTag !== undefined && choiceTag !== 'clear',
  );
  return (
    userTurns.length >= FAILURE_MINIMUMS.userTurnCount &&
    failedAgreementTurns.length >= FAILURE_MINIMUMS.failedAgreementTurnCount &&
    resistanceLevel >= FAILURE_MINIMUMS.resistanceLevel
  );
}

/** Returns the counterpart's reaction for the case that the last user turn has the tag `choiceTag`. */
export function computeReaction(
  { difficulty = DEFAULT_DIFFICULTY, transcript }: Conversation,
  choiceTag: ChoiceTag,
): Reaction {
  const userTurns = getUserTurns(transcript).map((turn, index, turns) =>
    index === turns.length - 1 ? { ...turn, choiceTag } : turn,
  );
  const resistanceLevel = computeResistanceLevel({ difficulty, transcript: userTurns });
  const isClear = choiceTag === 'clear';
  const canEnd = isClear ? resistanceLevel === AGREEMENT_LEVEL : hasConversationFailed(userTurns, resistanceLevel);
  return {
    resistanceLevel,
    canRevealConcern: isClear && countListeningTurns(userTurns) >= LISTENING_TURN_COUNT_BY_DIFFICULTY[difficulty],
    permittedOutcome: canEnd ? OUTCOME_BY_TAG[choiceTag] : null,
  };
}
