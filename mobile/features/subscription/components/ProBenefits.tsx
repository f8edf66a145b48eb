import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/ColorTile';
import type { IconName } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { BUILTIN_SCENARIOS } from '@/features/scenarios/builtinScenarios';
import { SPACING, type TileColor } from '@/theme';

const BENEFITS: readonly { icon: IconName; color: TileColor; text: string }[] = [
  { icon: 'message-circle', color: 'teal', text: 'A live counterpart who reacts to your exact words' },
  { icon: 'edit-3', color: 'purple', text: 'Rehearse your own real conversation' },
  { icon: 'unlock', color: 'orange', text: `All ${BUILTIN_SCENARIOS.length} scenarios` },
  { icon: 'repeat', color: 'green', text: 'Unlimited runs and retries' },
];

export function ProBenefits(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, color, text }) => (
        <View key={icon} style={styles.row}>
          <IconTile icon={icon} color={color} size="small" />
          <ThemedText variant="subhead" style={styles.text}>
            {text}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
