import { CHOICE_TAGS } from '@forthright/core';

import { buildTurnPromptData } from './turnPrompt';
import { planTurn } from '../conversation/turnPlan';

const HIDDEN_CONCERN = 'He builds decks for Sales.';

function buildData(phase, clearTurnCount = 0) {
  const userTurn = { speaker: 'user', text: 'A line.', phase };
  const request = {
    persona: { name: 'Owen', brief: 'A marketer.' },
    goal: 'Get an early warning.',
    hiddenConcern: HIDDEN_CONCERN,
    transcript: [...Array(clearTurnCount).fill({ ...userTurn, choiceTag: 'clear' }), userTurn],
  };
  return buildTurnPromptData(request, planTurn(request));
}

it('indexes the transcript', () => {
  expect(buildData('facts', 1).transcript).toEqual([
    [0, 'user', 'facts', 'A line.', 'clear'],
    [1, 'user', 'facts', 'A line.'],
  ]);
});

it('gives the resistance level before the last user turn', () => {
  expect(buildData('facts', 2).direction.resistanceLevel).toBe(6);
});

it('gives a reaction for each tag', () => {
  expect(Object.keys(buildData('facts').direction.reactions)).toEqual(CHOICE_TAGS);
});

it('withholds the hidden concern before enough listening', () => {
  expect(JSON.stringify(buildData('listening'))).not.toContain(HIDDEN_CONCERN);
});

it('gives the hidden concern when the last turn can complete the listening', () => {
  expect(buildData('listening', 1).direction.privateConcern).toBe(HIDDEN_CONCERN);
});

it.each([
  [6, []],
  [7, ['clear']],
])('permits acceptance after %i clear turns for the tags %j', (clearTurnCount, expectedTags) => {
  const { reactions } = buildData('agreement', clearTurnCount).direction;
  expect(CHOICE_TAGS.filter((choiceTag) => reactions[choiceTag]?.includes('accept'))).toEqual(expectedTags);
});
