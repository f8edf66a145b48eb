import { planTurn } from './turnPlan';
import { buildTurnResponse } from './turnResponse';

const OUTPUT = { choiceTag: 'clear', tactic: 'denial', line: 'Not true.', phase: 'agreement', isEnd: false } as const;
const USER_TURN = { speaker: 'user', text: 'A line.', phase: 'agreement' } as const;
const CLEAR_TRANSCRIPT = [...Array(7).fill({ ...USER_TURN, choiceTag: 'clear' }), USER_TURN];

function buildResponse(transcript, outputOverrides = {}) {
  return buildTurnResponse(planTurn({ transcript }), { ...OUTPUT, ...outputOverrides });
}

it('returns output that breaks no rule unchanged', () => {
  expect(buildResponse([USER_TURN])).toEqual(OUTPUT);
});

it("prefers the request's tag to the model's", () => {
  expect(buildResponse([{ ...USER_TURN, choiceTag: 'soft' }]).choiceTag).toBe('soft');
});

it('omits the tactic "none"', () => {
  expect(buildResponse([USER_TURN], { tactic: 'none' }).tactic).toBeUndefined();
});

it('truncates a line of more than 80 words', () => {
  expect(buildResponse([USER_TURN], { line: `No. ${'word '.repeat(80)}` }).line).toBe('No.');
});

it('keeps the phase from going backward', () => {
  expect(buildResponse([USER_TURN], { phase: 'opening' }).phase).toBe('agreement');
});

it('suppresses isEnd above resistance level 0', () => {
  expect(buildResponse([USER_TURN], { isEnd: true }).isEnd).toBe(false);
});

it('suppresses isEnd when only another tag would permit it', () => {
  expect(buildResponse(CLEAR_TRANSCRIPT, { choiceTag: 'soft', isEnd: true }).isEnd).toBe(false);
});

it.each([true, false])('passes on isEnd %s at resistance level 0', (isEnd) => {
  expect(buildResponse(CLEAR_TRANSCRIPT, { isEnd }).isEnd).toBe(isEnd);
});
