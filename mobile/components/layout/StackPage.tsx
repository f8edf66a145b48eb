import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { RoundButton } from '@/components/ui/RoundButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { useBarInsets } from '@/hooks/useBarInsets';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { SPACING } from '@/theme';

import { BlurScope, BlurSurface } from './BlurSurface';
import { GradientBackground } from './GradientBackground';
import { HEADER_HEIGHT, HeaderCapsule } from './HeaderCapsule';
import { TopEdgeFade } from './TopEdgeFade';

/** Keeps the hint under a focused field above the keyboard. */
const FIELD_KEYBOARD_OFFSET = 64;

interface StackPageProps {
  title: string;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  headerButton?: ReactNode;
  /** The content of a floating bar that stays in view. */
  actions?: ReactNode;
  /** Scrolls the focused field above the keyboard. Excludes scrollViewRef. */
  hasTextFields?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A pushed screen, whose content scrolls under a floating header and action bar. */
export function StackPage({
  title,
  isModal = false,
  headerButton,
  actions,
  hasTextFields = false,
  scrollViewRef,
  children,
}: StackPageProps): ReactElement {
  const navigation = useNavigation();
  const { top, bottom } = useBarInsets();
  const [actionBarHeight, handleActionBarLayout] = useMeasuredSize('height');

  const padding = {
    paddingTop: top + HEADER_HEIGHT + SPACING.lg,
    paddingBottom: bottom + actionBarHeight + SPACING.xl,
  };
  const content = <View style={[styles.content, padding]}>{children}</View>;
  const bars = (
    <>
      <TopEdgeFade coveredHeight={top} />
      <HeaderCapsule
        leadingButton={
          <RoundButton
            label={isModal ? 'Close' : 'Back'}
            icon={isModal ? 'x' : 'chevron-left'}
            onPress={navigation.goBack}
          />
        }
        trailingButton={headerButton}
      >
        <ThemedText role="heading" variant="headline" numberOfLines={1} isCentered>
          {title}
        </ThemedText>
      </HeaderCapsule>
      {actions !== undefined && (
        <BlurSurface onLayout={handleActionBarLayout} style={[styles.actionBar, { bottom }]}>
          {actions}
        </BlurSurface>
      )}
    </>
  );

  return (
    <GradientBackground>
      <BlurScope bars={bars}>
        {hasTextFields ? (
          <KeyboardAwareScrollView bottomOffset={FIELD_KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
            {content}
          </KeyboardAwareScrollView>
        ) : (
          <ScrollView ref={scrollViewRef} tabIndex={0} contentContainerStyle={styles.scrollContent}>
            {content}
          </ScrollView>
        )}
      </BlurScope>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg },
  actionBar: { position: 'absolute', left: SPACING.md, right: SPACING.md, gap: SPACING.sm, padding: SPACING.sm + 2 },
});
