import { useEffect, useEffectEvent } from 'react';

import { confirmDestructiveAction, showDialog } from '@/components/layout/dialogs';
import { deleteAttempt } from '@/features/history/deletion';
import { useAction, type Action } from '@/hooks/useAction';
import { useStoredWrite } from '@/hooks/useDatabase';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { markAttemptEnded, updateDraft } from '@/services/database/attemptRepository';
import type { AttemptDetail } from '@/types/attempt';

import { isConversationOver, isTurnCapReached } from '../turnRules';
import type { DraftStore } from './useDraft';

const LEAVE_MESSAGE = 'Save it to pick up where you left off.';
const COUNTED_LEAVE_MESSAGE = `${LEAVE_MESSAGE} Discarding doesn't give the free run back.`;
const UNSENT_LINE_DIALOG = {
  title: 'End without sending?',
  message: "The line you typed hasn't been sent, and won't be kept.",
  confirmLabel: 'End anyway',
};

/** Returns the action that ends an attempt and replaces the current screen with its debrief. */
export function useEndAction(attemptId: string): Action {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const write = useStoredWrite();
  return useAction(async () => {
    await write((connection) => markAttemptEnded(connection, attemptId, clock.getNow()));
    if (navigation.isFocused()) navigation.replace('Debrief', { attemptId });
  });
}

/** Asks before the user leaves, and forces the debrief at the turn cap. Returns the action that ends the attempt. */
export function useConversationExit({ attempt, turns }: AttemptDetail, draftStore: DraftStore): Action {
  const { clock } = useServices();
  const write = useStoredWrite();
  const endAction = useEndAction(attempt.id);

  useLeaveGuard(true, async () => {
    const decision = await showDialog<'save' | 'discard'>({
      title: 'Leave this conversation?',
      message: attempt.countsTowardQuota ? COUNTED_LEAVE_MESSAGE : LEAVE_MESSAGE,
      buttons: [
        { label: 'Save and leave', emphasis: 'primary', result: 'save' },
        { label: 'Discard', emphasis: 'destructive', result: 'discard' },
      ],
    });
    if (decision === 'save') await write((connection) => updateDraft(connection, attempt.id, draftStore.getState()));
    if (decision === 'discard') await write((connection) => deleteAttempt(connection, attempt.id, clock.getNow()));
    return decision !== undefined;
  });

  const isAtTurnCap = isTurnCapReached(turns);
  const endAttempt = useEffectEvent(endAction.run);
  useEffect(() => {
    if (isAtTurnCap) endAttempt();
  }, [isAtTurnCap]);

  return useAction(async () => {
    const hasUnsentLine = !isConversationOver(turns) && draftStore.getState().trim() !== '';
    if (!hasUnsentLine || (await confirmDestructiveAction(UNSENT_LINE_DIALOG))) endAction.run();
  });
}
