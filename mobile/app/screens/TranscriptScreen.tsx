import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TurnBubble } from '@/components/conversation/TurnBubble';
import { LoadingPage } from '@/components/layout/LoadingPage';
import { StackPage } from '@/components/layout/StackPage';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { RoundButton } from '@/components/ui/RoundButton';
import { KeyTurnGroup } from '@/features/debrief/components/KeyTurnGroup';
import { OutcomePanel } from '@/features/debrief/components/OutcomePanel';
import { describeAttemptKind } from '@/features/history/attemptLabels';
import { isDebriefed } from '@/features/history/attemptQueries';
import { TranscriptActions } from '@/features/history/components/TranscriptActions';
import { useAttemptDeletion } from '@/features/history/hooks/useAttemptDeletion';
import { useAttemptDetail } from '@/features/history/hooks/useAttemptDetail';
import { ScenarioAvatar } from '@/features/scenarios/components/ScenarioAvatar';
import { useServices } from '@/hooks/useServices';
import { SPACING } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { formatDateTime } from '@/utils/formatting';

export function TranscriptScreen({ navigation, route }: ScreenProps<'Transcript'>): ReactElement {
  const { clock } = useServices();
  const detail = useAttemptDetail(route.params.attemptId);
  const deleteAction = useAttemptDeletion(navigation.goBack);
  if (!detail) return <LoadingPage />;

  const { attempt, scenario, turns } = detail;
  return (
    <StackPage
      title={describeAttemptKind(attempt)}
      headerButton={<RoundButton label="Delete attempt" icon="trash-2" onPress={() => deleteAction.run(attempt.id)} />}
      actions={<TranscriptActions detail={detail} />}
    >
      <PanelHeading
        leading={<ScenarioAvatar scenario={scenario} size="extraLarge" />}
        title={scenario.title}
        subtitle={formatDateTime(attempt.startedAt, clock.getNow())}
      />
      {isDebriefed(detail) && <OutcomePanel detail={detail} />}
      <View style={styles.transcript}>
        <GroupHeading title={turns.length === 0 ? 'Nothing said yet' : 'Transcript'} />
        {turns.map(({ index, speaker, text }) => (
          <TurnBubble key={index} speaker={speaker} text={text} personaName={scenario.personaName} />
        ))}
      </View>
      {isDebriefed(detail) && <KeyTurnGroup detail={detail} />}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  transcript: { gap: SPACING.sm },
});
