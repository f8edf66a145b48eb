import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { TabPage } from '@/components/layout/TabPage';
import { TextButton } from '@/components/ui/TextButton';
import { BuiltinScenarioSection } from '@/features/scenarios/components/BuiltinScenarioSection';
import { CustomScenarioSection } from '@/features/scenarios/components/CustomScenarioSection';
import { SavedRunSection } from '@/features/scenarios/components/SavedRunSection';
import { getHomeData } from '@/features/scenarios/scenarioQueries';
import { useAccess } from '@/features/subscription/hooks/useAccess';
import { formatRemainingRuns } from '@/features/subscription/subscriptionText';
import { useStoredQuery } from '@/hooks/useDatabase';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function HomeScreen(): ReactElement {
  const navigation = useStackNavigation();
  const access = useAccess();
  const homeData = useStoredQuery(['home'], getHomeData);

  return (
    <TabPage title="Forthright" subtitle={access.isPro ? 'Pro' : formatRemainingRuns(access)}>
      {(scrollProps, heading) => (
        <ScrollView {...scrollProps}>
          {heading}
          {homeData && (
            <>
              <SavedRunSection homeData={homeData} />
              <CustomScenarioSection homeData={homeData} />
              <BuiltinScenarioSection homeData={homeData} />
              {!access.isPro && homeData.scenarios.every(({ source }) => source === 'builtin') && (
                <TextButton
                  label="Rehearse your own situation with Pro"
                  onPress={() => navigation.navigate('Paywall')}
                />
              )}
            </>
          )}
        </ScrollView>
      )}
    </TabPage>
  );
}
