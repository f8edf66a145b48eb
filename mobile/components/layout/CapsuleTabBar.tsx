import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { ThemedIcon, type IconName } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { useBarInsets } from '@/hooks/useBarInsets';
import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING, SPRINGS, TAB_BAR_HEIGHT, TAB_BAR_INSET } from '@/theme';
import type { TabName } from '@/types/navigation';

import { BlurSurface } from './BlurSurface';

const TABS: readonly { name: TabName; label: string; icon: IconName }[] = [
  { name: 'home', label: 'Home', icon: 'message-circle' },
  { name: 'history', label: 'History', icon: 'clock' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];

interface CapsuleTabBarProps {
  selectedTab: TabName;
  onSelect(tab: TabName): void;
}

export function CapsuleTabBar({ selectedTab, onSelect }: CapsuleTabBarProps): ReactElement {
  const { palette } = useTheme();
  const { bottom } = useBarInsets();
  const selectedIndex = TABS.findIndex((tab) => tab.name === selectedTab);
  const pillIndex = useDerivedValue(() => withSpring(selectedIndex, SPRINGS.slide));
  const pillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${pillIndex.get() * 100}%` }] }));

  return (
    <BlurSurface style={[styles.bar, { bottom }]}>
      <View role="tablist" style={styles.row}>
        <Animated.View style={[styles.pill, { backgroundColor: palette.tint.accent }, pillStyle]} />
        {TABS.map(({ name, label, icon }) => {
          const isSelected = name === selectedTab;
          const color = isSelected ? 'accent' : 'secondary';
          return (
            <SpringPressable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              hasSelectionHaptic
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <ThemedIcon name={icon} size={22} color={color} />
              <ThemedText variant="caption2" color={color}>
                {label}
              </ThemedText>
            </SpringPressable>
          );
        })}
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: TAB_BAR_INSET,
    right: TAB_BAR_INSET,
    height: TAB_BAR_HEIGHT,
    padding: SPACING.xs + 1,
  },
  row: { flex: 1, flexDirection: 'row' },
  pill: { position: 'absolute', width: `${100 / TABS.length}%`, height: '100%', borderRadius: RADII.capsule },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
});
