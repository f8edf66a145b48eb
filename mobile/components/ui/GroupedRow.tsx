import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { CONTROL_HEIGHT, SPACING, type TileColor } from '@/theme';
import { joinLabels } from '@/utils/formatting';

import { IconTile } from './ColorTile';
import { SpringPressable } from './SpringPressable';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface GroupedRowProps {
  icon: IconName;
  iconColor: TileColor;
  title: string;
  subtitle?: string;
  value?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Without it, the row only displays information. */
  onPress?(): void;
}

export function GroupedRow({
  icon,
  iconColor,
  title,
  subtitle,
  value,
  isDestructive = false,
  isBusy = false,
  onPress,
}: GroupedRowProps): ReactElement {
  const { palette } = useTheme();
  const content = (
    <>
      <IconTile icon={icon} color={iconColor} size="small" />
      <View style={styles.text}>
        <ThemedText color={isDestructive ? 'danger' : 'primary'}>{title}</ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="footnote" color="secondary">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {value !== undefined && <ThemedText variant="headline">{value}</ThemedText>}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <SpringPressable
      aria-label={joinLabels([title, subtitle, value])}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.text.secondary} />
      ) : (
        <ThemedIcon name="chevron-right" size={18} color="secondary" />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
