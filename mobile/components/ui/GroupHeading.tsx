import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { ThemedText } from './ThemedText';

export function GroupHeading({ title }: { title: string }): ReactElement {
  return (
    <ThemedText role="heading" variant="caption1" color="secondary" style={styles.heading}>
      {title}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, letterSpacing: 0.6, textTransform: 'uppercase' },
});
