import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { BlurScope } from '@/components/layout/BlurSurface';
import { CapsuleTabBar } from '@/components/layout/CapsuleTabBar';
import { GradientBackground } from '@/components/layout/GradientBackground';
import { ScreenErrorBoundary } from '@/components/layout/ScreenErrorBoundary';
import type { ScreenProps } from '@/types/navigation';

import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { SettingsScreen } from './SettingsScreen';

export function TabsScreen({ navigation, route }: ScreenProps<'Tabs'>): ReactElement {
  const { tab: selectedTab, historyScenarioId } = route.params;

  // Android's back action returns to Home before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || selectedTab === 'home') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        navigation.setParams({ tab: 'home' });
        return true;
      });
      return () => subscription.remove();
    }, [navigation, selectedTab]),
  );

  return (
    <GradientBackground>
      <BlurScope bars={<CapsuleTabBar selectedTab={selectedTab} onSelect={(tab) => navigation.setParams({ tab })} />}>
        {/* Only Home stays mounted: a hidden FlashList measures as empty, and loads every page. */}
        <View style={selectedTab === 'home' ? styles.selectedTab : styles.hiddenTab}>
          <ScreenErrorBoundary>
            <HomeScreen />
          </ScreenErrorBoundary>
        </View>
        {selectedTab === 'history' && (
          <ScreenErrorBoundary>
            <HistoryScreen
              requestedScenarioId={historyScenarioId}
              onSelectScenario={(scenarioId) => navigation.setParams({ historyScenarioId: scenarioId })}
            />
          </ScreenErrorBoundary>
        )}
        {selectedTab === 'settings' && (
          <ScreenErrorBoundary>
            <SettingsScreen />
          </ScreenErrorBoundary>
        )}
      </BlurScope>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  selectedTab: { flex: 1 },
  hiddenTab: { display: 'none' },
});
