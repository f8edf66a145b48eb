import { PRIVACY_PAGE_PATH } from '@forthright/core';
import type { ReactElement } from 'react';

import { StackPage } from '@/components/layout/StackPage';
import { IconTile } from '@/components/ui/ColorTile';
import { GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { RoundedPanel } from '@/components/ui/RoundedPanel';
import { describeLiveDataUse, PRIVACY_NOTE } from '@/features/settings/privacyText';
import { useRelayPage } from '@/hooks/useRelayPage';
import { useServices } from '@/hooks/useServices';

export function PrivacyScreen(): ReactElement {
  const { modelProviderName } = useServices().buildConfig;
  const policyAction = useRelayPage(PRIVACY_PAGE_PATH);
  return (
    <StackPage title="Privacy">
      <RoundedPanel>
        <PanelHeading
          leading={<IconTile icon="shield" color="teal" size="extraLarge" />}
          title="Yours alone"
          subtitle={PRIVACY_NOTE}
        />
      </RoundedPanel>
      <GroupedList title="Stays on this phone">
        <GroupedRow
          icon="smartphone"
          iconColor="blue"
          title="Your history"
          subtitle="Conversations, debriefs and situations are stored only here, and left out of phone backups."
        />
        <GroupedRow
          icon="mic"
          iconColor="purple"
          title="Your voice"
          subtitle="Speech becomes text on the phone. Audio is never saved or sent."
        />
        <GroupedRow
          icon="wifi-off"
          iconColor="green"
          title="Scripted practice"
          subtitle="It uses no network at all. The app has no analytics or crash reporting."
        />
      </GroupedList>
      <GroupedList title="Leaves it, only if you agree">
        <GroupedRow
          icon="send"
          iconColor="orange"
          title="Live conversations"
          subtitle={describeLiveDataUse(modelProviderName)}
        />
      </GroupedList>
      <GroupedList>
        <GroupedRow
          icon="external-link"
          iconColor="gray"
          title="Read the full privacy page"
          onPress={policyAction.run}
        />
      </GroupedList>
    </StackPage>
  );
}
