import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export const FADE_HEIGHT = 16;

/** Hides content that scrolls into the top `coveredHeight` points, where it would collide with the status bar. */
export function TopEdgeFade({ coveredHeight }: { coveredHeight: number }): ReactElement {
  const [color] = useTheme().palette.gradient;
  const transparentColor = `${color}00`;
  const height = coveredHeight + FADE_HEIGHT;
  return (
    <LinearGradient
      colors={[color, transparentColor]}
      locations={[coveredHeight / height, 1]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
