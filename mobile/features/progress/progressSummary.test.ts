import { PHASES } from '@forthright/core';

import { computeProgressSummary } from './progressSummary';
import { buildDebrief, buildExchanges } from '../../../tests/support/databaseRecords';

const ALL_PHASE_EXCHANGES = PHASES.map((phase) => ({ phase }));
const PHASE_SCORES = { opening: 80, facts: 70, listening: 30, agreement: 60 };

function buildAttempt({ exchanges = ALL_PHASE_EXCHANGES, branchFromTurnIndex = null, ...scores } = {}) {
  return {
    scores: buildDebrief({ phaseScores: PHASE_SCORES, ...scores }),
    turns: buildExchanges(exchanges),
    branchFromTurnIndex,
  };
}

const summarizeAttempts = (entries) => computeProgressSummary(entries.map(buildAttempt));
const buildAnswers = (tactic, tags) => tags.map((choiceTag) => ({ tactic, choiceTag }));

describe('computeProgressSummary', () => {
  it.each([0, 1, 2])('makes no claim from %i attempts', (attemptCount) => {
    const exchanges = [...buildAnswers('guilt', ['soft', 'soft', 'soft']), ...ALL_PHASE_EXCHANGES];
    expect(summarizeAttempts(Array(attemptCount).fill({ exchanges }))).toEqual({
      attemptCount,
      weakestPhase: null,
      peoplePleasingTrend: null,
      softeningTactic: null,
    });
  });
});

describe('weakestPhase', () => {
  it('is the phase with the lowest rounded mean', () => {
    const entries = [20, 30, 42].map((listening) => ({ phaseScores: { ...PHASE_SCORES, listening } }));
    expect(summarizeAttempts(entries).weakestPhase).toEqual({ phase: 'listening', meanScore: 31 });
  });

  it('excludes a phase that fewer than 3 attempts reached', () => {
    const { weakestPhase } = summarizeAttempts([{}, {}, { exchanges: ALL_PHASE_EXCHANGES.slice(0, 2) }]);
    expect(weakestPhase).toEqual({ phase: 'facts', meanScore: 70 });
  });

  it('is null when only one phase was reached', () => {
    expect(summarizeAttempts(Array(3).fill({ exchanges: [{ phase: 'opening' }] })).weakestPhase).toBeNull();
  });

  it('is null when the two lowest means are equal', () => {
    expect(summarizeAttempts(Array(3).fill({ phaseScores: { ...PHASE_SCORES, facts: 30 } })).weakestPhase).toBeNull();
  });
});

describe('peoplePleasingTrend', () => {
  const computeTrend = (values) =>
    summarizeAttempts(values.map((peoplePleasing) => ({ peoplePleasing }))).peoplePleasingTrend;

  it('is null for 3 attempts', () => {
    expect(computeTrend([100, 50, 0])).toBeNull();
  });

  it('compares the older half with the newer half, without the middle attempt', () => {
    expect(computeTrend([80, 60, 100, 30, 10])).toMatchObject({ olderMean: 70, newerMean: 20 });
  });

  it.each([
    ['falling', 45],
    ['steady', 46],
    ['steady', 54],
    ['rising', 55],
  ])('is %s from 50 to %i', (expectedDirection, newerValue) => {
    expect(computeTrend([50, 50, newerValue, newerValue]).direction).toBe(expectedDirection);
  });
});

describe('softeningTactic', () => {
  const findTactic = (exchanges, branchFromTurnIndex) =>
    summarizeAttempts([{}, {}, { exchanges, branchFromTurnIndex }]).softeningTactic;

  it('is the tactic with the highest share of soft answers', () => {
    const exchanges = [
      ...buildAnswers('tears', ['soft', 'soft', 'soft', 'clear', 'vague']),
      ...buildAnswers('guilt', ['soft', 'soft', 'clear']),
    ];
    expect(findTactic(exchanges)).toEqual({ tactic: 'guilt', answerCount: 3, softAnswerCount: 2 });
  });

  it('is the tactic with more answers among equal shares', () => {
    const exchanges = [...buildAnswers('tears', Array(3).fill('soft')), ...buildAnswers('rank', Array(4).fill('soft'))];
    expect(findTactic(exchanges).tactic).toBe('rank');
  });

  it.each([
    ['2 answers', ['soft', 'soft']],
    ['2 tagged answers and 1 untagged answer', ['soft', 'soft', null]],
    ['1 soft answer', ['soft', 'clear', 'clear']],
  ])('is null for %s', (_, tags) => {
    expect(findTactic(buildAnswers('guilt', tags))).toBeNull();
  });

  it('does not count an answer that a retry copied', () => {
    expect(findTactic(buildAnswers('guilt', Array(4).fill('soft')), 3).answerCount).toBe(3);
  });
});
