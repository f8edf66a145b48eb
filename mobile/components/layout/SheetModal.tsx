import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/ui/RoundButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { useBarInsets } from '@/hooks/useBarInsets';
import { useTheme } from '@/hooks/useTheme';
import { hideSheet, removeSheet, useSheetStore } from '@/store/sheetStore';
import { RADII, SPACING } from '@/theme';

const OPEN_DURATION_MS = 240;
const CLOSE_DURATION_MS = 160;

/** The app's only modal. `showSheet` provides its content. */
export function SheetModal(): ReactElement | null {
  const { sheet, isVisible } = useSheetStore();
  const { palette } = useTheme();
  const { top, bottom } = useBarInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();

  if (!sheet) return null;
  return (
    <Modal
      aria-label={sheet.title}
      isVisible={isVisible}
      onBackButtonPress={hideSheet}
      customBackdrop={<Pressable aria-hidden tabIndex={-1} onPress={hideSheet} style={styles.backdrop} />}
      onModalHide={removeSheet}
      animationIn={isMotionReduced ? 'fadeIn' : 'fadeInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'fadeOutDown'}
      animationInTiming={OPEN_DURATION_MS}
      animationOutTiming={CLOSE_DURATION_MS}
      backdropTransitionInTiming={OPEN_DURATION_MS}
      backdropTransitionOutTiming={CLOSE_DURATION_MS}
      backdropOpacity={0.45}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={[styles.modal, { paddingTop: top + SPACING.xl, paddingBottom: bottom }]}
    >
      <View
        onAccessibilityEscape={hideSheet}
        style={[styles.sheet, { backgroundColor: palette.sheetFill, boxShadow: palette.barShadow }]}
      >
        <View style={styles.header}>
          <ThemedText role="heading" variant="title2" style={styles.title}>
            {sheet.title}
          </ThemedText>
          <RoundButton label="Close" icon="x" onPress={hideSheet} />
        </View>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {sheet.content}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black' },
  modal: { justifyContent: 'flex-end', margin: 0, paddingHorizontal: SPACING.sm },
  sheet: { flexShrink: 1, overflow: 'hidden', borderRadius: RADII.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.lg,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.xs },
});
