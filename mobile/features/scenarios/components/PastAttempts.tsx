import type { ReactElement } from 'react';

import { TrendChart } from '@/components/charts/TrendChart';
import { GroupedCell, GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { describeAttemptKind, getUnscoredLabel } from '@/features/history/attemptLabels';
import { useServices } from '@/hooks/useServices';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDateTime } from '@/utils/formatting';

import type { ScenarioDetail } from '../scenarioQueries';

export function PastAttempts({
  detail: { scenario, recentAttempts, hasOlderAttempts },
}: {
  detail: ScenarioDetail;
}): ReactElement {
  const navigation = useStackNavigation();
  const now = useServices().clock.getNow();
  const oldestFirstScores = recentAttempts.flatMap(({ overall }) => overall ?? []).reverse();

  return (
    <GroupedList title="Your attempts">
      {oldestFirstScores.length > 1 && (
        <GroupedCell>
          <TrendChart label="Overall scores" scores={oldestFirstScores} />
        </GroupedCell>
      )}
      {recentAttempts.map((attempt) => (
        <GroupedRow
          key={attempt.id}
          icon={attempt.branchFromTurnIndex === null ? 'message-circle' : 'rotate-ccw'}
          iconColor={attempt.overall === null ? 'gray' : 'blue'}
          title={formatDateTime(attempt.startedAt, now)}
          subtitle={describeAttemptKind(attempt)}
          value={attempt.overall?.toString() ?? getUnscoredLabel(attempt.status)}
          onPress={() => navigation.navigate('Transcript', { attemptId: attempt.id })}
        />
      ))}
      {hasOlderAttempts && (
        <GroupedRow
          icon="clock"
          iconColor="gray"
          title="See all in History"
          onPress={() => navigation.popTo('Tabs', { tab: 'history', historyScenarioId: scenario.id })}
        />
      )}
    </GroupedList>
  );
}
