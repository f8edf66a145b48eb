import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme';

import { SpringPressable, type PressProps } from './SpringPressable';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface TextButtonProps extends PressProps {
  label: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({ label, icon, style, ...pressProps }: TextButtonProps): ReactElement {
  return (
    <SpringPressable aria-label={label} style={[styles.row, style]} {...pressProps}>
      {icon && <ThemedIcon name={icon} size={16} color="accent" />}
      <ThemedText variant="subheadStrong" color="accent" style={styles.label}>
        {label}
      </ThemedText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2, flexShrink: 1, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
