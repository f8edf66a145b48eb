import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADII } from '@/theme';

import { SpringPressable, type PressProps } from './SpringPressable';
import { ThemedIcon, type IconName } from './ThemedIcon';

interface RoundButtonProps extends PressProps {
  /** The accessible name. */
  label: string;
  icon: IconName;
  fill?: 'accentFill' | 'dangerFill';
}

export function RoundButton({ label, icon, fill, ...pressProps }: RoundButtonProps): ReactElement {
  const { palette } = useTheme();
  return (
    <SpringPressable
      aria-label={label}
      style={[styles.circle, fill && { backgroundColor: palette[fill] }]}
      {...pressProps}
    >
      <ThemedIcon name={icon} size={22} color={fill ? 'onFill' : 'accent'} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: RADII.capsule },
});
