import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { ThemedText } from './ThemedText';

interface PanelHeadingProps {
  /** An avatar or an icon tile. */
  leading: ReactNode;
  title: string;
  subtitle: string;
}

export function PanelHeading({ leading, title, subtitle }: PanelHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <ThemedText role="heading" variant="title2">
          {title}
        </ThemedText>
        <ThemedText variant="subhead" color="secondary">
          {subtitle}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
