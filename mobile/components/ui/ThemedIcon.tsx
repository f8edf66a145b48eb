import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { TextColor } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface ThemedIconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the surrounding control provides the accessible name. */
export function ThemedIcon({ name, size = 20, color = 'primary' }: ThemedIconProps): ReactElement {
  const { palette } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={palette.text[color]} />;
}
