import type { Phase, Tactic } from '@forthright/core';

import type { AttemptMode } from '@/types/attempt';

export const OFFLINE_MESSAGE = 'Live practice needs a connection';

export const MODE_LABELS: Record<AttemptMode, string> = { live: 'Live', scripted: 'Scripted' };

export const PHASE_LABELS: Record<Phase, string> = {
  opening: 'Opening',
  facts: 'Facts',
  listening: 'Listening',
  agreement: 'Agreement',
};

/** Each label completes the sentence "Someone used ...". */
export const TACTIC_LABELS: Record<Tactic, string> = {
  minimizing: '“it’s no big deal”',
  selfCriticism: 'self-criticism',
  tears: 'tears',
  friendship: 'your friendship',
  guilt: 'guilt',
  exceptionRequest: '“just this once”',
  deflection: 'deflection',
  comparison: 'a comparison',
  falseAgreement: 'an empty yes',
  seniority: 'seniority',
  denial: 'denial',
  silence: 'silence',
  sourceChallenge: '“who complained?”',
  counterAttack: 'a counterattack',
  threatToQuit: 'a threat to quit',
  flattery: 'flattery',
  pastPromise: 'an old promise',
  urgency: 'urgency',
  rank: 'their rank',
  nameDropping: 'name-dropping',
  escalation: 'a threat to go over your head',
  outsideOffer: 'an outside offer',
  bargaining: 'bargaining',
};
