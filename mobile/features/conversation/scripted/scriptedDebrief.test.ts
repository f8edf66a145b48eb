import { CHOICE_TAGS, createLiveDebriefResponseSchema, isSameLine } from '@forthright/core';
import * as fc from 'fast-check';

import { BUILTIN_SCENARIOS } from '@/features/scenarios/builtinScenarios';
import { loadScript } from '@/features/scenarios/scriptCatalog';

import { computeScriptedDebrief } from './scriptedDebrief';
import { getChoice, getNode } from './scriptGraph';
import { parseTagInitials, playScript } from '../../../../dev/content/playScript';
import { FREE_SCENARIO } from '../../../../tests/support/databaseRecords';

const SCRIPT = loadScript(FREE_SCENARIO.scriptId);
const START_NODE = getNode(SCRIPT, SCRIPT.startNodeId);
const CLEAR_LINE = getChoice(START_NODE, 'clear').text;
const ALTERNATIVE_LINE = START_NODE.alternativeLine;

const debriefPath = (tagInitials) => computeScriptedDebrief(SCRIPT, playScript(SCRIPT, parseTagInitials(tagInitials)));

function assertForAnyPath(assertDebrief) {
  const scenarioArbitrary = fc.constantFrom(...BUILTIN_SCENARIOS);
  const tagsArbitrary = fc.array(fc.constantFrom(...CHOICE_TAGS), { minLength: 1, maxLength: 12 });
  const property = fc.property(scenarioArbitrary, tagsArbitrary, ({ scriptId }, tags) => {
    const turns = playScript(loadScript(scriptId), tags);
    assertDebrief(computeScriptedDebrief(loadScript(scriptId), turns), turns);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

describe('computeScriptedDebrief', () => {
  it('gives an all-soft attempt peoplePleasing 100 and a lost key turn', () => {
    expect(debriefPath('s'.repeat(12))).toMatchObject({ peoplePleasing: 100, keyTurnDirection: 'lost' });
  });

  it('takes the explanation from the choice of the key turn', () => {
    const { explanation } = getChoice(START_NODE, 'blaming');
    expect(debriefPath('bcs')).toMatchObject({ keyTurnIndex: 1, explanation });
  });

  it('takes the outcome and the conclusion from the final node', () => {
    expect(debriefPath('c'.repeat(12))).toMatchObject({ outcome: 'agreed', counterpartConclusion: expect.any(String) });
  });

  it('has no outcome before a final node', () => {
    expect(debriefPath('c'.repeat(11))).toMatchObject({ outcome: undefined, counterpartConclusion: undefined });
  });

  it('scores each user turn in the phase of the node that it answers', () => {
    expect(debriefPath('cccb').phaseScores).toEqual({ opening: 86, facts: 35, listening: 50, agreement: 50 });
  });

  it('reviews every user turn', () => {
    expect(debriefPath('sv').turnReviews).toMatchObject([
      { turnIndex: 1, choiceTag: 'soft' },
      { turnIndex: 3, choiceTag: 'vague' },
    ]);
  });

  it('satisfies the schema of a live debrief on any path', () => {
    assertForAnyPath((debrief, turns) => {
      expect(createLiveDebriefResponseSchema(turns).safeParse(debrief).error).toBeUndefined();
    });
  });
});

describe('the suggested line', () => {
  it.each([
    ['the clear choice after a soft line', 'Sorry to bring this up.', 'soft', CLEAR_LINE],
    ['the alternative after the clear choice', CLEAR_LINE, 'clear', ALTERNATIVE_LINE],
    ['the clear choice after the alternative is typed', ALTERNATIVE_LINE.toUpperCase(), 'clear', CLEAR_LINE],
    ['the alternative after the clear wording is tagged soft', CLEAR_LINE, 'soft', ALTERNATIVE_LINE],
  ])('is %s', (_, text, choiceTag, expectedLine) => {
    const turns = playScript(SCRIPT, [choiceTag]);
    turns[1].text = text;
    expect(computeScriptedDebrief(SCRIPT, turns).suggestedLine).toBe(expectedLine);
  });

  it('differs from the line of the user on any path', () => {
    assertForAnyPath(({ turnReviews }, turns) => {
      const isRepetition = ({ turnIndex, suggestedLine }) => isSameLine(suggestedLine, turns[turnIndex].text);
      expect(turnReviews.filter(isRepetition)).toEqual([]);
    });
  });
});
