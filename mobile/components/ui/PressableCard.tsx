import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACING } from '@/theme';

import { ElevatedCard } from './ElevatedCard';
import { SpringPressable } from './SpringPressable';
import { ThemedText } from './ThemedText';

interface PressableCardProps extends AccessibilityProps {
  leading: ReactNode;
  title: string;
  /** The details under the title. */
  children: ReactNode;
  trailing: ReactNode;
  onPress(): void;
}

/** One item of a tab's list. */
export function PressableCard({
  leading,
  title,
  children,
  trailing,
  ...pressableProps
}: PressableCardProps): ReactElement {
  return (
    <SpringPressable {...pressableProps}>
      <ElevatedCard style={styles.card}>
        {leading}
        <View style={styles.text}>
          <ThemedText variant="headline">{title}</ThemedText>
          {children}
        </View>
        {trailing}
      </ElevatedCard>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
