import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { BlurScope } from '@/components/layout/BlurSurface';
import { CapsuleTabBar } from '@/components/layout/CapsuleTabBar';
import { GradientBackground } from '@/components/layout/GradientBackground';
import { ScreenErrorBoundary } from '@/components/layout/ScreenErrorBoundary';
import type { ScreenProps } from '@/types/navigation';

import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { SettingsScreen } from './SettingsScreen';

/** Mounts its children when first selected, then keeps them mounted, which preserves their state. */
function LazyTab({ isSelected, children }: { isSelected: boolean; children: ReactNode }): ReactElement {
  const [hasBeenSelected, setHasBeenSelected] = useState(isSelected);
  if (isSelected && !hasBeenSelected) setHasBeenSelected(true);
  return (
    <View style={isSelected ? styles.selectedTab : styles.hiddenTab}>
      {hasBeenSelected && <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    </View>
  );
}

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
        <LazyTab isSelected={selectedTab === 'home'}>
          <HomeScreen />
        </LazyTab>
        <LazyTab isSelected={selectedTab === 'history'}>
          <HistoryScreen
            requestedScenarioId={historyScenarioId}
            onSelectScenario={(scenarioId) => navigation.setParams({ historyScenarioId: scenarioId })}
          />
        </LazyTab>
        <LazyTab isSelected={selectedTab === 'settings'}>
          <SettingsScreen />
        </LazyTab>
      </BlurScope>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  selectedTab: { flex: 1 },
  hiddenTab: { display: 'none' },
});
