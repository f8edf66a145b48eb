import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBarInsets } from '@/hooks/useBarInsets';
import { MIN_TARGET_SIZE, SPACING } from '@/theme';

import { BlurSurface } from './BlurSurface';

export const HEADER_HEIGHT = 56;

interface HeaderCapsuleProps {
  leadingButton: ReactNode;
  trailingButton?: ReactNode;
  children: ReactNode;
}

export function HeaderCapsule({ leadingButton, trailingButton, children }: HeaderCapsuleProps): ReactElement {
  const { top } = useBarInsets();
  return (
    <BlurSurface style={[styles.capsule, { top }]}>
      {leadingButton}
      <View style={styles.content}>{children}</View>
      <View style={styles.trailing}>{trailingButton}</View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: (HEADER_HEIGHT - MIN_TARGET_SIZE) / 2,
  },
  content: { flex: 1 },
  trailing: { width: MIN_TARGET_SIZE },
});
