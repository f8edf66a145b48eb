import type { ReactElement } from 'react';

import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { IconTile } from '@/components/ui/ColorTile';
import { GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { RoundedPanel } from '@/components/ui/RoundedPanel';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { useAccess } from '../hooks/useAccess';
import { useRestore } from '../hooks/useRestore';
import { describeSubscription, STORE_UNREACHABLE_MESSAGE } from '../subscriptionText';

export function SubscriptionGroup(): ReactElement {
  const navigation = useStackNavigation();
  const { billing, clock } = useServices();
  const access = useAccess();
  const restoreAction = useRestore();
  const manageAction = useAction(() => billing.manage(), STORE_UNREACHABLE_MESSAGE);

  return (
    <>
      <RoundedPanel>
        <PanelHeading
          leading={
            <IconTile icon={access.isPro ? 'zap' : 'user'} color={access.isPro ? 'blue' : 'gray'} size="extraLarge" />
          }
          title={access.isPro ? 'Forthright Pro' : 'Free plan'}
          subtitle={describeSubscription(access, clock.getNow())}
        />
        {access.isEntitlementStale && (
          <InlineMessage
            tone="warning"
            message="Your subscription couldn't be checked. Go online, then tap Restore purchases."
          />
        )}
        {!access.isPro && (
          <CapsuleButton label="See Pro plans" isCompact onPress={() => navigation.navigate('Paywall')} />
        )}
      </RoundedPanel>
      <GroupedList title="Subscription">
        <GroupedRow
          icon="refresh-cw"
          iconColor="green"
          title="Restore purchases"
          isBusy={restoreAction.isPending}
          onPress={restoreAction.run}
        />
        <GroupedRow icon="credit-card" iconColor="purple" title="Manage subscription" onPress={manageAction.run} />
      </GroupedList>
    </>
  );
}
