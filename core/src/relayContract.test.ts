import { mapPhases } from './domain';
import {
  createLiveDebriefResponseSchema,
  formatSchemaError,
  liveDebriefRequestSchema,
  liveRequestSchema,
  liveTurnRequestSchema,
  liveTurnResponseSchema,
} from './relayContract';

const USER_TURN = { speaker: 'user', text: 'The brief is late.', phase: 'opening' } as const;
const COUNTERPART_TURN = { speaker: 'counterpart', text: 'By one day.', phase: 'opening' } as const;
const REQUEST = { persona: { name: 'Owen', brief: 'A marketer.' }, goal: 'Get a warning.', transcript: [USER_TURN] };

/** Returns the path of the first invalid field, or undefined for a valid value. */
function findInvalidField(schema, value) {
  const { error } = schema.safeParse(value);
  return error && formatSchemaError(error).split(':')[0];
}

describe('liveRequestSchema', () => {
  it.each([
    ['only the required fields', {}],
    ['empty notes', { notes: '' }],
    ['40 turns', { transcript: Array(40).fill(USER_TURN) }],
    ['a user turn of 600 emoji', { transcript: [{ ...USER_TURN, text: '😅'.repeat(600) }] }],
    ['a counterpart turn of 601 code points', { transcript: [{ ...COUNTERPART_TURN, text: 'a'.repeat(601) }] }],
  ])('accepts %s', (_, overrides) => {
    expect(findInvalidField(liveRequestSchema, { ...REQUEST, ...overrides })).toBeUndefined();
  });

  it.each([
    ['persona.name', { persona: { name: ' ', brief: 'A marketer.' } }],
    ['goal', { goal: 'a'.repeat(1001) }],
    ['notes', { notes: 'a'.repeat(501) }],
    ['difficulty', { difficulty: 4 }],
    ['facts', { facts: Array(6).fill('A fact.') }],
    ['transcript', { transcript: Array(41).fill(USER_TURN) }],
    ['transcript.0.text', { transcript: [{ ...USER_TURN, text: 'a'.repeat(601) }] }],
    ['transcript.0.speaker', { transcript: [{ ...USER_TURN, speaker: 'system' }] }],
    ['transcript.0.choiceTag', { transcript: [{ ...USER_TURN, choiceTag: 'kind' }] }],
  ])('rejects an invalid %s', (expectedField, overrides) => {
    expect(findInvalidField(liveRequestSchema, { ...REQUEST, ...overrides })).toBe(expectedField);
  });

  it('drops unknown fields', () => {
    expect(liveRequestSchema.parse({ ...REQUEST, direction: { resistanceLevel: 0 } })).toEqual(REQUEST);
  });
});

describe('liveTurnRequestSchema', () => {
  it.each([[[]], [[USER_TURN, COUNTERPART_TURN]]])('requires a final user turn (case %#)', (transcript) => {
    expect(findInvalidField(liveTurnRequestSchema, { ...REQUEST, transcript })).toBe('transcript');
  });
});

describe('liveDebriefRequestSchema', () => {
  it('accepts a final counterpart turn', () => {
    const transcript = [USER_TURN, COUNTERPART_TURN];
    expect(findInvalidField(liveDebriefRequestSchema, { ...REQUEST, transcript })).toBeUndefined();
  });

  it('requires a user turn', () => {
    const transcript = [COUNTERPART_TURN];
    expect(findInvalidField(liveDebriefRequestSchema, { ...REQUEST, transcript })).toBe('transcript');
  });
});

describe('liveTurnResponseSchema', () => {
  it('accepts a line of 80 words', () => {
    expect(findInvalidField(liveTurnResponseSchema, { line: 'no '.repeat(80), phase: 'facts' })).toBeUndefined();
  });

  it('rejects a line of 81 words', () => {
    expect(findInvalidField(liveTurnResponseSchema, { line: 'no '.repeat(81), phase: 'facts' })).toBe('line');
  });
});

describe('createLiveDebriefResponseSchema', () => {
  const schema = createLiveDebriefResponseSchema([COUNTERPART_TURN, USER_TURN]);
  const debrief = {
    overall: 59,
    phaseScores: mapPhases(() => 59),
    peoplePleasing: 0,
    clarity: 100,
    keyTurnIndex: 1,
    keyTurnDirection: 'won',
    explanation: 'You named it.',
    suggestedLine: 'The brief was due yesterday.',
    phaseNotes: mapPhases(() => 'A note.'),
  };

  it('accepts a debrief without the optional fields', () => {
    expect(schema.parse(debrief)).toEqual(debrief);
  });

  it.each([
    ['overall', 101],
    ['peoplePleasing', -1],
    ['clarity', 50.5],
    ['keyTurnIndex', 0],
    ['keyTurnIndex', 2],
  ])('rejects %s %d', (field, value) => {
    expect(findInvalidField(schema, { ...debrief, [field]: value })).toBe(field);
  });
});

describe('formatSchemaError', () => {
  it('names the body when the value is not an object', () => {
    expect(findInvalidField(liveRequestSchema, null)).toBe('body');
  });

  it('does not quote the invalid value', () => {
    const { error } = liveRequestSchema.safeParse({ ...REQUEST, transcript: [{ ...USER_TURN, phase: 'private' }] });
    expect(formatSchemaError(error)).not.toContain('private');
  });
});
