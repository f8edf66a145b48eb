import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withRepeat, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { RADII, type Tone } from '@/theme';

const PULSE_DURATION_MS = 480;

export function PulsingDot({ tone, delayMs = 0 }: { tone: Tone; delayMs?: number }): ReactElement {
  const { palette } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: PULSE_DURATION_MS }), -1, true)));
  }, [delayMs, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, { backgroundColor: palette.text[tone] }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADII.capsule },
});
