import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING, type Tone } from '@/theme';
import { formatQuote } from '@/utils/formatting';

import { ThemedText } from './ThemedText';

interface QuotedLineProps {
  caption: string;
  text: string;
  tone: Tone;
}

export function QuotedLine({ caption, text, tone }: QuotedLineProps): ReactElement {
  const { palette } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: palette.tint[tone] }]}>
      <ThemedText variant="caption1" color={tone}>
        {caption}
      </ThemedText>
      <ThemedText variant="subhead">{formatQuote(text)}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 2, padding: SPACING.md, borderRadius: RADII.field },
});
