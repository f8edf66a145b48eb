import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING, type Tone } from '@/theme';

import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface InlineMessageProps {
  message: string;
  tone: Tone;
  /** Announced in place of a message that changes with each keystroke. */
  announcement?: string;
}

/** A message beside the control that it concerns. The screen reader announces it. */
export function InlineMessage({ message, tone, announcement = message }: InlineMessageProps): ReactElement {
  const { palette } = useTheme();
  useAnnouncement(announcement);
  return (
    <View style={[styles.box, { backgroundColor: palette.tint[tone] }]}>
      <ThemedIcon name={tone === 'danger' ? 'alert-circle' : 'info'} size={16} color={tone} />
      <ThemedText variant="footnoteStrong" color={tone} style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  message: { flexShrink: 1 },
});
