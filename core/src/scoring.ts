import { mapPhases, PHASES, type ChoiceTag, type KeyTurnDirection, type Phase } from './domain';

export const MIN_SCORE = 0;
export const MAX_SCORE = 100;
export const SCRIPT_USER_TURNS_PER_PHASE = 3;
export const SWING_BY_TAG: Record<ChoiceTag, number> = { clear: 12, soft: -8, vague: -10, blaming: -15 };

const INITIAL_PHASE_SCORE = 50;

/** A user turn, reduced to the fields that scoring reads. */
export interface TaggedTurn {
  index: number;
  phase: Phase;
  choiceTag: ChoiceTag;
}

export interface Scores {
  overall: number;
  phaseScores: Record<Phase, number>;
  peoplePleasing: number;
  clarity: number;
}

export interface KeyTurn {
  index: number;
  direction: KeyTurnDirection;
}

interface TurnSwing {
  index: number;
  swing: number;
}

function clampScore(score: number): number {
  return Math.min(MAX_SCORE, Math.max(MIN_SCORE, score));
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The overall score of a complete attempt in which every user turn is clear, in either mode. */
export const BEST_OVERALL_SCORE = clampScore(INITIAL_PHASE_SCORE + SCRIPT_USER_TURNS_PER_PHASE * SWING_BY_TAG.clear);

/** Applies each turn to its phase score. A turn's swing is the change that remains after clamping. */
function applySwings(turns: readonly TaggedTurn[]): { phaseScores: Record<Phase, number>; swings: TurnSwing[] } {
  const phaseScores = mapPhases(() => INITIAL_PHASE_SCORE);
  const swings: TurnSwing[] = [];
  for (const { index, phase, choiceTag } of turns) {
    const nextScore = clampScore(phaseScores[phase] + SWING_BY_TAG[choiceTag]);
    swings.push({ index, swing: nextScore - phaseScores[phase] });
    phaseScores[phase] = nextScore;
  }
  return { phaseScores, swings };
}

function computeTagPercentage(turns: readonly TaggedTurn[], tag: ChoiceTag): number {
  return (100 * turns.filter((turn) => turn.choiceTag === tag).length) / turns.length;
}

function combineScores(turns: readonly TaggedTurn[], phaseScores: Record<Phase, number>): Scores {
  if (turns.length === 0) throw new Error('turns is empty; scoring requires at least one user turn');
  return {
    overall: Math.round(computeMean(PHASES.map((phase) => phaseScores[phase]))),
    phaseScores,
    peoplePleasing: Math.round(computeTagPercentage(turns, 'soft')),
    clarity: Math.round(MAX_SCORE - computeTagPercentage(turns, 'vague')),
  };
}

export function computeScriptedScores(turns: readonly TaggedTurn[]): Scores {
  return combineScores(turns, applySwings(turns).phaseScores);
}

/** Scales each phase's mean swing to a script's turn count, so that a longer conversation earns nothing. */
export function computeLiveScores(turns: readonly TaggedTurn[]): Scores {
  const phaseScores = mapPhases((phase) => {
    const swings = turns.filter((turn) => turn.phase === phase).map((turn) => SWING_BY_TAG[turn.choiceTag]);
    if (swings.length === 0) return INITIAL_PHASE_SCORE;
    return Math.round(INITIAL_PHASE_SCORE + SCRIPT_USER_TURNS_PER_PHASE * computeMean(swings));
  });
  return combineScores(turns, phaseScores);
}

/**
 * Returns the turn with the largest absolute swing. Among equals it takes the first whose sign
 * differs from the previous user turn's, else the earliest.
 */
export function findKeyTurn(turns: readonly TaggedTurn[]): KeyTurn {
  const { swings } = applySwings(turns);
  const maxMagnitude = Math.max(...swings.map(({ swing }) => Math.abs(swing)));
  const hasMaxMagnitude = ({ swing }: TurnSwing): boolean => Math.abs(swing) === maxMagnitude;
  const firstReversal = swings.find((current, index) => {
    const previous = swings[index - 1];
    return hasMaxMagnitude(current) && previous !== undefined && Math.sign(previous.swing) !== Math.sign(current.swing);
  });
  const keySwing = firstReversal ?? swings.find(hasMaxMagnitude);
  if (!keySwing) throw new Error('turns is empty; the key turn requires at least one user turn');
  return { index: keySwing.index, direction: keySwing.swing > 0 ? 'won' : 'lost' };
}

/** Returns the earliest turn with the lowest swing, or undefined when no turn lost points. */
export function findLowestSwingTurnIndex(turns: readonly TaggedTurn[]): number | undefined {
  const losses = applySwings(turns).swings.filter(({ swing }) => swing < 0);
  const lowestSwing = Math.min(...losses.map(({ swing }) => swing));
  return losses.find(({ swing }) => swing === lowestSwing)?.index;
}
