import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TurnBubble, TypingBubble } from '@/components/conversation/TurnBubble';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { StatusPlaceholder } from '@/components/ui/StatusPlaceholder';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { SPACING } from '@/theme';
import type { AttemptDetail } from '@/types/attempt';

import type { Exchange } from '../hooks/useExchange';
import type { ScriptStep } from '../scripted/scriptGraph';
import { isAwaitingReply } from '../turnRules';

interface ConversationTranscriptProps {
  detail: AttemptDetail;
  exchange: Exchange;
  latestTypedStep: ScriptStep | null;
  isCounterpartTyping: boolean;
  /** The height of the bars that float over the top of the transcript. */
  topInset: number;
}

/** Reserves the height of its last turn, and grows into the height that its siblings leave. */
export function ConversationTranscript({
  detail: { scenario, turns },
  exchange,
  latestTypedStep,
  isCounterpartTyping,
  topInset,
}: ConversationTranscriptProps): ReactElement {
  const { personaName } = scenario;
  const scrollView = useRef<ScrollView>(null);
  const [lastTurnHeight, handleLastTurnLayout] = useMeasuredSize('height');
  const reservedHeight = topInset + lastTurnHeight + SPACING.sm;
  const lastTurn = turns.at(-1);
  useAnnouncement(lastTurn?.speaker === 'counterpart' ? `${personaName}: ${lastTurn.text}` : undefined);

  function scrollToEnd(): void {
    scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      style={{ height: reservedHeight }}
      contentContainerStyle={[styles.content, { paddingTop: topInset }]}
    >
      {turns.length === 0 && (
        <StatusPlaceholder icon="message-circle" title="You open" message="Say what you want to talk about, and why." />
      )}
      {turns.map((turn) => (
        <View key={turn.index} onLayout={turn === lastTurn ? handleLastTurnLayout : undefined}>
          <TurnBubble speaker={turn.speaker} text={turn.text} personaName={personaName} />
          {turn.index === latestTypedStep?.turnIndex && (
            <TextButton
              label="Not what I meant"
              icon="corner-up-left"
              onPress={() => exchange.correctMatch(latestTypedStep)}
              style={styles.turnAction}
            />
          )}
        </View>
      ))}
      {isCounterpartTyping && <TypingBubble personaName={personaName} />}
      {isAwaitingReply(turns) && !exchange.isPending && (
        <View style={styles.resend}>
          <InlineMessage tone="danger" message={exchange.failureMessage ?? 'This line has no reply yet.'} />
          <CapsuleButton label="Resend" icon="refresh-cw" isCompact onPress={exchange.resendTurn} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  turnAction: { alignSelf: 'flex-end', marginBottom: -SPACING.sm },
  resend: { alignItems: 'flex-end', gap: SPACING.sm },
});
