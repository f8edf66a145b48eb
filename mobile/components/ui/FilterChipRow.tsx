import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { FilterChip } from './FilterChip';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count: number;
}

interface FilterChipRowProps<Value> {
  label: string;
  options: readonly FilterOption<Value>[];
  /** Undefined selects the "All" chip. */
  selectedValue: Value | undefined;
  onSelect(value: Value | undefined): void;
}

export function FilterChipRow<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: FilterChipRowProps<Value>): ReactElement {
  const allOption = { value: undefined, label: 'All', count: options.reduce((sum, { count }) => sum + count, 0) };
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {[allOption, ...options].map((option) => (
          <FilterChip
            key={option.value ?? 'all'}
            label={option.label}
            count={option.count}
            isSelected={option.value === selectedValue}
            onSelect={() => onSelect(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the chips scroll to the screen's edge, and keep their shadows from being clipped.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
