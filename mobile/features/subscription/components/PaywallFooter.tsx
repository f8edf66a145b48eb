import { PRIVACY_PAGE_PATH, TERMS_PAGE_PATH } from '@forthright/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionCaption } from '@/components/layout/ActionCaption';
import { TextButton } from '@/components/ui/TextButton';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useRelayPage } from '@/hooks/useRelayPage';

import { useRestore } from '../hooks/useRestore';

export function PaywallFooter(): ReactElement {
  const restoreAction = useRestore();
  const termsAction = useRelayPage(TERMS_PAGE_PATH);
  const privacyAction = useRelayPage(PRIVACY_PAGE_PATH);
  return (
    <View>
      <ActionCaption text="Billed to your store account. To avoid the next charge, cancel in Settings › Manage subscription at least 24 hours before the trial or period ends." />
      <WrappingRow justifyContent="space-evenly">
        <TextButton label="Restore purchases" disabled={restoreAction.isPending} onPress={restoreAction.run} />
        <TextButton label="Terms" onPress={termsAction.run} />
        <TextButton label="Privacy" onPress={privacyAction.run} />
      </WrappingRow>
    </View>
  );
}
