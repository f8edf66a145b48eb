import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/theme';

import { ElevatedCard } from './ElevatedCard';

/** The large card at the top of a screen. */
export function RoundedPanel({ style, ...viewProps }: ViewProps): ReactElement {
  return <ElevatedCard style={[styles.panel, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.xl, borderRadius: RADII.panel },
});
