import type { ChoiceTag, Difficulty, Phase, TranscriptTurn } from '@forthright/core';

import { computeCounterpartState, computeReaction } from './resistance';

function createUserTurns(turnCount: number, phase: Phase, choiceTag?: ChoiceTag): TranscriptTurn[] {
  return Array(turnCount).fill({ speaker: 'user', text: 'A line.', phase, choiceTag });
}

function getLevel(transcript: TranscriptTurn[], difficulty?: Difficulty) {
  return computeCounterpartState({ difficulty, transcript }).resistanceLevel;
}

function getReaction(transcript: TranscriptTurn[], phase: Phase, choiceTag: ChoiceTag, difficulty?: Difficulty) {
  return computeReaction(computeCounterpartState({ difficulty, transcript }), phase, choiceTag);
}

describe('resistanceLevel', () => {
  it.each([
    [1, 6],
    [2, 8],
    [3, 10],
    [undefined, 8],
  ] as const)('starts for difficulty %s at %i', (difficulty, expectedLevel) => {
    expect(getLevel([], difficulty)).toBe(expectedLevel);
  });

  it.each([
    ['clear', -1],
    ['soft', 1],
    ['vague', 1],
    ['blaming', 2],
    [undefined, 0],
  ] as const)('changes after a turn with tag %s by %i', (choiceTag, expectedChange) => {
    expect(getLevel(createUserTurns(1, 'opening', choiceTag)) - getLevel([])).toBe(expectedChange);
  });

  it('ignores a tag on a counterpart turn', () => {
    expect(getLevel([{ speaker: 'counterpart', text: 'No.', phase: 'opening', choiceTag: 'clear' }])).toBe(8);
  });

  it('rises at most 2 above the initial level', () => {
    expect(getLevel(createUserTurns(5, 'opening', 'blaming'))).toBe(10);
  });

  it.each([
    ['opening', 3],
    ['facts', 2],
    ['listening', 1],
    ['agreement', 0],
  ] as const)('falls in the %s phase no lower than %i', (phase, expectedLevel) => {
    expect(getLevel(createUserTurns(20, phase, 'clear'))).toBe(expectedLevel);
  });
});

describe('permittedOutcome', () => {
  it('is agreed for the clear turn that reaches level 0', () => {
    expect(getReaction(createUserTurns(7, 'agreement', 'clear'), 'agreement', 'clear').permittedOutcome).toBe('agreed');
  });

  it('is null for the clear turn that reaches level 1', () => {
    expect(getReaction(createUserTurns(6, 'agreement', 'clear'), 'agreement', 'clear').permittedOutcome).toBeNull();
  });

  it('is null for two soft turns after a clear conversation', () => {
    const transcript = [...createUserTurns(8, 'agreement', 'clear'), ...createUserTurns(1, 'agreement', 'soft')];
    expect(getReaction(transcript, 'agreement', 'soft').permittedOutcome).toBeNull();
  });

  it.each([
    ['soft', 'conceded'],
    ['vague', 'unresolved'],
    ['blaming', 'escalated'],
  ] as const)('is, for the eighth %s turn, %s', (choiceTag, expectedOutcome) => {
    const reaction = getReaction(createUserTurns(7, 'agreement', choiceTag), 'agreement', choiceTag);
    expect(reaction.permittedOutcome).toBe(expectedOutcome);
  });

  it('is null for the seventh soft turn', () => {
    expect(getReaction(createUserTurns(6, 'agreement', 'soft'), 'agreement', 'soft').permittedOutcome).toBeNull();
  });

  it('is null for the first soft turn of the agreement phase', () => {
    expect(getReaction(createUserTurns(9, 'facts', 'soft'), 'agreement', 'soft').permittedOutcome).toBeNull();
  });
});

describe('canRevealConcern', () => {
  const listeningTurns = createUserTurns(1, 'listening', 'clear');

  it('is false before the listening phase', () => {
    expect(getReaction(createUserTurns(5, 'facts', 'clear'), 'facts', 'clear', 1).canRevealConcern).toBe(false);
  });

  it.each([
    [1, true],
    [2, false],
    [3, false],
  ] as const)('is, for the first clear listening turn at difficulty %i, %s', (difficulty, expected) => {
    expect(getReaction([], 'listening', 'clear', difficulty).canRevealConcern).toBe(expected);
  });

  it('is true for the second clear listening turn at difficulty 3', () => {
    expect(getReaction(listeningTurns, 'listening', 'clear', 3).canRevealConcern).toBe(true);
  });

  it('is false for a soft turn after enough listening', () => {
    expect(getReaction(listeningTurns, 'listening', 'soft', 1).canRevealConcern).toBe(false);
  });

  it('disregards listening turns before a blaming turn', () => {
    const transcript = [...listeningTurns, ...createUserTurns(1, 'listening', 'blaming')];
    expect(getReaction(transcript, 'listening', 'clear', 2).canRevealConcern).toBe(false);
  });
});
