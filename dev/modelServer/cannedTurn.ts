import type { ChoiceTag, TranscriptTurn } from '@forthright/core';

import { classifyUserTurn } from '@/features/conversation/classifier';

import { CANNED_LINES, CLOSING_LINES, type CannedLine, type CannedLines } from './cannedLines';
import { getPhaseProgress } from '../../relay/src/conversation/phases';
import type { Conversation } from '../../relay/src/conversation/resistance';
import { getPermittedOutcome, planTurn } from '../../relay/src/conversation/turnPlan';
import type { TurnOutput } from '../../relay/src/conversation/turnResponse';

const USER_TURNS_PER_PHASE = 2;

export function getChoiceTag({ text, phase, choiceTag }: TranscriptTurn): ChoiceTag {
  return choiceTag ?? classifyUserTurn(text, phase).rankedTags[0] ?? 'vague';
}

function findLeastRecentLine(candidates: CannedLines, transcript: readonly TranscriptTurn[]): CannedLine {
  const texts = transcript.map((turn) => turn.text);
  return candidates.reduce((leastRecent, candidate) =>
    texts.lastIndexOf(candidate.line) < texts.lastIndexOf(leastRecent.line) ? candidate : leastRecent,
  );
}

/** Returns what a model would output for the last user turn of `conversation`. */
export function createCannedTurnOutput(conversation: Conversation): TurnOutput {
  const { transcript } = conversation;
  const lastTurn = transcript.at(-1);
  if (lastTurn?.speaker !== 'user') throw new Error('transcript does not end with a user turn');

  const choiceTag = getChoiceTag(lastTurn);
  const { currentPhase, nextPhase, userTurnCount } = getPhaseProgress(transcript);
  const phase = userTurnCount >= USER_TURNS_PER_PHASE ? nextPhase : currentPhase;
  const permittedOutcome = getPermittedOutcome(planTurn(conversation), choiceTag);
  if (permittedOutcome) return { choiceTag, tactic: 'none', line: CLOSING_LINES[permittedOutcome], phase, isEnd: true };
  return { choiceTag, ...findLeastRecentLine(CANNED_LINES[currentPhase][choiceTag], transcript), phase, isEnd: false };
}
