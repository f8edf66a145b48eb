import { computeMean, PHASES, TACTICS, type Phase, type Scores, type Tactic } from '@forthright/core';

import { isPhaseReached } from '@/features/debrief/debriefSummary';
import type { Turn } from '@/types/attempt';

/** A claim needs this many attempts, and this many observations of its phase or tactic. */
const MIN_SAMPLE_COUNT = 3;
const MIN_TREND_ATTEMPT_COUNT = 4;
const MIN_TREND_CHANGE_POINTS = 5;
const MIN_SOFT_ANSWER_COUNT = 2;

export interface ScoredAttempt {
  scores: Scores;
  turns: Turn[];
  branchFromTurnIndex: number | null;
}

export interface PhaseMean {
  phase: Phase;
  meanScore: number;
}

export interface PeoplePleasingTrend {
  direction: 'falling' | 'rising' | 'steady';
  olderMean: number;
  newerMean: number;
  /** Oldest first. */
  values: number[];
}

export interface TacticStatistics {
  tactic: Tactic;
  answerCount: number;
  softAnswerCount: number;
}

/** A field is null when the data is insufficient for the claim. */
export interface ProgressSummary {
  attemptCount: number;
  weakestPhase: PhaseMean | null;
  peoplePleasingTrend: PeoplePleasingTrend | null;
  softeningTactic: TacticStatistics | null;
}

function computeRoundedMean(values: readonly number[]): number {
  return Math.round(computeMean(values));
}

/** Ignores the default score of a phase that an attempt did not reach. A tie gives no claim. */
function findWeakestPhase(attempts: readonly ScoredAttempt[]): PhaseMean | null {
  const phaseMeans = PHASES.flatMap((phase) => {
    const phaseScores = attempts
      .filter(({ turns }) => isPhaseReached(turns, phase))
      .map(({ scores }) => scores.phaseScores[phase]);
    return phaseScores.length < MIN_SAMPLE_COUNT ? [] : { phase, meanScore: computeRoundedMean(phaseScores) };
  });
  const [lowest, secondLowest] = phaseMeans.sort((first, second) => first.meanScore - second.meanScore);
  return lowest && secondLowest && lowest.meanScore < secondLowest.meanScore ? lowest : null;
}

function getTrendDirection(change: number): PeoplePleasingTrend['direction'] {
  if (Math.abs(change) < MIN_TREND_CHANGE_POINTS) return 'steady';
  return change < 0 ? 'falling' : 'rising';
}

/** Compares the older half of the attempts with the newer half. */
function computePeoplePleasingTrend(attempts: readonly ScoredAttempt[]): PeoplePleasingTrend | null {
  if (attempts.length < MIN_TREND_ATTEMPT_COUNT) return null;
  const values = attempts.map(({ scores }) => scores.peoplePleasing);
  const halfCount = Math.floor(values.length / 2);
  const olderMean = computeRoundedMean(values.slice(0, halfCount));
  const newerMean = computeRoundedMean(values.slice(-halfCount));
  return { direction: getTrendDirection(newerMean - olderMean), olderMean, newerMean, values };
}

/** Returns the tactic with the highest share of soft answers. A turn that a retry copied is not counted again. */
function findSofteningTactic(attempts: readonly ScoredAttempt[]): TacticStatistics | null {
  const answers = attempts.flatMap(({ turns, branchFromTurnIndex }) =>
    turns
      .slice(branchFromTurnIndex ?? 0)
      .filter((turn) => turn.choiceTag !== null)
      .map((turn) => ({ tactic: turns[turn.index - 1]?.tactic, isSoft: turn.choiceTag === 'soft' })),
  );
  const candidates = TACTICS.map((tactic) => {
    const tacticAnswers = answers.filter((answer) => answer.tactic === tactic);
    const softAnswerCount = tacticAnswers.filter((answer) => answer.isSoft).length;
    return { tactic, answerCount: tacticAnswers.length, softAnswerCount };
  }).filter(
    ({ answerCount, softAnswerCount }) => answerCount >= MIN_SAMPLE_COUNT && softAnswerCount >= MIN_SOFT_ANSWER_COUNT,
  );

  const getSoftShare = ({ softAnswerCount, answerCount }: TacticStatistics): number => softAnswerCount / answerCount;
  candidates.sort(
    (first, second) => getSoftShare(second) - getSoftShare(first) || second.answerCount - first.answerCount,
  );
  return candidates[0] ?? null;
}

/** `attempts` is ordered oldest first. */
export function computeProgressSummary(attempts: readonly ScoredAttempt[]): ProgressSummary {
  return {
    attemptCount: attempts.length,
    weakestPhase: findWeakestPhase(attempts),
    peoplePleasingTrend: computePeoplePleasingTrend(attempts),
    softeningTactic: attempts.length < MIN_SAMPLE_COUNT ? null : findSofteningTactic(attempts),
  };
}
