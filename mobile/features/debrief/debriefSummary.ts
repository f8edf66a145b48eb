import { findLowestSwingTurnIndex, PHASES, type Outcome, type Phase } from '@forthright/core';

import type { Debrief, Turn } from '@/types/attempt';

const OUTCOME_SENTENCES: Record<Outcome, string> = {
  agreed: 'You reached an agreement.',
  partial: 'You got part of the way.',
  conceded: 'You gave in.',
  unresolved: 'Nothing was settled.',
  escalated: 'It turned into a fight.',
};

export function isPhaseReached(turns: readonly Turn[], phase: Phase): boolean {
  return turns.some((turn) => turn.speaker === 'user' && turn.phase === phase);
}

export function hasEndedEarly(turns: readonly Turn[]): boolean {
  return PHASES.some((phase) => !isPhaseReached(turns, phase));
}

export function getOutcomeSentence(debrief: Debrief, turns: readonly Turn[]): string {
  if (debrief.outcome) return OUTCOME_SENTENCES[debrief.outcome];
  const lastPhase = turns.findLast((turn) => turn.speaker === 'user')?.phase ?? 'opening';
  return `You stopped in the ${lastPhase} phase.`;
}

export function countBlamingTurns(turns: readonly Turn[]): number {
  return turns.filter((turn) => turn.choiceTag === 'blaming').length;
}

/**
 * One clear line outranks any soft or vague line, so an attempt that went badly can have a "won" key turn.
 * In that case this returns the turn with the lowest swing, if any turn lost points.
 */
export function findCostliestTurn(debrief: Debrief, turns: readonly Turn[]): Turn | undefined {
  if (debrief.keyTurnDirection === 'lost') return undefined;
  const taggedTurns = turns.flatMap(({ index, phase, choiceTag }) => (choiceTag ? [{ index, phase, choiceTag }] : []));
  const turnIndex = findLowestSwingTurnIndex(taggedTurns);
  return turns.find((turn) => turn.index === turnIndex);
}
