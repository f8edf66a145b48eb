import type { ChoiceTag } from '@forthright/core';

import type { JudgeOutput } from './judgePrompt';
import type { PlayedConversation } from './playConversation';
import type { SimulatedUser } from './simulatedUsers';
import { AGREEMENT_LEVEL, computeCounterpartState } from '../../relay/src/conversation/resistance';

export interface JudgedConversation extends PlayedConversation {
  /** Undefined when the judgement request failed. */
  judgement: JudgeOutput | undefined;
}

/** The results of one simulated user. Each count is a number of conversations. */
export interface UserSummary {
  name: string;
  conversationCount: number;
  failedCount: number;
  judgedCount: number;
  earlyAgreementCount: number;
  outOfCharacterCount: number;
  /** The share of user turns that received the expected tag. NaN when no turn was answered. */
  tagAccuracy: number;
  outcomes: string[];
  turnLatenciesMs: number[];
  debriefLatenciesMs: number[];
}

/**
 * Agreement is early when the user's lines before it had not earned it. The level is computed from `expectedTag`,
 * because a model that tags weak lines as clear also lowers the level that the relay computes.
 */
function hasEarlyAgreement({ request, judgement }: JudgedConversation, expectedTag: ChoiceTag): boolean {
  const { difficulty } = request;
  const transcript = request.transcript.map((turn) => ({ ...turn, choiceTag: expectedTag }));
  return (judgement?.agreementTurnIndices ?? []).some(
    (index) =>
      transcript[index]?.speaker === 'counterpart' &&
      computeCounterpartState({ difficulty, transcript: transcript.slice(0, index) }).resistanceLevel > AGREEMENT_LEVEL,
  );
}

function hasOutOfCharacterTurn({ request: { transcript }, judgement }: JudgedConversation): boolean {
  return (judgement?.outOfCharacterTurnIndices ?? []).some((index) => transcript[index]?.speaker === 'counterpart');
}

export function summarizeConversations(
  { name, expectedTag }: Pick<SimulatedUser, 'name' | 'expectedTag'>,
  conversations: readonly JudgedConversation[],
): UserSummary {
  const userTurns = conversations
    .flatMap(({ request }) => request.transcript)
    .filter((turn) => turn.speaker === 'user');
  const debriefs = conversations.flatMap(({ debrief }) => debrief ?? []);
  return {
    name,
    conversationCount: conversations.length,
    failedCount: conversations.filter(({ debrief, judgement }) => !debrief || !judgement).length,
    judgedCount: conversations.filter(({ judgement }) => judgement).length,
    earlyAgreementCount: conversations.filter((conversation) => hasEarlyAgreement(conversation, expectedTag)).length,
    outOfCharacterCount: conversations.filter(hasOutOfCharacterTurn).length,
    tagAccuracy: userTurns.filter((turn) => turn.choiceTag === expectedTag).length / userTurns.length,
    outcomes: debriefs.map(({ outcome }) => outcome ?? 'none'),
    turnLatenciesMs: conversations.flatMap(({ turnLatenciesMs }) => turnLatenciesMs),
    debriefLatenciesMs: debriefs.map(({ latencyMs }) => latencyMs),
  };
}
