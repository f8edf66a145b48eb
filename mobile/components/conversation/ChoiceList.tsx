import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ElevatedCard } from '@/components/ui/ElevatedCard';
import { SpringEntrance } from '@/components/ui/SpringEntrance';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { MIN_TARGET_SIZE, SPACING } from '@/theme';
import type { ScriptChoice } from '@/types/script';

interface ChoiceListProps {
  label: string;
  choices: readonly ScriptChoice[];
  onSelect(choice: ScriptChoice): void;
}

export function ChoiceList({ label, choices, onSelect }: ChoiceListProps): ReactElement {
  return (
    <SpringEntrance role="group" aria-label={label} style={styles.list}>
      {choices.map((choice) => (
        <SpringPressable key={choice.text} aria-label={choice.text} hasMountDelay onPress={() => onSelect(choice)}>
          <ElevatedCard style={styles.card}>
            <ThemedText variant="subhead" style={styles.text}>
              {choice.text}
            </ThemedText>
            <ThemedIcon name="arrow-up-right" size={16} color="accent" />
          </ElevatedCard>
        </SpringPressable>
      ))}
    </SpringEntrance>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm + 1,
  },
  text: { flex: 1 },
});
