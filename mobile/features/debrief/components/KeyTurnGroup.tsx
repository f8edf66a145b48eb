import type { KeyTurnDirection } from '@forthright/core';
import type { ReactElement } from 'react';

import { GroupedCell, GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { StatusTag, type StatusTagProps } from '@/components/ui/StatusTag';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { DebriefedAttemptDetail } from '@/types/attempt';
import { formatQuote } from '@/utils/formatting';

import { findCostliestTurn } from '../debriefSummary';
import { getReviewedTurns } from '../reviewedTurns';
import { TurnReviewText } from './TurnReviewText';

const DIRECTION_TAGS: Record<KeyTurnDirection, StatusTagProps> = {
  won: { label: 'You won ground', tone: 'success', icon: 'trending-up' },
  lost: { label: 'You lost ground', tone: 'danger', icon: 'trending-down' },
};

export function KeyTurnGroup({
  detail: { attempt, debrief, turns },
}: {
  detail: DebriefedAttemptDetail;
}): ReactElement {
  const navigation = useStackNavigation();
  const keyTurn = getReviewedTurns(debrief, turns).find(({ turn }) => turn.index === debrief.keyTurnIndex);
  if (!keyTurn) throw new Error(`keyTurnIndex ${debrief.keyTurnIndex} does not refer to a user turn`);
  const costliestTurn = findCostliestTurn(debrief, turns);

  return (
    <GroupedList title="Where it turned">
      <GroupedCell>
        <TurnReviewText review={keyTurn} tags={<StatusTag {...DIRECTION_TAGS[debrief.keyTurnDirection]} />} />
      </GroupedCell>
      {costliestTurn && (
        <GroupedRow
          icon="trending-down"
          iconColor="red"
          title="The line that cost you most"
          subtitle={formatQuote(costliestTurn.text)}
          onPress={() =>
            navigation.navigate('LineByLine', { attemptId: attempt.id, initialTurnIndex: costliestTurn.index })
          }
        />
      )}
    </GroupedList>
  );
}
