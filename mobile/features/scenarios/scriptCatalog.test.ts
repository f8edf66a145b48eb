import { CHOICE_TAGS, countCodePoints, countWords, OUTCOMES, PHASES, TACTICS } from '@forthright/core';

import { getChoice, getNode, traceScriptPath } from '@/features/conversation/scripted/scriptGraph';

import { BUILTIN_SCENARIOS } from './builtinScenarios';
import { loadScript } from './scriptCatalog';
import { parseTagInitials, playScript } from '../../../dev/content/playScript';

const SCRIPT_IDS = BUILTIN_SCENARIOS.map((scenario) => scenario.scriptId);
const PHASE_BY_DEPTH = PHASES.flatMap((phase) => [phase, phase, phase]);

const getIds = (nodes) => nodes.map((node) => node.id);
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

/** Returns, for each user turn count from 0 to 12, the nodes that some path of that length reaches. */
function getNodesByDepth(script) {
  const nodesByDepth = [[getNode(script, script.startNodeId)]];
  while (nodesByDepth.length <= PHASE_BY_DEPTH.length) {
    const nextIds = nodesByDepth.at(-1).flatMap((node) => node.choices.map((choice) => choice.next));
    nodesByDepth.push([...new Set(nextIds)].map((nodeId) => getNode(script, nodeId)));
  }
  return nodesByDepth;
}

function getSpokenLines(script) {
  return script.nodes
    .flatMap((node) => [node.counterpartLine, node.alternativeLine, ...node.choices.map((choice) => choice.text)])
    .filter(Boolean)
    .map((line) => line.toLowerCase());
}

describe.each(SCRIPT_IDS)('script %s', (scriptId) => {
  let script, finalNodes, nonFinalNodes, choices;

  beforeAll(() => {
    script = loadScript(scriptId);
    finalNodes = script.nodes.filter((node) => node.isEnd);
    nonFinalNodes = script.nodes.filter((node) => !node.isEnd);
    choices = script.nodes.flatMap((node) => node.choices);
  });

  it('uses the scriptId of its scenario throughout', () => {
    expect(new Set([script.id, ...script.nodes.map((node) => node.scriptId)])).toEqual(new Set([scriptId]));
  });

  it('has at least 39 nodes', () => {
    expect(script.nodes.length).toBeGreaterThanOrEqual(39);
  });

  it('has a note for each phase', () => {
    expect(PHASES.filter((phase) => !script.phaseNotes[phase])).toEqual([]);
  });

  it('reaches every node at exactly one depth, which excludes cycles', () => {
    expect(getIds(getNodesByDepth(script).flat()).sort()).toEqual(getIds(script.nodes).sort());
  });

  it('has three user turns in each phase, in phase order, on every path', () => {
    const phasesByDepth = getNodesByDepth(script).map((nodes) => [...new Set(nodes.map((node) => node.phase))]);
    expect(phasesByDepth).toEqual([...PHASE_BY_DEPTH, 'agreement'].map((phase) => [phase]));
  });

  it('ends every path after exactly 12 user turns', () => {
    expect(getIds(getNodesByDepth(script).at(-1)).sort()).toEqual(getIds(finalNodes).sort());
  });

  it('offers each tag once on every non-final node', () => {
    const expectedTags = [...CHOICE_TAGS].sort().join();
    const getTags = (node) => node.choices.map((choice) => choice.tag);
    expect(getIds(nonFinalNodes.filter((node) => getTags(node).sort().join() !== expectedTags))).toEqual([]);
  });

  it.each([
    ['clear', 'soft'],
    ['clear', 'vague'],
    ['clear', 'blaming'],
    ['blaming', 'soft'],
  ])('leads the %s and %s choices to different nodes', (firstTag, secondTag) => {
    const hasSameTarget = (node) => getChoice(node, firstTag).next === getChoice(node, secondTag).next;
    expect(getIds(nonFinalNodes.filter(hasSameTarget))).toEqual([]);
  });

  it.each([
    ['cccccccccccc', 'agreed'],
    ['ssssssssssss', 'conceded'],
    ['vvvvvvvvvvvv', 'unresolved'],
    ['bbbbbbbbbbbb', 'escalated'],
    ['sccccccccccc', 'agreed'],
    ['cscccccccccc', 'agreed'],
    ['ccsccccccccc', 'agreed'],
    ['sssssccccccc', 'partial'],
  ])('ends the path %s as %s', (tagInitials, expectedOutcome) => {
    const turns = playScript(script, parseTagInitials(tagInitials));
    expect(traceScriptPath(script, turns).currentNode.outcome).toBe(expectedOutcome);
  });

  it('has exactly one partial node', () => {
    expect(finalNodes.filter((node) => node.outcome === 'partial')).toHaveLength(1);
  });

  it('gives every final node an outcome and a conclusion, and no choices', () => {
    const isComplete = (node) =>
      OUTCOMES.includes(node.outcome) && node.counterpartConclusion && node.choices.length === 0;
    expect(getIds(finalNodes.filter((node) => !isComplete(node)))).toEqual([]);
  });

  it('gives every non-final node an alternative line', () => {
    expect(getIds(nonFinalNodes.filter((node) => !node.alternativeLine))).toEqual([]);
  });

  it('uses only tactics from the shared list', () => {
    expect(getIds(script.nodes.filter((node) => 'tactic' in node && !TACTICS.includes(node.tactic)))).toEqual([]);
  });

  it('explains every choice', () => {
    expect(choices.filter((choice) => !choice.explanation)).toEqual([]);
  });

  it('repeats no explanation', () => {
    expect(findDuplicates(choices.map((choice) => choice.explanation))).toEqual([]);
  });

  it.each([
    ['longest', Math.max],
    ['shortest', Math.min],
  ])('makes the clear choice the %s in at most 40%% of nodes', (_, selectLength) => {
    const matchingNodes = nonFinalNodes.filter(
      (node) => getChoice(node, 'clear').text.length === selectLength(...node.choices.map(({ text }) => text.length)),
    );
    expect(matchingNodes.length / nonFinalNodes.length).toBeLessThanOrEqual(0.4);
  });

  it('keeps every choice within 160 characters', () => {
    expect(choices.filter((choice) => countCodePoints(choice.text) > 160)).toEqual([]);
  });

  it('keeps every counterpart line within 60 words', () => {
    expect(getIds(script.nodes.filter((node) => countWords(node.counterpartLine) > 60))).toEqual([]);
  });
});

describe('script catalog', () => {
  it('repeats no line within or across scripts', () => {
    expect(findDuplicates(SCRIPT_IDS.map(loadScript).flatMap(getSpokenLines))).toEqual([]);
  });

  it('throws for an unknown scriptId', () => {
    expect(() => loadScript('unknown')).toThrow('scriptId "unknown" does not refer to a bundled script');
  });
});
