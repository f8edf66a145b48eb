import { PHASES, type Phase } from '@forthright/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BlurSurface } from '@/components/layout/BlurSurface';
import { ThemedText } from '@/components/ui/ThemedText';
import { useTheme } from '@/hooks/useTheme';
import { RADII } from '@/theme';

export const PHASE_INDICATOR_HEIGHT = 28;

interface PhaseIndicatorProps {
  currentPhase: Phase;
  phaseLabels: Record<Phase, string>;
  style: StyleProp<ViewStyle>;
}

export function PhaseIndicator({ currentPhase, phaseLabels, style }: PhaseIndicatorProps): ReactElement {
  const { palette } = useTheme();
  const label = `Phase ${PHASES.indexOf(currentPhase) + 1} of ${PHASES.length}: ${phaseLabels[currentPhase]}`;
  return (
    <BlurSurface accessible role="img" aria-label={label} style={[styles.track, style]}>
      {PHASES.map((phase) => {
        const isCurrent = phase === currentPhase;
        return (
          <View key={phase} style={[styles.step, isCurrent && { backgroundColor: palette.accentFill }]}>
            <ThemedText variant="caption2" color={isCurrent ? 'onFill' : 'secondary'} numberOfLines={1}>
              {phaseLabels[phase]}
            </ThemedText>
          </View>
        );
      })}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: PHASE_INDICATOR_HEIGHT, padding: 3 },
  step: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
});
