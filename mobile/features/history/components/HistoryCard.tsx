import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { CaptionedScore } from '@/components/ui/CaptionedScore';
import { IconTile } from '@/components/ui/ColorTile';
import { PressableCard } from '@/components/ui/PressableCard';
import { StatusTag } from '@/components/ui/StatusTag';
import { ThemedText } from '@/components/ui/ThemedText';
import { ScenarioAvatar } from '@/features/scenarios/components/ScenarioAvatar';
import { useServices } from '@/hooks/useServices';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { SPACING } from '@/theme';
import { formatDateTime, joinLabels } from '@/utils/formatting';

import { describeAttemptKind, getUnscoredLabel } from '../attemptLabels';
import { useAttemptDeletion } from '../hooks/useAttemptDeletion';
import type { HistoryEntry } from '../hooks/useHistory';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Grows with the swipe, because the card above it is translucent. */
function DeleteIndicator({ swipeProgress }: { swipeProgress: SharedValue<number> }): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: Math.min(1, swipeProgress.get()) }] }));
  return (
    <Animated.View style={[styles.deleteIndicator, scaleStyle]}>
      <IconTile icon="trash-2" color="red" size="large" />
    </Animated.View>
  );
}

export function HistoryCard({ attempt, scenario }: HistoryEntry): ReactElement {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const deleteAction = useAttemptDeletion();
  const swipeable = useRef<SwipeableMethods>(null);
  const details = [formatDateTime(attempt.startedAt, clock.getNow()), describeAttemptKind(attempt)];
  const unscoredLabel = getUnscoredLabel(attempt.status);

  function requestDeletion(): void {
    swipeable.current?.close();
    deleteAction.run(attempt.id);
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SPACING.xxxl * 2}
      renderRightActions={(swipeProgress) => <DeleteIndicator swipeProgress={swipeProgress} />}
      onSwipeableWillOpen={requestDeletion}
      containerStyle={styles.container}
    >
      <PressableCard
        aria-label={joinLabels([
          scenario.title,
          ...details,
          attempt.overall === null ? unscoredLabel : `Score ${attempt.overall}`,
        ])}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={requestDeletion}
        leading={<ScenarioAvatar scenario={scenario} size="large" />}
        title={scenario.title}
        trailing={
          attempt.overall === null ? (
            <StatusTag label={unscoredLabel} />
          ) : (
            <CaptionedScore score={attempt.overall} caption="Score" />
          )
        }
        onPress={() => navigation.navigate('Transcript', { attemptId: attempt.id })}
      >
        <ThemedText variant="footnote" color="secondary">
          {joinLabels(details, ' · ')}
        </ThemedText>
      </PressableCard>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible', marginBottom: SPACING.sm },
  deleteIndicator: { justifyContent: 'center', paddingHorizontal: SPACING.lg, transformOrigin: 'right' },
});
