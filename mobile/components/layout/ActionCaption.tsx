import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/theme';

/** The line in an action bar that says what the action costs or needs. */
export function ActionCaption({ text }: { text: string }): ReactElement {
  return (
    <ThemedText variant="footnote" color="secondary" isCentered style={styles.caption}>
      {text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.sm },
});
