import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabPage } from '@/components/layout/TabPage';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { FilterChipRow } from '@/components/ui/FilterChipRow';
import { GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { StatusPlaceholder } from '@/components/ui/StatusPlaceholder';
import { HistoryCard } from '@/features/history/components/HistoryCard';
import { useHistory } from '@/features/history/hooks/useHistory';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { SPACING } from '@/theme';

interface HistoryScreenProps {
  requestedScenarioId: string | undefined;
  onSelectScenario(scenarioId: string | undefined): void;
}

export function HistoryScreen({ requestedScenarioId, onSelectScenario }: HistoryScreenProps): ReactElement {
  const navigation = useStackNavigation();
  const { entries, filterOptions, scenarioId, loadNextPage } = useHistory(requestedScenarioId);

  const controls = (
    <View style={styles.controls}>
      <GroupedList>
        <GroupedRow
          icon="trending-up"
          iconColor="blue"
          title="Your progress"
          subtitle="Patterns across your latest runs"
          onPress={() => navigation.navigate('Progress')}
        />
      </GroupedList>
      <FilterChipRow label="Scenario" options={filterOptions} selectedValue={scenarioId} onSelect={onSelectScenario} />
    </View>
  );
  const emptyPlaceholder = (
    <View style={styles.emptyPlaceholder}>
      <StatusPlaceholder
        icon="clock"
        title="No practice yet. Pick a scenario."
        message="Every run is kept here, with its debrief."
      >
        <CapsuleButton label="See scenarios" isCompact onPress={() => navigation.navigate('Tabs', { tab: 'home' })} />
      </StatusPlaceholder>
    </View>
  );

  return (
    <TabPage title="History" subtitle="Kept only on this phone">
      {(scrollProps, heading) => (
        <FlashList
          {...scrollProps}
          data={entries}
          keyExtractor={({ attempt }) => attempt.id}
          renderItem={({ item }) => <HistoryCard {...item} />}
          onEndReached={loadNextPage}
          // A new attempt is inserted at the top, where it must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <>
              {heading}
              {filterOptions.length > 0 && controls}
            </>
          }
          ListEmptyComponent={entries && emptyPlaceholder}
        />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingBottom: SPACING.sm },
  emptyPlaceholder: { paddingTop: SPACING.xxxl * 2 },
});
