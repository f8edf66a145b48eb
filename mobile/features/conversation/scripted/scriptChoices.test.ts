import { CHOICE_TAGS } from '@forthright/core';
import * as fc from 'fast-check';

import { loadScript } from '@/features/scenarios/scriptCatalog';

import { findScriptPosition, matchTypedText, shuffleChoices } from './scriptChoices';
import { getChoice, getNode } from './scriptGraph';
import { playScript } from '../../../../dev/content/playScript';
import { buildTurns, FREE_SCENARIO } from '../../../../tests/support/databaseRecords';

const SCRIPT = loadScript(FREE_SCENARIO.scriptId);
const START_NODE = getNode(SCRIPT, SCRIPT.startNodeId);
const ATTEMPT_IDS = fc.sample(fc.noBias(fc.uuid({ version: 4 })), { seed: 1, numRuns: 400 });

const getTags = (choices) => choices.map((choice) => choice.tag);

describe('shuffleChoices', () => {
  const getOrder = (node, attemptId) => getTags(shuffleChoices(node, attemptId)).join();

  it('returns every choice once', () => {
    expect(getTags(shuffleChoices(START_NODE, ATTEMPT_IDS[0])).sort()).toEqual([...CHOICE_TAGS].sort());
  });

  it('returns the same order for the same attempt', () => {
    const getOrders = () => ATTEMPT_IDS.map((attemptId) => getOrder(START_NODE, attemptId));
    expect(getOrders()).toEqual(getOrders());
  });

  it('produces all 24 orders across attempts', () => {
    expect(new Set(ATTEMPT_IDS.map((attemptId) => getOrder(START_NODE, attemptId))).size).toBe(24);
  });

  it('puts the clear choice at every index within one attempt', () => {
    const nodes = SCRIPT.nodes.filter((node) => !node.isEnd);
    const clearIndices = nodes.map((node) => getTags(shuffleChoices(node, ATTEMPT_IDS[0])).indexOf('clear'));
    expect(new Set(clearIndices)).toEqual(new Set([0, 1, 2, 3]));
  });
});

describe('matchTypedText', () => {
  it.each(CHOICE_TAGS)('matches the %s choice when it is typed in another letter case', (tag) => {
    const choice = getChoice(START_NODE, tag);
    expect(matchTypedText(START_NODE, choice.text.toUpperCase()).confidentChoice).toBe(choice);
  });

  it('matches the alternative line to the clear choice', () => {
    expect(matchTypedText(START_NODE, START_NODE.alternativeLine).confidentChoice.tag).toBe('clear');
  });

  it('has no confident choice for gibberish', () => {
    expect(matchTypedText(START_NODE, 'asdf qwer zxcv').confidentChoice).toBeUndefined();
  });

  it('ranks every choice once', () => {
    expect(getTags(matchTypedText(START_NODE, 'Hello.').rankedChoices).sort()).toEqual([...CHOICE_TAGS].sort());
  });
});

describe('findScriptPosition', () => {
  const SELECTED_TURNS = buildTurns(playScript(SCRIPT, ['soft']));
  const TYPED_TURNS = SELECTED_TURNS.with(1, { ...SELECTED_TURNS[1], text: 'My own words.' });

  function findPosition(turns, attemptOverrides = {}) {
    const attempt = { mode: 'scripted', status: 'inProgress', branchFromTurnIndex: null, ...attemptOverrides };
    return findScriptPosition({ attempt, scenario: FREE_SCENARIO, turns });
  }

  it('returns null for a live attempt', () => {
    expect(findPosition(TYPED_TURNS, { mode: 'live' })).toBeNull();
  });

  it('returns the node of the last counterpart turn', () => {
    expect(findPosition(SELECTED_TURNS).node.id).toBe(getChoice(START_NODE, 'soft').next);
  });

  it('stays at the answered node until the reply is stored', () => {
    expect(findPosition(SELECTED_TURNS.slice(0, 2)).node).toBe(START_NODE);
  });

  it('returns a typed line as latestTypedStep', () => {
    expect(findPosition(TYPED_TURNS).latestTypedStep).toMatchObject({ turnIndex: 1, text: 'My own words.' });
  });

  it('has no latestTypedStep after an authored choice', () => {
    expect(findPosition(SELECTED_TURNS).latestTypedStep).toBeNull();
  });

  it('has no latestTypedStep for a typed line that a retry copied', () => {
    expect(findPosition(TYPED_TURNS, { branchFromTurnIndex: 3 }).latestTypedStep).toBeNull();
  });
});
