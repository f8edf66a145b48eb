import type { ChoiceTag } from '@forthright/core';
import { useEffect, useEffectEvent } from 'react';

import { useGatedAction } from '@/features/subscription/hooks/useGatedAction';
import { useServices } from '@/hooks/useServices';
import type { AttemptDetail } from '@/types/attempt';
import type { ScriptChoice, ScriptNode } from '@/types/script';
import { playSendHaptic } from '@/utils/haptics';

import { pickClosestChoice } from '../components/pickClosestChoice';
import { matchTypedText } from '../scripted/scriptChoices';
import type { ScriptStep } from '../scripted/scriptGraph';
import { isAwaitingReply, validateUserText } from '../turnRules';
import { retagUserTurn, storeCounterpartReply, storeUserTurn, type UserInput } from '../turnStorage';
import { useConversationWrite } from './useConversationDetail';
import { useCounterpartRequest } from './useCounterpartRequest';
import type { DraftStore } from './useDraft';

/** Resolves with the attempt after the user's part of an exchange, or with null when nothing was stored. */
type UserStep = () => Promise<AttemptDetail | null>;

/** An exchange is a user turn and the counterpart's reply. One runs at a time. */
export interface Exchange {
  sendDraft(): void;
  sendChoice(choice: ScriptChoice): void;
  /** Lets the user select another choice for a typed line, and replaces the reply. */
  correctMatch(step: ScriptStep): void;
  resendTurn(): void;
  isPending: boolean;
  failureMessage: string | undefined;
}

/** Resolves with undefined when the match is unsure and the user dismisses the picker. */
async function resolveChoiceTag(node: ScriptNode, text: string): Promise<ChoiceTag | undefined> {
  const { confidentChoice, rankedChoices } = matchTypedText(node, text);
  const choice = confidentChoice ?? (await pickClosestChoice(text, rankedChoices));
  return choice?.tag;
}

/** `scriptNode` is the node that the next user turn answers, and is undefined in live mode. */
export function useExchange(
  detail: AttemptDetail,
  scriptNode: ScriptNode | undefined,
  draftStore: DraftStore,
): Exchange {
  const attemptId = detail.attempt.id;
  const { clock } = useServices();
  const write = useConversationWrite(attemptId);
  const { sendRequest, failureMessage } = useCounterpartRequest(detail);

  const { run: runExchange, isPending } = useGatedAction(async (runUserStep: UserStep) => {
    const turns = (await runUserStep())?.turns;
    if (!turns || !isAwaitingReply(turns)) return;
    const reply = await sendRequest((counterpart) => counterpart.getNextTurn(turns));
    if (!reply) return;
    await write((connection) =>
      storeCounterpartReply(connection, { attemptId, index: turns.length }, reply, clock.getNow()),
    );
  });

  function storeInput(input: UserInput): Promise<AttemptDetail | null> {
    playSendHaptic();
    return write((connection) =>
      storeUserTurn(connection, { attemptId, index: detail.turns.length }, input, clock.getNow()),
    );
  }

  async function storeDraftAsTurn(): Promise<AttemptDetail | null> {
    const text = draftStore.getState();
    if (validateUserText(text) !== null) return null;
    const choiceTag = scriptNode ? await resolveChoiceTag(scriptNode, text) : null;
    if (choiceTag === undefined) return null;
    const updatedDetail = await storeInput({ text, choiceTag, remainingDraft: '' });
    // Text that was typed during the write stays in the composer.
    draftStore.setState((draft) => (draft.startsWith(text) ? draft.slice(text.length).trimStart() : ''));
    return updatedDetail;
  }

  async function storeCorrection({ node, text, choice, turnIndex }: ScriptStep): Promise<AttemptDetail | null> {
    const otherChoices = matchTypedText(node, text).rankedChoices.filter(({ tag }) => tag !== choice.tag);
    const correctedChoice = await pickClosestChoice(text, otherChoices);
    if (!correctedChoice) return null;
    return write((connection) => retagUserTurn(connection, { attemptId, index: turnIndex }, correctedChoice.tag));
  }

  function resendTurn(): void {
    runExchange(async () => detail);
  }

  // A scripted turn is unanswered on mount only if the app was killed between the exchange's two writes.
  const answerInterruptedTurn = useEffectEvent(() => {
    if (scriptNode && isAwaitingReply(detail.turns)) resendTurn();
  });
  useEffect(() => answerInterruptedTurn(), []);

  return {
    sendDraft: () => runExchange(storeDraftAsTurn),
    sendChoice: ({ text, tag }) =>
      runExchange(() => storeInput({ text, choiceTag: tag, remainingDraft: draftStore.getState() })),
    correctMatch: (step) => runExchange(() => storeCorrection(step)),
    resendTurn,
    isPending,
    failureMessage,
  };
}
