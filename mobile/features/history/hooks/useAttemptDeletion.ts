import { confirmDestructiveAction } from '@/components/layout/dialogs';
import { useAction, type Action } from '@/hooks/useAction';
import { useStoredWrite } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';

import { deleteAttempt } from '../deletion';

/** Returns the action that deletes an attempt after a confirmation. */
export function useAttemptDeletion(onDeleted?: () => void): Action<[attemptId: string]> {
  const { clock } = useServices();
  const write = useStoredWrite();
  return useAction(async (attemptId: string) => {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Delete this attempt?',
      message: "This erases its transcript and debrief, and can't be undone.",
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await write((connection) => deleteAttempt(connection, attemptId, clock.getNow()));
    onDeleted?.();
  }, "Couldn't delete the attempt. Try again.");
}
