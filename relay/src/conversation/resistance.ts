import type { ChoiceTag, Difficulty, LiveRequest, Outcome, Phase } from '@forthright/core';

/** The fields of a request from which the counterpart's state is derived. */
export type Conversation = Pick<LiveRequest, 'difficulty' | 'transcript'>;

/** What the counterpart is permitted to do if the last user turn has the tag `choiceTag`. */
export interface Reaction {
  choiceTag: ChoiceTag;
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

export interface CounterpartState {
  difficulty: Difficulty;
  /** The number of pushbacks that the user has yet to answer clearly. */
  resistanceLevel: number;
  userTurnCount: number;
  /** Clear turns from the listening phase on, since the last blaming turn. */
  listeningTurnCount: number;
  /** Turns in the agreement phase that were not clear. */
  failedAgreementTurnCount: number;
}

function applyUserTurn(state: CounterpartState, phase: Phase, choiceTag: ChoiceTag): CounterpartState {
  const maxLevel = INITIAL_LEVEL_BY_DIFFICULTY[state.difficulty] + MAX_LEVEL_INCREASE;
  const changedLevel = state.resistanceLevel + LEVEL_CHANGE_BY_TAG[choiceTag];
  const isListening = choiceTag === 'clear' && (phase === 'listening' || phase === 'agreement');
  const isFailedAgreement = choiceTag !== 'clear' && phase === 'agreement';
  return {
    difficulty: state.difficulty,
    resistanceLevel: Math.min(maxLevel, Math.max(MIN_LEVEL_BY_PHASE[phase], changedLevel)),
    userTurnCount: state.userTurnCount + 1,
    listeningTurnCount: choiceTag === 'blaming' ? 0 : state.listeningTurnCount + Number(isListening),
    failedAgreementTurnCount: state.failedAgreementTurnCount + Number(isFailedAgreement),
  };
}

/** A user turn without a tag changes nothing. */
export function computeCounterpartState({
  difficulty = DEFAULT_DIFFICULTY,
  transcript,
}: Conversation): CounterpartState {
  let state: CounterpartState = {
    difficulty,
    resistanceLevel: INITIAL_LEVEL_BY_DIFFICULTY[difficulty],
    userTurnCount: 0,
    listeningTurnCount: 0,
    failedAgreementTurnCount: 0,
  };
  for (const { speaker, phase, choiceTag } of transcript) {
    if (speaker === 'user' && choiceTag) state = applyUserTurn(state, phase, choiceTag);
  }
  return state;
}

function hasConversationFailed(state: CounterpartState): boolean {
  return (
    state.userTurnCount >= FAILURE_MINIMUMS.userTurnCount &&
    state.failedAgreementTurnCount >= FAILURE_MINIMUMS.failedAgreementTurnCount &&
    state.resistanceLevel >= FAILURE_MINIMUMS.resistanceLevel
  );
}

/** Returns the reaction to one more user turn, which has `phase` and `choiceTag`. */
export function computeReaction(previousState: CounterpartState, phase: Phase, choiceTag: ChoiceTag): Reaction {
  const state = applyUserTurn(previousState, phase, choiceTag);
  const isClear = choiceTag === 'clear';
  const canEnd = isClear ? state.resistanceLevel === AGREEMENT_LEVEL : hasConversationFailed(state);
  return {
    choiceTag,
    resistanceLevel: state.resistanceLevel,
    canRevealConcern: isClear && state.listeningTurnCount >= LISTENING_TURN_COUNT_BY_DIFFICULTY[state.difficulty],
    permittedOutcome: canEnd ? OUTCOME_BY_TAG[choiceTag] : null,
  };
}
