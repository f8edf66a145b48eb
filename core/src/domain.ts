/** In conversation order. */
export const PHASES = ['opening', 'facts', 'listening', 'agreement'] as const;
export type Phase = (typeof PHASES)[number];

export const CHOICE_TAGS = ['clear', 'soft', 'vague', 'blaming'] as const;
export type ChoiceTag = (typeof CHOICE_TAGS)[number];

export const SPEAKERS = ['user', 'counterpart'] as const;
export type Speaker = (typeof SPEAKERS)[number];

export const OUTCOMES = ['agreed', 'partial', 'conceded', 'unresolved', 'escalated'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const KEY_TURN_DIRECTIONS = ['won', 'lost'] as const;
export type KeyTurnDirection = (typeof KEY_TURN_DIRECTIONS)[number];

export const DIFFICULTIES = [1, 2, 3] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** The ways in which a counterpart resists. Scripts and the relay share this list. */
export const TACTICS = [
  'minimizing',
  'selfCriticism',
  'tears',
  'friendship',
  'guilt',
  'exceptionRequest',
  'deflection',
  'comparison',
  'falseAgreement',
  'seniority',
  'denial',
  'silence',
  'sourceChallenge',
  'counterAttack',
  'threatToQuit',
  'flattery',
  'pastPromise',
  'urgency',
  'rank',
  'nameDropping',
  'escalation',
  'outsideOffer',
  'bargaining',
] as const;
export type Tactic = (typeof TACTICS)[number];

export function mapPhases<Value>(getValue: (phase: Phase) => Value): Record<Phase, Value> {
  return {
    opening: getValue('opening'),
    facts: getValue('facts'),
    listening: getValue('listening'),
    agreement: getValue('agreement'),
  };
}
