import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';

import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface StatusPlaceholderProps {
  /** Without an icon, the circle holds a spinner. */
  icon?: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  /** The actions. */
  children?: ReactNode;
}

/** The empty, loading or error state of a list or a screen. */
export function StatusPlaceholder({
  icon,
  title,
  message,
  isError = false,
  children,
}: StatusPlaceholderProps): ReactElement {
  const { palette } = useTheme();
  const tone = isError ? 'danger' : 'accent';
  useAnnouncement(isError ? title : undefined);

  return (
    <View style={styles.placeholder}>
      <View style={[styles.circle, { backgroundColor: palette.tint[tone] }]}>
        {icon ? (
          <ThemedIcon name={icon} size={26} color={tone} />
        ) : (
          <ActivityIndicator aria-hidden color={palette.text.accent} />
        )}
      </View>
      <ThemedText variant="headline" isCentered>
        {title}
      </ThemedText>
      {message !== undefined && (
        <ThemedText variant="subhead" color="secondary" isCentered>
          {message}
        </ThemedText>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, padding: SPACING.xl },
  circle: {
    width: 60,
    height: 60,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.capsule,
  },
  actions: { alignSelf: 'center', gap: SPACING.sm, minWidth: 180, maxWidth: '100%', marginTop: SPACING.md },
});
