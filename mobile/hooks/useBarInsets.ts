import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

/** Returns the distance of a floating bar from the top and the bottom edge of the screen. */
export function useBarInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top: top + SPACING.sm, bottom: Math.max(bottom + SPACING.xs, SPACING.md) };
}
