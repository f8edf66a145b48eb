import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { PALETTES, SPACING, TILE_COLORS } from '@/theme';

import { ModeSwitch } from './ModeSwitch';
import { FAKE_BILLING_MODES } from '../fakes/fakeBilling';
import { FAKE_RELAY_MODES } from '../fakes/fakeRelay';
import type { FakeServices } from '../fakes/fakeServices';
import { FAKE_SPEECH_MODES } from '../fakes/fakeSpeechRecognizer';

/** A day back, the present, past the entitlement cache's lifetime, and the next quota week. */
const CLOCK_OFFSETS_HOURS = [-24, 0, 73, 168];

/** A handle at the right edge of the screen, which opens the switches of the fakes. */
export function DevMenu({
  services: { billing, relay, speechRecognizer, clock },
}: {
  services: FakeServices;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={SPACING.md}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <ThemedIcon name="tool" size={11} color="onFill" />
      </Pressable>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]}>
      <ScrollView contentContainerStyle={styles.switches}>
        <ModeSwitch title="Billing" modes={FAKE_BILLING_MODES} getMode={billing.getMode} setMode={billing.setMode} />
        <ModeSwitch title="Relay" modes={FAKE_RELAY_MODES} getMode={relay.getMode} setMode={relay.setMode} />
        <ModeSwitch
          title="Speech"
          modes={FAKE_SPEECH_MODES}
          getMode={speechRecognizer.getMode}
          setMode={speechRecognizer.setMode}
        />
        <ModeSwitch
          title="Clock offset in hours"
          modes={CLOCK_OFFSETS_HOURS}
          getMode={clock.getOffsetHours}
          setMode={clock.setOffsetHours}
        />
      </ScrollView>
      <CapsuleButton label="Close dev menu" onPress={() => setIsOpen(false)} style={styles.closeButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    paddingHorizontal: 2,
    paddingVertical: SPACING.lg,
    borderTopLeftRadius: SPACING.sm,
    borderBottomLeftRadius: SPACING.sm,
    backgroundColor: TILE_COLORS.gray,
    opacity: 0.55,
  },
  panel: { paddingVertical: SPACING.xxxl, backgroundColor: PALETTES.light.sheetFill },
  switches: { gap: SPACING.lg, padding: SPACING.xl },
  closeButton: { marginHorizontal: SPACING.xl },
});
