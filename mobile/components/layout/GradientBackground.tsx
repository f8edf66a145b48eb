import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const HIGHLIGHTS = [
  { cx: '100%', cy: '30%', rx: '75%', ry: '26%' },
  { cx: '0%', cy: '70%', rx: '65%', ry: '24%' },
  { cx: '90%', cy: '102%', rx: '60%', ry: '18%' },
];

export function GradientBackground({ children }: { children?: ReactNode }): ReactElement {
  const { gradient, highlight } = useTheme().palette;
  const highlightId = useId();
  return (
    <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.fill}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={highlightId}>
              <Stop offset={0} stopColor={highlight.color} stopOpacity={highlight.opacity} />
              <Stop offset={1} stopColor={highlight.color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          {HIGHLIGHTS.map((geometry) => (
            <Ellipse key={geometry.cy} {...geometry} fill={`url(#${highlightId})`} />
          ))}
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
