import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SpringEntrance } from '@/components/ui/SpringEntrance';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { ThemedIcon, type IconName } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBarInsets } from '@/hooks/useBarInsets';
import { useTheme } from '@/hooks/useTheme';
import { dismissNotice, useNoticeStore, type Notice } from '@/store/noticeStore';
import { RADII, SPACING } from '@/theme';

import { HEADER_HEIGHT } from './HeaderCapsule';

const NOTICE_DURATION_MS = 5000;
const NOTICE_ICONS: Record<Notice['tone'], IconName> = {
  accent: 'info',
  success: 'check-circle',
  danger: 'alert-circle',
};

export function NoticeBanner(): ReactElement | null {
  const { notice } = useNoticeStore();
  const { palette } = useTheme();
  const { top } = useBarInsets();
  useAnnouncement(notice?.message);
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(dismissNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <SpringEntrance key={notice.message} initialOffsetY={-HEADER_HEIGHT} style={[styles.position, { top }]}>
      <SpringPressable
        aria-label={notice.message}
        accessibilityHint="Dismisses this message"
        onPress={dismissNotice}
        style={[styles.card, { backgroundColor: palette.fieldFill, boxShadow: palette.barShadow }]}
      >
        <ThemedIcon name={NOTICE_ICONS[notice.tone]} color={notice.tone} />
        <ThemedText variant="subheadStrong" style={styles.message}>
          {notice.message}
        </ThemedText>
      </SpringPressable>
    </SpringEntrance>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SPACING.md, right: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEADER_HEIGHT,
    padding: SPACING.lg,
    borderRadius: RADII.group,
  },
  message: { flex: 1 },
});
