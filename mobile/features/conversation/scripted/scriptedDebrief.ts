import { computeScriptedScores, findKeyTurn, isSameLine, type DebriefContent, type TurnReview } from '@forthright/core';

import type { TurnContent } from '@/types/attempt';
import type { Script } from '@/types/script';

import { getChoice, traceScriptPath, type ScriptStep } from './scriptGraph';

/** Returns one of the node's two clear wordings, and never the line that the user said. */
function getSuggestedLine({ node, choice, text }: ScriptStep): string {
  const clearLine = getChoice(node, 'clear').text;
  const { alternativeLine } = node;
  if (alternativeLine === undefined || isSameLine(text, alternativeLine)) return clearLine;
  return choice.tag === 'clear' || isSameLine(text, clearLine) ? alternativeLine : clearLine;
}

function reviewStep(step: ScriptStep): Required<TurnReview> {
  return {
    turnIndex: step.turnIndex,
    choiceTag: step.choice.tag,
    explanation: step.choice.explanation,
    suggestedLine: getSuggestedLine(step),
  };
}

export function computeScriptedDebrief(script: Script, turns: readonly TurnContent[]): DebriefContent {
  const { steps, currentNode } = traceScriptPath(script, turns);
  const taggedTurns = steps.map((step) => ({
    index: step.turnIndex,
    phase: step.node.phase,
    choiceTag: step.choice.tag,
  }));
  const keyTurn = findKeyTurn(taggedTurns);
  const turnReviews = steps.map(reviewStep);
  const keyTurnReview = turnReviews.find((review) => review.turnIndex === keyTurn.index);
  if (!keyTurnReview) throw new Error(`keyTurnIndex ${keyTurn.index} does not refer to a user turn`);

  return {
    ...computeScriptedScores(taggedTurns),
    keyTurnIndex: keyTurn.index,
    keyTurnDirection: keyTurn.direction,
    explanation: keyTurnReview.explanation,
    suggestedLine: keyTurnReview.suggestedLine,
    phaseNotes: script.phaseNotes,
    outcome: currentNode.outcome,
    counterpartConclusion: currentNode.counterpartConclusion,
    turnReviews,
  };
}
