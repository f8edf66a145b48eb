import { CHOICE_TAGS, type ChoiceTag } from '@forthright/core';

import { getAllowedPhases, type AllowedPhases } from './phases';
import { computeCounterpartState, computeReaction, type Conversation, type Reaction } from './resistance';

/** The strategy for the reply to the last user turn. It is decided before the model is called, and holds no text. */
export interface TurnPlan {
  /** The level before the last user turn. */
  resistanceLevel: number;
  allowedPhases: AllowedPhases;
  /** The tag that the last user turn has in the request, which wins over the model's. */
  storedTag: ChoiceTag | undefined;
  /** One reaction for each tag that the last user turn can receive. */
  reactions: Reaction[];
}

export function planTurn({ difficulty, transcript }: Conversation): TurnPlan {
  const lastTurn = transcript.at(-1);
  if (lastTurn?.speaker !== 'user') throw new Error('transcript does not end with a user turn');

  const state = computeCounterpartState({ difficulty, transcript: transcript.slice(0, -1) });
  const possibleTags = lastTurn.choiceTag ? [lastTurn.choiceTag] : CHOICE_TAGS;
  return {
    resistanceLevel: state.resistanceLevel,
    allowedPhases: getAllowedPhases(transcript),
    storedTag: lastTurn.choiceTag,
    reactions: possibleTags.map((choiceTag) => computeReaction(state, lastTurn.phase, choiceTag)),
  };
}

export function getPermittedOutcome(plan: TurnPlan, choiceTag: ChoiceTag): Reaction['permittedOutcome'] {
  return plan.reactions.find((reaction) => reaction.choiceTag === choiceTag)?.permittedOutcome ?? null;
}
