import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TabPage } from '@/components/layout/TabPage';
import { GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { AppearanceGroup } from '@/features/settings/components/AppearanceGroup';
import { PrivacyGroup } from '@/features/settings/components/PrivacyGroup';
import { SubscriptionGroup } from '@/features/subscription/components/SubscriptionGroup';
import { SPACING } from '@/theme';

export function SettingsScreen(): ReactElement {
  return (
    <TabPage title="Settings" subtitle="Your plan and your data">
      {(scrollProps, heading) => (
        <ScrollView {...scrollProps}>
          {heading}
          <View style={styles.groups}>
            <SubscriptionGroup />
            <AppearanceGroup />
            <PrivacyGroup />
            <GroupedList title="About">
              <GroupedRow icon="info" iconColor="gray" title="Version" value={Constants.expoConfig?.version} />
            </GroupedList>
          </View>
        </ScrollView>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.xl },
});
