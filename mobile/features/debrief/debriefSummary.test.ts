import { PHASES } from '@forthright/core';

import { countBlamingTurns, findCostliestTurn, getOutcomeSentence, hasEndedEarly } from './debriefSummary';
import { buildDebrief, buildExchanges } from '../../../tests/support/databaseRecords';

const COMPLETE_TURNS = buildExchanges(PHASES.map((phase) => ({ phase })));

const buildTaggedExchanges = (tags) => buildExchanges(tags.map((choiceTag) => ({ choiceTag })));

describe('hasEndedEarly', () => {
  it('returns false when the user spoke in every phase', () => {
    expect(hasEndedEarly(COMPLETE_TURNS)).toBe(false);
  });

  it('returns true when only the counterpart spoke in the last phase', () => {
    expect(hasEndedEarly(COMPLETE_TURNS.slice(0, -1))).toBe(true);
  });
});

describe('getOutcomeSentence', () => {
  it('describes the outcome', () => {
    expect(getOutcomeSentence(buildDebrief({ outcome: 'conceded' }), COMPLETE_TURNS)).toBe('You gave in.');
  });

  it('names the phase of the last user turn when there is no outcome', () => {
    expect(getOutcomeSentence(buildDebrief(), COMPLETE_TURNS.slice(0, 5))).toBe('You stopped in the facts phase.');
  });
});

describe('countBlamingTurns', () => {
  it('counts only the turns tagged blaming', () => {
    expect(countBlamingTurns(buildTaggedExchanges(['blaming', 'soft', 'blaming']))).toBe(2);
  });
});

describe('findCostliestTurn', () => {
  const MIXED_TURNS = buildTaggedExchanges(['clear', 'soft', 'vague', null]);

  it('returns the turn with the lowest swing when the key turn is won', () => {
    expect(findCostliestTurn(buildDebrief({ keyTurnDirection: 'won' }), MIXED_TURNS).index).toBe(5);
  });

  it('returns undefined when the key turn is lost', () => {
    expect(findCostliestTurn(buildDebrief({ keyTurnDirection: 'lost' }), MIXED_TURNS)).toBeUndefined();
  });

  it('returns undefined when no turn lost points', () => {
    expect(findCostliestTurn(buildDebrief(), buildTaggedExchanges(['clear', 'clear']))).toBeUndefined();
  });
});
