import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { CONTROL_HEIGHT, RADII, SPACING, type TextColor } from '@/theme';
import { selectStyles } from '@/utils/selectStyles';

import { SpringPressable, type PressProps } from './SpringPressable';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export type ButtonEmphasis = 'primary' | 'secondary' | 'destructive';

interface CapsuleButtonProps extends PressProps {
  label: string;
  emphasis?: ButtonEmphasis;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonEmphasis, TextColor> = {
  primary: 'onFill',
  secondary: 'accent',
  destructive: 'danger',
};

export function CapsuleButton({
  label,
  emphasis = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  style,
  ...pressProps
}: CapsuleButtonProps): ReactElement {
  const { palette } = useTheme();
  const fills = { primary: palette.accentFill, secondary: palette.tint.accent, destructive: palette.tint.danger };
  const labelColor = LABEL_COLORS[emphasis];

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      style={[selectStyles(styles, { capsule: true, tall: !isCompact }), { backgroundColor: fills[emphasis] }, style]}
      {...pressProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette.text[labelColor]} />}
      {icon && !isBusy && <ThemedIcon name={icon} size={18} color={labelColor} />}
      <ThemedText variant={isCompact ? 'subheadStrong' : 'headline'} color={labelColor} isCentered style={styles.label}>
        {label}
      </ThemedText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.capsule,
  },
  tall: { minHeight: CONTROL_HEIGHT },
  label: { flexShrink: 1 },
});
