import type { Phase } from '@forthright/core';

import { getAllowedPhases, resolvePhase } from './phases';

function createExchanges(exchangeCount: number, phase: Phase) {
  const exchange = [
    { speaker: 'counterpart', text: 'A reply.', phase },
    { speaker: 'user', text: 'A line.', phase },
  ];
  return Array(exchangeCount).fill(exchange).flat();
}

describe('getAllowedPhases', () => {
  it('allows the current and the next phase after 3 user turns', () => {
    expect(getAllowedPhases(createExchanges(3, 'facts'))).toEqual(['facts', 'listening']);
  });

  it('allows only the next phase after 4 user turns', () => {
    expect(getAllowedPhases(createExchanges(4, 'facts'))).toEqual(['listening']);
  });

  it('does not count the user turns of an earlier phase', () => {
    const transcript = [...createExchanges(4, 'opening'), ...createExchanges(1, 'facts')];
    expect(getAllowedPhases(transcript)).toEqual(['facts', 'listening']);
  });

  it('stays in the agreement phase', () => {
    expect(getAllowedPhases(createExchanges(1, 'agreement'))).toEqual(['agreement']);
  });
});

describe('resolvePhase', () => {
  it.each([
    ['opening', 'facts'],
    ['facts', 'facts'],
    ['listening', 'listening'],
    ['agreement', 'listening'],
  ] as const)('resolves %s to %s when facts and listening are allowed', (proposedPhase, expectedPhase) => {
    expect(resolvePhase(['facts', 'listening'], proposedPhase)).toBe(expectedPhase);
  });

  it.each(['opening', 'agreement'] as const)('resolves %s to the only allowed phase', (proposedPhase) => {
    expect(resolvePhase(['listening'], proposedPhase)).toBe('listening');
  });
});
