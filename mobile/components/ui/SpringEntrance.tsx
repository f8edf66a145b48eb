import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPACING, SPRINGS } from '@/theme';

interface SpringEntranceProps extends ViewProps {
  initialOffsetY?: number;
}

/** Fades and slides its children in when it mounts. */
export function SpringEntrance({
  initialOffsetY = SPACING.md,
  style,
  ...viewProps
}: SpringEntranceProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, SPRINGS.slide)), [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * initialOffsetY }],
  }));
  return <Animated.View style={[style, entranceStyle]} {...viewProps} />;
}
