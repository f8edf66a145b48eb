import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADII } from '@/theme';

export function ElevatedCard({ style, ...viewProps }: ViewProps): ReactElement {
  const { palette } = useTheme();
  const surfaceStyle = { backgroundColor: palette.cardFill, boxShadow: palette.cardShadow, borderRadius: RADII.card };
  return <View style={[surfaceStyle, style]} {...viewProps} />;
}
