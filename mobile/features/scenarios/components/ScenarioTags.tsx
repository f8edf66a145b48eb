import { DIFFICULTIES } from '@forthright/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusTag } from '@/components/ui/StatusTag';
import { ThemedText } from '@/components/ui/ThemedText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';
import type { Scenario } from '@/types/scenario';

import { CATEGORY_LABELS, describeDifficulty, DIFFICULTY_LABELS } from '../scenarioLabels';

export function ScenarioTags({ scenario: { category, difficulty } }: { scenario: Scenario }): ReactElement {
  const dotColor = useTheme().palette.text.secondary;
  return (
    <WrappingRow>
      <StatusTag label={CATEGORY_LABELS[category]} />
      <View accessible role="img" aria-label={describeDifficulty(difficulty)} style={styles.difficulty}>
        {DIFFICULTIES.map((level) => (
          <View
            key={level}
            style={[styles.dot, { borderColor: dotColor }, level <= difficulty && { backgroundColor: dotColor }]}
          />
        ))}
        <ThemedText variant="footnote" color="secondary" style={styles.label}>
          {DIFFICULTY_LABELS[difficulty]}
        </ThemedText>
      </View>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  difficulty: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 7, height: 7, borderWidth: 1, borderRadius: RADII.capsule },
  label: { marginLeft: SPACING.xs },
});
