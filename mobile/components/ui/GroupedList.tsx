import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';

import { ElevatedCard } from './ElevatedCard';
import { GroupHeading } from './GroupHeading';

interface GroupedListProps {
  title?: string;
  children: ReactNode;
}

/** An inset card with a separator between its children. */
export function GroupedList({ title, children }: GroupedListProps): ReactElement {
  const { palette } = useTheme();
  return (
    <View style={styles.group}>
      {title !== undefined && <GroupHeading title={title} />}
      <ElevatedCard style={styles.card}>
        {Children.map(Children.toArray(children), (child, index) => (
          <>
            {index > 0 && <View style={[styles.separator, { backgroundColor: palette.separator }]} />}
            {child}
          </>
        ))}
      </ElevatedCard>
    </View>
  );
}

/** A padded child of GroupedList, for free-form content. */
export function GroupedCell({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.cell, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { borderRadius: RADII.group },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: SPACING.lg },
  cell: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md + 2 },
});
