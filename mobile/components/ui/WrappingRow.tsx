import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme';

type WrappingRowProps = ViewProps & Pick<ViewStyle, 'justifyContent'>;

/** A row whose items move to the next line when large text makes them too wide. */
export function WrappingRow({ justifyContent, style, ...viewProps }: WrappingRowProps): ReactElement {
  return <View style={[styles.row, { justifyContent }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
