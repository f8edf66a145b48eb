import { BlurTargetView, BlurView } from 'expo-blur';
import { createContext, useContext, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MaxFontScaleContext } from '@/components/ui/ThemedText';
import { useTheme } from '@/hooks/useTheme';
import { MAX_BAR_FONT_SCALE, RADII } from '@/theme';

const BLUR_INTENSITY = 40;

const BlurTargetContext = createContext<RefObject<View | null> | undefined>(undefined);

export interface BlurScopeProps {
  /** The floating bars. On Android a BlurSurface must be outside the view that it blurs, and mount after it. */
  bars?: ReactNode;
  children?: ReactNode;
}

/** Makes `children` the content that each BlurSurface in `bars` blurs. */
export function BlurScope({ bars, children }: BlurScopeProps): ReactElement {
  const blurTarget = useRef<View>(null);
  return (
    <View style={styles.fill}>
      <BlurTargetView ref={blurTarget} style={styles.fill}>
        {children}
      </BlurTargetView>
      <BlurTargetContext value={blurTarget}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{bars}</MaxFontScaleContext>
      </BlurTargetContext>
    </View>
  );
}

export function BlurSurface({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { scheme, palette } = useTheme();
  return (
    <View style={[styles.surface, { boxShadow: palette.barShadow }, style]} {...viewProps}>
      <BlurView
        blurTarget={useContext(BlurTargetContext)}
        blurMethod="dimezisBlurViewSdk31Plus"
        tint={scheme}
        intensity={BLUR_INTENSITY}
        style={[StyleSheet.absoluteFill, styles.blur]}
      >
        <View style={[styles.fill, { backgroundColor: palette.barFill }]} />
      </BlurView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // zIndex creates a stacking context. Without one, the native renderer moves `blur` behind the whole screen.
  surface: { zIndex: 0, borderRadius: RADII.sheet },
  blur: { zIndex: -1, overflow: 'hidden', borderRadius: RADII.sheet },
});
