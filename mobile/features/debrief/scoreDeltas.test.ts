import { computeScoreDeltas, formatScoreDelta } from './scoreDeltas';
import { buildDebrief } from '../../../tests/support/databaseRecords';

const PARENT_SCORES = buildDebrief({ overall: 50, peoplePleasing: 50, clarity: 50 });

describe('score deltas', () => {
  it('has a row for the overall score, each phase and each tell', () => {
    const labels = computeScoreDeltas(PARENT_SCORES, PARENT_SCORES).map((delta) => delta.label);
    expect(labels).toEqual(['Overall', 'Opening', 'Facts', 'Listening', 'Agreement', 'People-pleasing', 'Clarity']);
  });

  it.each([
    ['Overall', '↑ 12 better', { overall: 62 }],
    ['Overall', 'No change', { overall: 50 }],
    ['Facts', '↓ 8 worse', { phaseScores: { ...PARENT_SCORES.phaseScores, facts: 42 } }],
    ['Clarity', '↑ 25 better', { clarity: 75 }],
    ['People-pleasing', '↓ 25 better', { peoplePleasing: 25 }],
    ['People-pleasing', '↑ 25 worse', { peoplePleasing: 75 }],
  ])('formats %s as %j', (label, expectedText, changedScores) => {
    const deltas = computeScoreDeltas(PARENT_SCORES, { ...PARENT_SCORES, ...changedScores });
    expect(formatScoreDelta(deltas.find((delta) => delta.label === label))).toBe(expectedText);
  });
});
