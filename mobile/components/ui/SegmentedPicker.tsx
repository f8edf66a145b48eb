import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';

import { SpringPressable } from './SpringPressable';
import { ThemedText } from './ThemedText';

interface SegmentedPickerProps<Value extends string | number> {
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedPicker<Value extends string | number>({
  label,
  values,
  valueLabels,
  selectedValue,
  onSelect,
}: SegmentedPickerProps<Value>): ReactElement {
  const { palette } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.tint.secondary }]}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <SpringPressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            hasSelectionHaptic
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && { backgroundColor: palette.fieldFill, boxShadow: palette.cardShadow },
              ]}
            >
              <ThemedText variant="subheadStrong" color={isSelected ? 'accent' : 'secondary'} isCentered>
                {valueLabels[value]}
              </ThemedText>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.group },
  segment: { flexGrow: 1, minWidth: '33%', padding: SPACING.xs },
  thumb: { padding: SPACING.sm, borderRadius: RADII.card },
});
