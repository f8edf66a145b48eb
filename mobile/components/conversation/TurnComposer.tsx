import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BlurSurface } from '@/components/layout/BlurSurface';
import { PulsingDot } from '@/components/ui/PulsingDot';
import { RoundButton } from '@/components/ui/RoundButton';
import { ThemedTextInput } from '@/components/ui/ThemedTextInput';
import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, SPACING, TEXT_STYLES } from '@/theme';

const MAX_VISIBLE_LINE_COUNT = 4;
const INPUT_PADDING = (MIN_TARGET_SIZE - TEXT_STYLES.body.lineHeight) / 2;

interface TurnComposerProps {
  text: string;
  placeholder: string;
  canSend: boolean;
  isRecording: boolean;
  onChangeText(text: string): void;
  onSend(): void;
  onStartRecording(): void;
  onStopRecording(): void;
}

export function TurnComposer({
  text,
  placeholder,
  canSend,
  isRecording,
  onChangeText,
  onSend,
  onStartRecording,
  onStopRecording,
}: TurnComposerProps): ReactElement {
  const isEditing = text !== '' && !isRecording;
  const isIdle = text === '' && !isRecording;
  const lineHeight = TEXT_STYLES.body.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  // iOS does not measure the input again when its value is cleared, so maxHeight shrinks it.
  const maxHeight = (text === '' ? 1 : MAX_VISIBLE_LINE_COUNT) * lineHeight + 2 * INPUT_PADDING;

  return (
    <BlurSurface style={styles.capsule}>
      {isEditing && <RoundButton label="Add by voice" icon="mic" onPress={onStartRecording} />}
      {isRecording && (
        <View accessible role="img" aria-label="Microphone is on" style={styles.recordingIndicator}>
          <PulsingDot tone="danger" />
        </View>
      )}
      <ThemedTextInput
        aria-label="Your line"
        multiline
        value={text}
        placeholder={isRecording ? 'Listening…' : placeholder}
        onChangeText={onChangeText}
        style={[styles.input, isIdle && styles.inputWithoutLeadingButton, { maxHeight }]}
      />
      {isIdle && (
        <RoundButton label="Say it out loud" icon="mic" fill="accentFill" hasMountDelay onPress={onStartRecording} />
      )}
      {isRecording && (
        <RoundButton label="Stop recording" icon="square" fill="dangerFill" hasMountDelay onPress={onStopRecording} />
      )}
      {isEditing && (
        <RoundButton
          label="Send"
          icon="arrow-up"
          fill="accentFill"
          hasMountDelay
          disabled={!canSend}
          onPress={onSend}
        />
      )}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  capsule: { flexDirection: 'row', alignItems: 'flex-end', padding: SPACING.xs + 2 },
  input: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    paddingRight: SPACING.sm,
  },
  inputWithoutLeadingButton: { paddingLeft: SPACING.md },
  recordingIndicator: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
