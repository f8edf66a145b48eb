import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { ActionCaption } from '@/components/layout/ActionCaption';
import { GradientBackground } from '@/components/layout/GradientBackground';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { SpringEntrance } from '@/components/ui/SpringEntrance';
import { ThemedText } from '@/components/ui/ThemedText';
import { OnboardingCards } from '@/features/onboarding/components/OnboardingCards';
import { useSettingsUpdate } from '@/features/settings/hooks/useSettings';
import { PRIVACY_NOTE } from '@/features/settings/privacyText';
import { useBarInsets } from '@/hooks/useBarInsets';
import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';

export function OnboardingScreen(): ReactElement {
  const { palette } = useTheme();
  const { top, bottom } = useBarInsets();
  const updateAction = useSettingsUpdate();
  return (
    <GradientBackground>
      <ScrollView tabIndex={0} style={{ marginTop: top }} contentContainerStyle={styles.scrollContent}>
        <SpringEntrance style={styles.content}>
          <View style={styles.heading}>
            <View style={[styles.iconFrame, { boxShadow: palette.barShadow }]}>
              <Image aria-hidden source={require('@/assets/icons/icon.png')} style={styles.icon} />
            </View>
            <ThemedText role="heading" variant="largeTitle">
              Forthright
            </ThemedText>
            <ThemedText color="secondary" isCentered>
              Have the hard conversation here first.
            </ThemedText>
          </View>
          <OnboardingCards />
        </SpringEntrance>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottom + SPACING.sm }]}>
        <ActionCaption text={PRIVACY_NOTE} />
        <CapsuleButton label="Start" onPress={() => updateAction.run({ onboardingDone: true })} />
      </View>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: SPACING.xxl, padding: SPACING.lg },
  heading: { alignItems: 'center', gap: SPACING.xs },
  iconFrame: { marginBottom: SPACING.md, borderRadius: RADII.card },
  icon: { width: 76, height: 76, borderRadius: RADII.card },
  footer: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
