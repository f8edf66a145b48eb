import { PHASES, type Phase, type TranscriptTurn } from '@forthright/core';

/** Agreement requires the last phase, so a model that never advances the phase must not block it. */
const MAX_USER_TURNS_PER_PHASE = 4;

export interface PhaseProgress {
  currentPhase: Phase;
  /** Equals currentPhase in the last phase. */
  nextPhase: Phase;
  userTurnCount: number;
}

/** In conversation order. */
export type AllowedPhases = [Phase] | [Phase, Phase];

export function getPhaseProgress(transcript: readonly TranscriptTurn[]): PhaseProgress {
  const currentPhase = transcript.at(-1)?.phase ?? 'opening';
  return {
    currentPhase,
    nextPhase: PHASES[PHASES.indexOf(currentPhase) + 1] ?? currentPhase,
    userTurnCount: transcript.filter((turn) => turn.speaker === 'user' && turn.phase === currentPhase).length,
  };
}

/** Returns the phases that the reply can have. A conversation never goes backward and never skips a phase. */
export function getAllowedPhases(transcript: readonly TranscriptTurn[]): AllowedPhases {
  const { currentPhase, nextPhase, userTurnCount } = getPhaseProgress(transcript);
  const hasChoice = currentPhase !== nextPhase && userTurnCount < MAX_USER_TURNS_PER_PHASE;
  return hasChoice ? [currentPhase, nextPhase] : [nextPhase];
}

/** Returns the allowed phase that is nearest to `proposedPhase`. */
export function resolvePhase([firstPhase, lastPhase = firstPhase]: AllowedPhases, proposedPhase: Phase): Phase {
  return PHASES.indexOf(proposedPhase) > PHASES.indexOf(firstPhase) ? lastPhase : firstPhase;
}
