import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionCaption } from '@/components/layout/ActionCaption';
import { StackPage } from '@/components/layout/StackPage';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { SPACING } from '@/theme';
import type { DebriefedAttemptDetail } from '@/types/attempt';

import { useRetry } from '../hooks/useRetry';
import { computeScoreDeltas } from '../scoreDeltas';
import { BeforeAndAfter } from './BeforeAndAfter';
import { DeltaTable } from './DeltaTable';
import { KeyTurnGroup } from './KeyTurnGroup';
import { OutcomePanel } from './OutcomePanel';
import { PrepCardRow } from './PrepCardRow';
import { ScoreGroups } from './ScoreGroups';

export function DebriefReport({ detail }: { detail: DebriefedAttemptDetail }): ReactElement {
  const { attempt, debrief, turns } = detail;
  const navigation = useStackNavigation();
  const { retryFromTurn, costText } = useRetry(detail);

  const actions = (
    <>
      <CapsuleButton
        label="Retry from this line"
        icon="rotate-ccw"
        isCompact
        onPress={() => retryFromTurn(debrief.keyTurnIndex)}
      />
      <View style={styles.buttonRow}>
        <CapsuleButton
          label="Retry from start"
          emphasis="secondary"
          isCompact
          onPress={() => retryFromTurn(0)}
          style={styles.wideButton}
        />
        <CapsuleButton
          label="Done"
          emphasis="secondary"
          isCompact
          onPress={navigation.popToTop}
          style={styles.narrowButton}
        />
      </View>
      {costText !== undefined && <ActionCaption text={costText} />}
    </>
  );

  return (
    <StackPage title="Debrief" actions={actions}>
      <OutcomePanel detail={detail} />
      <KeyTurnGroup detail={detail} />
      <ScoreGroups detail={detail} />
      {attempt.parentScores && <DeltaTable deltas={computeScoreDeltas(attempt.parentScores, debrief)} turns={turns} />}
      {attempt.parentAttemptId !== null && <BeforeAndAfter parentAttemptId={attempt.parentAttemptId} retry={detail} />}
      <GroupedList title="Go further">
        <GroupedRow
          icon="list"
          iconColor="purple"
          title="Line by line"
          subtitle="What each of your lines did"
          onPress={() => navigation.navigate('LineByLine', { attemptId: attempt.id })}
        />
        <PrepCardRow attemptId={attempt.id} />
      </GroupedList>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
  wideButton: { flexGrow: 1, flexShrink: 1 },
  narrowButton: { flexGrow: 1 },
});
