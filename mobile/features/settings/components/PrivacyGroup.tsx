import type { ReactElement } from 'react';

import { confirmDestructiveAction } from '@/components/layout/dialogs';
import { GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { deleteAllData } from '@/features/history/deletion';
import { useAction } from '@/hooks/useAction';
import { useStoredWrite } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { updateSettings } from '@/services/database/settingsRepository';
import { showNotice } from '@/store/noticeStore';

import { useLiveConsent } from '../hooks/useLiveConsent';

export function PrivacyGroup(): ReactElement {
  const navigation = useStackNavigation();
  const { modelProviderName } = useServices().buildConfig;
  const { hasConsent } = useLiveConsent();
  const write = useStoredWrite();

  const withdrawAction = useAction(async () => {
    await write((connection) => updateSettings(connection, { consentedProviderName: null }));
    showNotice('Consent withdrawn. Nothing more is sent unless you agree again.', 'success');
  });

  const deleteAction = useAction(async () => {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Delete all data?',
      message:
        "This erases every attempt, situation and preference on this phone, and can't be undone. It doesn't cancel a subscription.",
      confirmLabel: 'Delete everything',
    });
    if (!isConfirmed) return;
    await write(deleteAllData);
    showNotice('All your data is deleted.', 'success');
  }, "Couldn't delete your data. Try again.");

  return (
    <GroupedList title="Your data">
      <GroupedRow icon="shield" iconColor="teal" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
      {hasConsent && (
        <GroupedRow
          icon="slash"
          iconColor="orange"
          title="Withdraw live consent"
          subtitle={`You agreed to send live conversations to ${modelProviderName}.`}
          onPress={withdrawAction.run}
        />
      )}
      <GroupedRow
        icon="trash-2"
        iconColor="red"
        title="Delete all data"
        isDestructive
        isBusy={deleteAction.isPending}
        onPress={deleteAction.run}
      />
    </GroupedList>
  );
}
