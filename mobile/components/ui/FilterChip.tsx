import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';

import { SpringPressable } from './SpringPressable';
import { ThemedText } from './ThemedText';

interface FilterChipProps {
  label: string;
  count?: number;
  isSelected: boolean;
  onSelect(): void;
}

export function FilterChip({ label, count, isSelected, onSelect }: FilterChipProps): ReactElement {
  const { palette } = useTheme();
  const surfaceStyle = isSelected
    ? { backgroundColor: palette.accentFill }
    : { backgroundColor: palette.cardFill, boxShadow: palette.cardShadow };

  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      hasSelectionHaptic
      onPress={onSelect}
    >
      <View style={[styles.chip, surfaceStyle]}>
        <ThemedText variant="subheadStrong" color={isSelected ? 'onFill' : 'primary'}>
          {label}
        </ThemedText>
        {count !== undefined && (
          <ThemedText variant="footnote" color={isSelected ? 'onFill' : 'secondary'}>
            {count}
          </ThemedText>
        )}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.capsule,
  },
});
