import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useHasDelayElapsed } from '@/hooks/useHasDelayElapsed';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, SPRINGS } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

const DOUBLE_TAP_INTERVAL_MS = 300;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressProps {
  onPress(): void;
  disabled?: boolean;
  /** For a control that appears where the user has just tapped: ignores the second tap of a double tap. */
  hasMountDelay?: boolean;
}

interface SpringPressableProps extends PressProps, Omit<PressableProps, keyof PressProps | 'style'> {
  hasSelectionHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SpringPressable({
  onPress,
  disabled = false,
  hasMountDelay = false,
  hasSelectionHaptic = false,
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const hasDelayElapsed = useHasDelayElapsed(hasMountDelay ? DOUBLE_TAP_INTERVAL_MS : 0);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : interpolate(pressProgress.get(), [0, 1], [1, 0.8]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, 0.97]) }],
  }));

  function handlePress(): void {
    if (hasSelectionHaptic) playSelectionHaptic();
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled || !hasDelayElapsed}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRINGS.press))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRINGS.press))}
      style={[styles.target, style, pressStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
});
