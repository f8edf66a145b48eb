import { PHASES, type Phase, type Scores } from '@forthright/core';

import { PHASE_LABELS } from '@/features/conversation/conversationLabels';

interface Metric {
  label: string;
  phase?: Phase;
  isLowerBetter?: boolean;
  getScore(scores: Scores): number;
}

export interface ScoreDelta extends Pick<Metric, 'label' | 'phase'> {
  parentScore: number;
  score: number;
  verdict: 'better' | 'worse' | 'same';
}

const METRICS: readonly Metric[] = [
  { label: 'Overall', getScore: (scores) => scores.overall },
  ...PHASES.map((phase): Metric => ({
    label: PHASE_LABELS[phase],
    phase,
    getScore: (scores) => scores.phaseScores[phase],
  })),
  { label: 'People-pleasing', isLowerBetter: true, getScore: (scores) => scores.peoplePleasing },
  { label: 'Clarity', getScore: (scores) => scores.clarity },
];

function getVerdict(improvement: number): ScoreDelta['verdict'] {
  if (improvement === 0) return 'same';
  return improvement > 0 ? 'better' : 'worse';
}

export function computeScoreDeltas(parentScores: Scores, scores: Scores): ScoreDelta[] {
  return METRICS.map(({ label, phase, isLowerBetter, getScore }) => {
    const parentScore = getScore(parentScores);
    const score = getScore(scores);
    const improvement = isLowerBetter ? parentScore - score : score - parentScore;
    return { label, phase, parentScore, score, verdict: getVerdict(improvement) };
  });
}

export function formatScoreDelta({ parentScore, score, verdict }: ScoreDelta): string {
  if (verdict === 'same') return 'No change';
  return `${score > parentScore ? '↑' : '↓'} ${Math.abs(score - parentScore)} ${verdict}`;
}
