import type { ReactElement } from 'react';

import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { useEndAction } from '@/features/conversation/hooks/useConversationExit';
import { useRunLauncher } from '@/features/conversation/hooks/useRunLauncher';
import { hasNewUserTurn } from '@/features/conversation/turnRules';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { AttemptDetail } from '@/types/attempt';

export function TranscriptActions({ detail }: { detail: AttemptDetail }): ReactElement {
  const { id: attemptId, status } = detail.attempt;
  const navigation = useStackNavigation();
  const { resumeRun } = useRunLauncher();
  const endAction = useEndAction(attemptId);

  if (status !== 'inProgress') {
    const label = status === 'debriefed' ? 'See the full debrief' : 'Get the debrief';
    return <CapsuleButton label={label} onPress={() => navigation.navigate('Debrief', { attemptId })} />;
  }
  return (
    <>
      <CapsuleButton label="Resume" onPress={() => resumeRun(attemptId)} />
      {hasNewUserTurn(detail) && (
        <CapsuleButton label="End and get the debrief" emphasis="secondary" isCompact onPress={endAction.run} />
      )}
    </>
  );
}
