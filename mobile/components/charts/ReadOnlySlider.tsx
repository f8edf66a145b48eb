import { MAX_SCORE } from '@forthright/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedCell } from '@/components/ui/GroupedList';
import { ThemedText } from '@/components/ui/ThemedText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useTheme } from '@/hooks/useTheme';
import { RADII } from '@/theme';

import { AxisLabels } from './AxisLabels';

const THUMB_SIZE = 20;

interface ReadOnlySliderProps {
  label: string;
  score: number;
  minLabel: string;
  maxLabel: string;
}

export function ReadOnlySlider({ label, score, minLabel, maxLabel }: ReadOnlySliderProps): ReactElement {
  const { palette } = useTheme();
  const thumbColors = { backgroundColor: palette.text.accent, borderColor: palette.fieldFill };
  return (
    <GroupedCell
      accessible
      role="img"
      aria-label={`${label}: ${score} of ${MAX_SCORE}, on a scale from ${minLabel} to ${maxLabel}`}
    >
      <WrappingRow justifyContent="space-between">
        <ThemedText variant="subheadStrong">{label}</ThemedText>
        <ThemedText variant="subheadStrong">{score}</ThemedText>
      </WrappingRow>
      <View style={styles.slider}>
        <View style={[styles.track, { backgroundColor: palette.tint.secondary }]} />
        <View style={{ flexGrow: score }} />
        <View style={[styles.thumb, thumbColors]} />
        <View style={{ flexGrow: MAX_SCORE - score }} />
      </View>
      <AxisLabels minLabel={minLabel} maxLabel={maxLabel} />
    </GroupedCell>
  );
}

const styles = StyleSheet.create({
  slider: { flexDirection: 'row', alignItems: 'center' },
  track: { position: 'absolute', width: '100%', height: 8, borderRadius: RADII.capsule },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderWidth: 3, borderRadius: RADII.capsule },
});
