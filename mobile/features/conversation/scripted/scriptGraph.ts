import type { ChoiceTag } from '@forthright/core';

import type { TurnContent } from '@/types/attempt';
import type { Script, ScriptChoice, ScriptNode } from '@/types/script';

const MIN_CLEAR_TURN_COUNT_FOR_AGREEMENT = 8;

/** One user turn, with the node that it answered and the choice that it followed. */
export interface ScriptStep {
  turnIndex: number;
  text: string;
  node: ScriptNode;
  choice: ScriptChoice;
}

export interface ScriptPath {
  steps: ScriptStep[];
  /** The node of the last counterpart turn or, after an unanswered user turn, the node that answers it. */
  currentNode: ScriptNode;
}

function findNode(script: Script, nodeId: string | null): ScriptNode | undefined {
  return script.nodes.find((node) => node.id === nodeId);
}

export function getNode(script: Script, nodeId: string): ScriptNode {
  const node = findNode(script, nodeId);
  if (!node) throw new Error(`script "${script.id}" has no node with id "${nodeId}"`);
  return node;
}

export function getChoice(node: ScriptNode, tag: ChoiceTag | null): ScriptChoice {
  const choice = node.choices.find((candidate) => candidate.tag === tag);
  if (!choice) throw new Error(`node "${node.id}" has no choice with tag "${tag}"`);
  return choice;
}

/** A node has no memory, so this function replaces an `agreed` ending that too few clear turns led to. */
function getNextNode(script: Script, choice: ScriptChoice, clearTurnCount: number): ScriptNode {
  const nextNode = getNode(script, choice.next);
  if (nextNode.outcome !== 'agreed' || clearTurnCount >= MIN_CLEAR_TURN_COUNT_FOR_AGREEMENT) return nextNode;
  const partialNode = script.nodes.find((node) => node.outcome === 'partial');
  if (!partialNode) throw new Error(`script "${script.id}" has no node with outcome "partial"`);
  return partialNode;
}

/**
 * Follows `turns` through `script`. Where a stored node id is absent, because a newer script
 * removed it, the path continues at the node that the previous choice leads to.
 */
export function traceScriptPath(script: Script, turns: readonly TurnContent[]): ScriptPath {
  const steps: ScriptStep[] = [];
  let currentNode = getNode(script, script.startNodeId);
  for (const [turnIndex, turn] of turns.entries()) {
    if (turn.speaker === 'counterpart') {
      currentNode = findNode(script, turn.scriptNodeId) ?? currentNode;
    } else {
      const choice = getChoice(currentNode, turn.choiceTag);
      steps.push({ turnIndex, text: turn.text, node: currentNode, choice });
      const clearTurnCount = steps.filter((step) => step.choice.tag === 'clear').length;
      currentNode = getNextNode(script, choice, clearTurnCount);
    }
  }
  return { steps, currentNode };
}

/** Returns the counterpart turn that follows `turns`; for an empty list, the script's first line. */
export function getNextScriptedTurn(script: Script, turns: readonly TurnContent[]): TurnContent {
  const node = traceScriptPath(script, turns).currentNode;
  return {
    speaker: 'counterpart',
    text: node.counterpartLine,
    phase: node.phase,
    choiceTag: null,
    scriptNodeId: node.id,
    tactic: node.tactic ?? null,
    isEnd: node.isEnd,
  };
}
