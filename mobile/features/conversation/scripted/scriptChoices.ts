import { isSameLine } from '@forthright/core';
import { v5 as createNameBasedUuid } from 'uuid';

import { loadScript } from '@/features/scenarios/scriptCatalog';
import type { AttemptDetail } from '@/types/attempt';
import type { ScriptChoice, ScriptNode } from '@/types/script';

import { classifyUserTurn } from '../classifier';
import { canRetagTurn, isAwaitingReply } from '../turnRules';
import { getChoice, traceScriptPath, type ScriptStep } from './scriptGraph';

export interface ScriptPosition {
  /** The node of the last stored counterpart turn. */
  node: ScriptNode;
  /** The latest user turn, when it is in the user's own words and its tag can still change. */
  latestTypedStep: ScriptStep | null;
}

export interface ChoiceMatch {
  /** Nearest first. */
  rankedChoices: ScriptChoice[];
  /** Undefined when the user has to select among rankedChoices. */
  confidentChoice: ScriptChoice | undefined;
}

function isTypedStep(step: ScriptStep): boolean {
  return !isSameLine(step.text, step.choice.text);
}

/** Returns null for a live attempt. */
export function findScriptPosition(detail: AttemptDetail): ScriptPosition | null {
  const { attempt, scenario, turns } = detail;
  if (attempt.mode !== 'scripted') return null;
  const { steps, currentNode } = traceScriptPath(loadScript(scenario.scriptId), turns);
  const latestStep = steps.at(-1);
  return {
    node: latestStep && isAwaitingReply(turns) ? latestStep.node : currentNode,
    latestTypedStep:
      latestStep && isTypedStep(latestStep) && canRetagTurn(detail, latestStep.turnIndex) ? latestStep : null,
  };
}

/** Orders the choices by a hash of the attempt, node and tag, so the order differs per attempt and survives a resume. */
export function shuffleChoices(node: ScriptNode, attemptId: string): ScriptChoice[] {
  return node.choices
    .map((choice) => ({ choice, sortKey: createNameBasedUuid(`${node.id}/${choice.tag}`, attemptId) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ choice }) => choice);
}

function findAuthoredChoice(node: ScriptNode, text: string): ScriptChoice | undefined {
  if (node.alternativeLine !== undefined && isSameLine(text, node.alternativeLine)) return getChoice(node, 'clear');
  return node.choices.find((choice) => isSameLine(text, choice.text));
}

export function matchTypedText(node: ScriptNode, text: string): ChoiceMatch {
  const { rankedTags, isConfident } = classifyUserTurn(text, node.phase);
  const rankedChoices = rankedTags.map((tag) => getChoice(node, tag));
  const classifiedChoice = isConfident ? rankedChoices[0] : undefined;
  return { rankedChoices, confidentChoice: findAuthoredChoice(node, text) ?? classifiedChoice };
}
