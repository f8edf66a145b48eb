import type { ChoiceTag } from '@forthright/core';

import { AGREEMENT_LEVEL, type ClosingOutcome, type Reaction } from '../conversation/resistance';

const MAX_BARGAINING_LEVEL = 2;
const MAX_DEFENSIVE_LEVEL = 5;

const INSTRUCTION_BY_TAG: Record<Exclude<ChoiceTag, 'clear'>, string> = {
  soft: 'Repeat their softening words as proof that it is minor or settled, take the exit, and ask for more.',
  vague: 'Redefine the issue in your favor, ask who said so, or give an empty yes that commits you to nothing.',
  blaming: 'Seize on the unfair word. Defend yourself, counter-attack or shut down, and take back a concession.',
};

const INSTRUCTION_BY_OUTCOME: Record<ClosingOutcome, string> = {
  agreed: 'End the conversation if you accept.',
  conceded: 'You may end the conversation, pleased that nothing has to change.',
  unresolved: 'You may end the conversation with nothing decided.',
  escalated: 'You may end the conversation by walking out.',
};

function describeClearReaction(resistanceLevel: number): string {
  if (resistanceLevel > MAX_DEFENSIVE_LEVEL) {
    return 'Answer the point, but dispute that it is fair or that it matters, with a new objection. Concede nothing.';
  }
  if (resistanceLevel > MAX_BARGAINING_LEVEL) {
    return 'Admit only what you cannot deny, then give a new reason why you should not have to change. Do not agree.';
  }
  if (resistanceLevel > AGREEMENT_LEVEL) {
    return 'Grant that they have a point, then test them: ask for an exception, a delay or a smaller change. Do not agree yet.';
  }
  return 'If they have proposed who does what by when, accept it soberly in your own words. If not, ask what happens now.';
}

export function describeReaction({ choiceTag, resistanceLevel, canRevealConcern, permittedOutcome }: Reaction): string {
  const behavior = choiceTag === 'clear' ? describeClearReaction(resistanceLevel) : INSTRUCTION_BY_TAG[choiceTag];
  const disclosure = canRevealConcern
    ? 'If they asked about your side or reflected it, admit your private concern, unless you already have.'
    : 'Reveal nothing private.';
  const ending = permittedOutcome ? INSTRUCTION_BY_OUTCOME[permittedOutcome] : 'Do not end or leave.';
  return `${behavior} ${disclosure} ${ending}`;
}
