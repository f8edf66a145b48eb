import * as fc from 'fast-check';

import { CHOICE_TAGS, PHASES } from './domain';
import {
  BEST_OVERALL_SCORE,
  computeLiveScores,
  computeScriptedScores,
  findKeyTurn,
  findLowestSwingTurnIndex,
} from './scoring';

/** The user turns get the indices 1, 3, 5 and so on. */
function buildTaggedTurns(tagsByPhase) {
  return Object.entries(tagsByPhase)
    .flatMap(([phase, tags]) => tags.map((choiceTag) => ({ phase, choiceTag })))
    .map((turn, position) => ({ ...turn, index: 2 * position + 1 }));
}

function buildUniformTurns(tag, turnsPerPhase = 3) {
  return buildTaggedTurns(Object.fromEntries(PHASES.map((phase) => [phase, Array(turnsPerPhase).fill(tag)])));
}

function assertForAnyTurns(assertTurns) {
  const tagsArbitrary = fc.array(fc.constantFrom(...CHOICE_TAGS), { minLength: 1, maxLength: 10 });
  const tagsByPhaseArbitrary = fc.dictionary(fc.constantFrom(...PHASES), tagsArbitrary, { minKeys: 1 });
  fc.assert(fc.property(tagsByPhaseArbitrary.map(buildTaggedTurns), assertTurns), { seed: 1, numRuns: 500 });
}

describe.each([
  ['computeScriptedScores', computeScriptedScores],
  ['computeLiveScores', computeLiveScores],
])('%s', (_, computeScores) => {
  it('scores a flawless attempt 86, which is BEST_OVERALL_SCORE', () => {
    expect([computeScores(buildUniformTurns('clear')).overall, BEST_OVERALL_SCORE]).toEqual([86, 86]);
  });

  it.each([
    ['soft', { overall: 26, peoplePleasing: 100, clarity: 100 }],
    ['vague', { overall: 20, peoplePleasing: 0, clarity: 0 }],
    ['blaming', { overall: 5, peoplePleasing: 0, clarity: 100 }],
  ])('scores an all-%s attempt %j', (tag, expectedScores) => {
    expect(computeScores(buildUniformTurns(tag))).toMatchObject(expectedScores);
  });

  it('leaves a phase with no user turn at 50', () => {
    const { phaseScores } = computeScores(buildTaggedTurns({ opening: ['clear'] }));
    expect(phaseScores).toMatchObject({ facts: 50, listening: 50, agreement: 50 });
  });

  it('rounds both tells', () => {
    const scores = computeScores(buildTaggedTurns({ opening: ['clear', 'soft', 'vague'] }));
    expect(scores).toMatchObject({ peoplePleasing: 33, clarity: 67 });
  });

  it('throws without a user turn', () => {
    expect(() => computeScores([])).toThrow('turns is empty');
  });

  it('returns integers from 0 to 100 for any turns', () => {
    assertForAnyTurns((turns) => {
      const { phaseScores, ...otherScores } = computeScores(turns);
      const scores = Object.values({ ...phaseScores, ...otherScores });
      expect(scores.filter((score) => !Number.isInteger(score) || score < 0 || score > 100)).toEqual([]);
    });
  });

  it('never lowers the overall score when a turn becomes clear', () => {
    assertForAnyTurns((turns) => {
      const improvedTurns = turns.with(0, { ...turns[0], choiceTag: 'clear' });
      expect(computeScores(improvedTurns).overall).toBeGreaterThanOrEqual(computeScores(turns).overall);
    });
  });
});

describe('scripted phase scores', () => {
  const getOpeningScore = (tags) => computeScriptedScores(buildTaggedTurns({ opening: tags })).phaseScores.opening;

  it.each([
    ['clear', 62],
    ['soft', 42],
    ['vague', 40],
    ['blaming', 35],
  ])('scores one %s turn %i', (tag, expectedScore) => {
    expect(getOpeningScore([tag])).toBe(expectedScore);
  });

  it('clamps to 0 after each turn', () => {
    expect(getOpeningScore([...Array(4).fill('blaming'), 'clear'])).toBe(12);
  });

  it('clamps to 100 after each turn', () => {
    expect(getOpeningScore([...Array(5).fill('clear'), 'soft'])).toBe(92);
  });

  it('rounds a mean of 47.5 to an overall score of 48', () => {
    expect(computeScriptedScores(buildTaggedTurns({ opening: ['vague'] })).overall).toBe(48);
  });
});

describe('live phase scores', () => {
  it('does not depend on the number of turns', () => {
    expect(computeLiveScores(buildUniformTurns('clear', 5))).toEqual(computeLiveScores(buildUniformTurns('clear', 1)));
  });

  it('never exceeds BEST_OVERALL_SCORE', () => {
    assertForAnyTurns((turns) => {
      expect(Math.max(...Object.values(computeLiveScores(turns).phaseScores))).toBeLessThanOrEqual(BEST_OVERALL_SCORE);
    });
  });
});

describe('findKeyTurn', () => {
  it.each([
    ['a blaming turn over a clear turn', ['clear', 'blaming', 'clear'], { index: 3, direction: 'lost' }],
    ['a clear turn over soft and vague turns', ['soft', 'vague', 'clear'], { index: 5, direction: 'won' }],
    ['the first sign change among equals', ['clear', 'soft', 'clear'], { index: 5, direction: 'won' }],
    ['the earliest of equals with no sign change', ['soft', 'soft', 'soft'], { index: 1, direction: 'lost' }],
  ])('selects %s', (_, tags, expectedKeyTurn) => {
    expect(findKeyTurn(buildTaggedTurns({ opening: tags }))).toEqual(expectedKeyTurn);
  });

  it('detects a sign change across a phase boundary', () => {
    expect(findKeyTurn(buildTaggedTurns({ opening: ['clear', 'soft'], facts: ['clear'] })).index).toBe(5);
  });

  it('returns one of the turns, as won exactly when that turn is clear', () => {
    assertForAnyTurns((turns) => {
      const { index, direction } = findKeyTurn(turns);
      expect(direction).toBe(turns.find((turn) => turn.index === index).choiceTag === 'clear' ? 'won' : 'lost');
    });
  });

  it('throws without a user turn', () => {
    expect(() => findKeyTurn([])).toThrow('turns is empty');
  });
});

describe('findLowestSwingTurnIndex', () => {
  it('returns the earliest turn with the lowest swing', () => {
    expect(findLowestSwingTurnIndex(buildTaggedTurns({ opening: ['soft', 'vague', 'vague'] }))).toBe(3);
  });

  it('returns undefined when no turn lost points', () => {
    expect(findLowestSwingTurnIndex(buildUniformTurns('clear'))).toBeUndefined();
  });
});
