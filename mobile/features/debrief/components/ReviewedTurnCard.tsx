import type { ChoiceTag } from '@forthright/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GroupedCell, GroupedList } from '@/components/ui/GroupedList';
import { StatusTag, type StatusTagProps } from '@/components/ui/StatusTag';
import { TextButton } from '@/components/ui/TextButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { TACTIC_LABELS } from '@/features/conversation/conversationLabels';
import { SPACING } from '@/theme';
import { formatQuote } from '@/utils/formatting';

import type { ReviewedTurn } from '../reviewedTurns';
import { TurnReviewText } from './TurnReviewText';

const CHOICE_TAG_DISPLAY: Record<ChoiceTag, StatusTagProps> = {
  clear: { label: 'Clear and kind', tone: 'success', icon: 'check' },
  soft: { label: 'You softened', tone: 'warning', icon: 'feather' },
  vague: { label: 'Too vague', tone: 'warning', icon: 'cloud' },
  blaming: { label: 'You blamed', tone: 'danger', icon: 'alert-octagon' },
};

interface ReviewedTurnCardProps {
  review: ReviewedTurn;
  personaName: string;
  onRetry(): void;
}

export function ReviewedTurnCard({ review, personaName, onRetry }: ReviewedTurnCardProps): ReactElement {
  const { turn, answeredTurn } = review;
  return (
    <GroupedList>
      {answeredTurn && (
        <GroupedCell style={styles.answeredTurn}>
          <ThemedText variant="footnoteStrong" color="secondary">
            {answeredTurn.tactic ? `${personaName} used ${TACTIC_LABELS[answeredTurn.tactic]}` : `${personaName} said`}
          </ThemedText>
          <ThemedText variant="footnote" color="secondary">
            {formatQuote(answeredTurn.text)}
          </ThemedText>
        </GroupedCell>
      )}
      <GroupedCell>
        <TurnReviewText
          review={review}
          tags={turn.choiceTag && <StatusTag {...CHOICE_TAG_DISPLAY[turn.choiceTag]} />}
        />
      </GroupedCell>
      <TextButton label="Retry from this line" icon="rotate-ccw" onPress={onRetry} style={styles.retryButton} />
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  answeredTurn: { gap: 2 },
  retryButton: { padding: SPACING.md },
});
