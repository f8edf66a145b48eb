import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { StackPage } from '@/components/layout/StackPage';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { StatusPlaceholder } from '@/components/ui/StatusPlaceholder';
import { useCounterpartRequest } from '@/features/conversation/hooks/useCounterpartRequest';
import { useAction } from '@/hooks/useAction';
import { useStoredWrite } from '@/hooks/useDatabase';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { AttemptDetail } from '@/types/attempt';
import { joinLabels } from '@/utils/formatting';

import { storeDebrief } from '../debriefStorage';

/** Builds and stores the debrief of an ended attempt, and displays the wait or the failure. */
export function DebriefBuilder({ detail }: { detail: AttemptDetail }): ReactElement {
  const navigation = useStackNavigation();
  const write = useStoredWrite();
  const { sendRequest, failureMessage } = useCounterpartRequest(detail);
  const [hasFailed, setHasFailed] = useState(false);

  const buildAction = useAction(async () => {
    let isStored = false;
    setHasFailed(false);
    try {
      const content = await sendRequest((counterpart) => counterpart.buildDebrief(detail.turns));
      if (!content) return;
      await write((connection) => storeDebrief(connection, detail.attempt.id, content));
      isStored = true;
    } finally {
      setHasFailed(!isStored);
    }
  });
  const buildDebrief = useEffectEvent(buildAction.run);
  useEffect(() => buildDebrief(), []);

  return (
    <StackPage title="Debrief">
      {hasFailed && (
        <StatusPlaceholder
          isError
          icon="alert-triangle"
          title="Couldn't build the debrief. Try again."
          message={joinLabels([failureMessage, 'Your conversation is saved in History.'], ' ')}
        >
          <CapsuleButton label="Try again" onPress={buildAction.run} />
          <CapsuleButton label="Done" emphasis="secondary" onPress={navigation.popToTop} />
        </StatusPlaceholder>
      )}
      {!hasFailed && detail.attempt.mode === 'live' && (
        <StatusPlaceholder title="Building your debrief…" message="Looking for the line where it turned." />
      )}
    </StackPage>
  );
}
