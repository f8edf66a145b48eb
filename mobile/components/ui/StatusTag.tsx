import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING, type Tone } from '@/theme';

import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface StatusTagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusTag({ label, tone = 'secondary', icon }: StatusTagProps): ReactElement {
  const { palette } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: palette.tint[tone] }]}>
      {icon && <ThemedIcon name={icon} size={12} color={tone} />}
      <ThemedText variant="caption1" color={tone} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.field,
  },
  label: { flexShrink: 1 },
});
