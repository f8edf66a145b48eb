import { PHASES, type Phase, type TranscriptTurn } from '@forthright/core';

import { getUserTurns } from './resistance';

/** Agreement requires the last phase, so a model that never advances the phase must not block it. */
const MAX_USER_TURNS_PER_PHASE = 4;

export interface PhaseProgress {
  currentPhase: Phase;
  /** Equals currentPhase in the last phase. */
  nextPhase: Phase;
  userTurnCount: number;
}

export function getPhaseProgress(transcript: readonly TranscriptTurn[]): PhaseProgress {
  const currentPhase = transcript.at(-1)?.phase ?? 'opening';
  return {
    currentPhase,
    nextPhase: PHASES[PHASES.indexOf(currentPhase) + 1] ?? currentPhase,
    userTurnCount: getUserTurns(transcript).filter((turn) => turn.phase === currentPhase).length,
  };
}

/** Returns the phase of the reply. It never goes backward and never skips a phase. */
export function resolvePhase(transcript: readonly TranscriptTurn[], proposedPhase: Phase): Phase {
  const { currentPhase, nextPhase, userTurnCount } = getPhaseProgress(transcript);
  const isAdvanceProposed = PHASES.indexOf(proposedPhase) > PHASES.indexOf(currentPhase);
  return isAdvanceProposed || userTurnCount >= MAX_USER_TURNS_PER_PHASE ? nextPhase : currentPhase;
}
