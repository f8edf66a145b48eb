import { mapPhases, type ChoiceTag, type Phase, type TranscriptTurn } from '@forthright/core';

import { buildDebriefResponse, type DebriefOutput } from './debriefResponse';

const USER_LINE = "It's probably nothing.";

function createUserTurn(choiceTag?: ChoiceTag, phase: Phase = 'opening'): TranscriptTurn {
  return { speaker: 'user', text: USER_LINE, phase, choiceTag };
}

function createReview(turnIndex: number, suggestedLine = 'The brief is late.') {
  return { turnIndex, explanation: 'You minimized it.', suggestedLine };
}

function buildDebrief(transcript: TranscriptTurn[], outputOverrides: Partial<DebriefOutput> = {}) {
  const output: DebriefOutput = {
    tags: [],
    keyTurn: createReview(0),
    reviews: [],
    phaseNotes: mapPhases(() => 'A note.'),
    outcome: 'none',
    counterpartConclusion: 'He thinks it is fine.',
    ...outputOverrides,
  };
  return buildDebriefResponse({ transcript }, output);
}

describe('scores', () => {
  it('scores a phase as 50 + 3 × its mean swing, and a phase without a user turn as 50', () => {
    const transcript = [createUserTurn('clear'), createUserTurn('soft'), createUserTurn('blaming', 'facts')];
    expect(buildDebrief(transcript).phaseScores).toEqual({ opening: 56, facts: 5, listening: 50, agreement: 50 });
  });

  it('scores 10 clear turns like one', () => {
    const turn = createUserTurn('clear');
    expect(buildDebrief(Array(10).fill(turn)).overall).toBe(buildDebrief([turn]).overall);
  });

  it("uses the model's tag for an untagged turn", () => {
    expect(buildDebrief([createUserTurn()], { tags: [{ turnIndex: 0, choiceTag: 'soft' }] }).peoplePleasing).toBe(100);
  });

  it("prefers the transcript's tag to the model's", () => {
    const debrief = buildDebrief([createUserTurn('vague')], { tags: [{ turnIndex: 0, choiceTag: 'soft' }] });
    expect(debrief).toMatchObject({ peoplePleasing: 0, clarity: 0 });
  });

  it('rejects output that leaves a user turn untagged', () => {
    expect(() => buildDebrief([createUserTurn('clear'), createUserTurn()])).toThrow('no tag for user turn 1');
  });
});

describe('key turn', () => {
  it.each([
    ['clear', 'won'],
    ['soft', 'lost'],
    ['vague', 'lost'],
    ['blaming', 'lost'],
  ] as const)('has, when it is %s, the direction %s', (choiceTag, expectedDirection) => {
    expect(buildDebrief([createUserTurn(choiceTag)]).keyTurnDirection).toBe(expectedDirection);
  });

  it.each([1, 2, -1, 0.5])('rejects turnIndex %d, which is not a user turn', (turnIndex) => {
    const transcript = [createUserTurn('soft'), { speaker: 'counterpart', text: 'Good.', phase: 'opening' } as const];
    expect(() => buildDebrief(transcript, { keyTurn: createReview(turnIndex) })).toThrow('is not a user turn');
  });

  it("rejects a suggested line that repeats the user's line", () => {
    const keyTurn = createReview(0, 'it’s probably nothing');
    expect(() => buildDebrief([createUserTurn('soft')], { keyTurn })).toThrow('new suggestedLine');
  });
});

describe('turnReviews', () => {
  it('holds only the tag of a turn without a review', () => {
    const { turnReviews } = buildDebrief([createUserTurn('soft'), createUserTurn('vague')]);
    expect(turnReviews).toEqual([
      { ...createReview(0), choiceTag: 'soft' },
      { turnIndex: 1, choiceTag: 'vague' },
    ]);
  });

  it('keeps the texts of the 5 turns that lost the most points', () => {
    const tags = ['soft', 'clear', 'vague', 'clear', 'blaming', 'soft', 'vague'] as const;
    const transcript = tags.map((choiceTag) => createUserTurn(choiceTag));
    const { turnReviews = [] } = buildDebrief(transcript, { reviews: tags.map((_, index) => createReview(index)) });
    expect(turnReviews.filter((review) => review.explanation).map((review) => review.turnIndex)).toEqual([
      0, 2, 4, 5, 6,
    ]);
  });
});

describe('outcome', () => {
  it.each([
    [8, 'agreement', 'agreed'],
    [7, 'agreement', 'partial'],
    [8, 'listening', undefined],
  ] as const)('resolves "agreed" after %i clear turns in the %s phase to %s', (turnCount, phase, expectedOutcome) => {
    const transcript = Array(turnCount).fill(createUserTurn('clear', phase));
    expect(buildDebrief(transcript, { outcome: 'agreed' }).outcome).toBe(expectedOutcome);
  });

  it('accepts "conceded" in the opening phase', () => {
    expect(buildDebrief([createUserTurn('soft')], { outcome: 'conceded' }).outcome).toBe('conceded');
  });
});
