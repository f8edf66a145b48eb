import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StatusTag } from '@/components/ui/StatusTag';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { MIN_TARGET_SIZE, SPACING } from '@/theme';
import type { ScriptChoice } from '@/types/script';

import { ChoiceList } from './ChoiceList';

const MIN_HEIGHT = 2 * MIN_TARGET_SIZE;
/** Far above the transcript's factor of 1, so that the transcript shrinks only once the tray is at MIN_HEIGHT. */
const SHRINK_FACTOR = 1000;

interface ChoiceTrayProps {
  choices: readonly ScriptChoice[];
  onSelect(choice: ScriptChoice): void;
}

/** Shrinks to the available height, and indicates when that hides a choice. */
export function ChoiceTray({ choices, onSelect }: ChoiceTrayProps): ReactElement {
  const [visibleHeight, handleLayout] = useMeasuredSize('height', Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [hasScrolled, setHasScrolled] = useState(false);

  return (
    <View onLayout={handleLayout} style={styles.tray}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={() => setHasScrolled(true)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <ChoiceList label="Suggested replies" choices={choices} onSelect={onSelect} />
      </ScrollView>
      {!hasScrolled && contentHeight - visibleHeight > MIN_TARGET_SIZE && (
        <View aria-hidden style={styles.hint}>
          <StatusTag label="More below" tone="accent" icon="arrow-down" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flexShrink: SHRINK_FACTOR, minHeight: MIN_HEIGHT },
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  hint: { position: 'absolute', right: SPACING.xl, bottom: SPACING.xs, pointerEvents: 'none' },
});
