import { PHASES } from '@forthright/core';
import { Fragment, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { ActionCaption } from '@/components/layout/ActionCaption';
import { HEADER_HEIGHT } from '@/components/layout/HeaderCapsule';
import { StackPage } from '@/components/layout/StackPage';
import { StatusTag } from '@/components/ui/StatusTag';
import { ThemedText } from '@/components/ui/ThemedText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { PHASE_LABELS } from '@/features/conversation/conversationLabels';
import { useBarInsets } from '@/hooks/useBarInsets';
import { SPACING } from '@/theme';
import type { DebriefedAttemptDetail } from '@/types/attempt';

import { isPhaseReached } from '../debriefSummary';
import { useRetry } from '../hooks/useRetry';
import { getReviewedTurns } from '../reviewedTurns';
import { ReviewedTurnCard } from './ReviewedTurnCard';

interface LineByLineReportProps {
  detail: DebriefedAttemptDetail;
  /** The turn to scroll to when the screen opens. */
  initialTurnIndex: number | undefined;
}

export function LineByLineReport({ detail, initialTurnIndex }: LineByLineReportProps): ReactElement {
  const { debrief, scenario, turns } = detail;
  const { retryFromTurn, costText } = useRetry(detail);
  const { top } = useBarInsets();
  const scrollView = useRef<ScrollView>(null);
  const reviews = getReviewedTurns(debrief, turns);

  function scrollToCard(event: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({ y: event.nativeEvent.layout.y - top - HEADER_HEIGHT - SPACING.md, animated: false });
  }

  return (
    <StackPage title="Line by line" scrollViewRef={scrollView} actions={costText && <ActionCaption text={costText} />}>
      {PHASES.map((phase) => (
        <Fragment key={phase}>
          <View style={styles.phaseHeading}>
            <WrappingRow>
              <ThemedText role="heading" variant="title2">
                {PHASE_LABELS[phase]}
              </ThemedText>
              {isPhaseReached(turns, phase) ? (
                <StatusTag label={`Score ${debrief.phaseScores[phase]}`} tone="accent" />
              ) : (
                <StatusTag label="Not reached" tone="warning" />
              )}
            </WrappingRow>
            <ThemedText variant="subhead" color="secondary">
              {debrief.phaseNotes[phase]}
            </ThemedText>
          </View>
          {reviews
            .filter(({ turn }) => turn.phase === phase)
            .map((review) => (
              <View
                key={review.turn.index}
                onLayout={review.turn.index === initialTurnIndex ? scrollToCard : undefined}
              >
                <ReviewedTurnCard
                  review={review}
                  personaName={scenario.personaName}
                  onRetry={() => retryFromTurn(review.turn.index)}
                />
              </View>
            ))}
        </Fragment>
      ))}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  phaseHeading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
