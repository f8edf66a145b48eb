import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { ChoiceTray } from '@/components/conversation/ChoiceTray';
import { PHASE_INDICATOR_HEIGHT, PhaseIndicator } from '@/components/conversation/PhaseIndicator';
import { BlurScope } from '@/components/layout/BlurSurface';
import { GradientBackground } from '@/components/layout/GradientBackground';
import { HEADER_HEIGHT } from '@/components/layout/HeaderCapsule';
import { FADE_HEIGHT, TopEdgeFade } from '@/components/layout/TopEdgeFade';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { useBarInsets } from '@/hooks/useBarInsets';
import { SPACING } from '@/theme';
import type { AttemptDetail } from '@/types/attempt';
import { formatCount } from '@/utils/formatting';

import { PHASE_LABELS } from '../conversationLabels';
import { useConversationExit } from '../hooks/useConversationExit';
import { useDraft } from '../hooks/useDraft';
import { useExchange } from '../hooks/useExchange';
import { findScriptPosition, shuffleChoices } from '../scripted/scriptChoices';
import {
  canUserSpeak,
  getCurrentPhase,
  getRemainingUserTurnCount,
  isAwaitingReply,
  isConversationOver,
} from '../turnRules';
import { ConversationHeader } from './ConversationHeader';
import { ConversationToolbar } from './ConversationToolbar';
import { ConversationTranscript } from './ConversationTranscript';
import { DraftComposer } from './DraftComposer';

const WARNING_USER_TURN_COUNT = 3;

export function ConversationView({ detail }: { detail: AttemptDetail }): ReactElement {
  const { attempt, turns } = detail;
  const position = findScriptPosition(detail);
  const draftStore = useDraft(attempt);
  const exchange = useExchange(detail, position?.node, draftStore);
  const endAction = useConversationExit(detail, draftStore);
  const { areChoicesVisible } = useSettings();
  const { top, bottom } = useBarInsets();

  // With the keyboard open, a small screen has room only for the header, the last line and the composer.
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const isOver = isConversationOver(turns);
  const isToolbarVisible = !isOver && !isKeyboardOpen;
  const isTrayVisible = isToolbarVisible && areChoicesVisible && position !== null;
  const isCounterpartTyping = attempt.mode === 'live' && exchange.isPending && isAwaitingReply(turns);
  const remainingUserTurnCount = getRemainingUserTurnCount(turns);
  const headerBottom = top + HEADER_HEIGHT + SPACING.sm;
  const topInset = isKeyboardOpen ? headerBottom : headerBottom + PHASE_INDICATOR_HEIGHT + SPACING.sm;

  const bars = (
    <>
      <TopEdgeFade coveredHeight={topInset - FADE_HEIGHT} />
      <ConversationHeader detail={detail} isCounterpartTyping={isCounterpartTyping} />
      {!isKeyboardOpen && (
        <PhaseIndicator
          currentPhase={getCurrentPhase(turns)}
          phaseLabels={PHASE_LABELS}
          style={[styles.phaseIndicator, { top: headerBottom }]}
        />
      )}
      <View style={[styles.footer, { paddingBottom: bottom }]}>
        {!isOver && remainingUserTurnCount <= WARNING_USER_TURN_COUNT && (
          <InlineMessage
            tone="warning"
            message={`${formatCount(remainingUserTurnCount, 'line')} left before the debrief.`}
          />
        )}
        {isOver ? (
          <CapsuleButton label="See your debrief" hasMountDelay onPress={endAction.run} />
        ) : (
          <DraftComposer draftStore={draftStore} isUserTurn={canUserSpeak(turns)} onSend={exchange.sendDraft} />
        )}
      </View>
    </>
  );

  return (
    <GradientBackground>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={SPACING.sm - bottom} style={styles.fill}>
        <BlurScope bars={bars}>
          <ConversationTranscript
            detail={detail}
            exchange={exchange}
            latestTypedStep={position?.latestTypedStep ?? null}
            isCounterpartTyping={isCounterpartTyping}
            topInset={topInset}
          />
          {isToolbarVisible && <ConversationToolbar detail={detail} onEnd={endAction.run} />}
          {isTrayVisible && (
            <ChoiceTray
              key={position.node.id}
              choices={shuffleChoices(position.node, attempt.id)}
              onSelect={exchange.sendChoice}
            />
          )}
        </BlurScope>
      </KeyboardAvoidingView>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  phaseIndicator: { position: 'absolute', left: SPACING.md, right: SPACING.md },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
