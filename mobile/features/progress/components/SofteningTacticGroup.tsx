import type { ReactElement } from 'react';

import { GroupedCell, GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { ThemedText } from '@/components/ui/ThemedText';
import { TACTIC_LABELS } from '@/features/conversation/conversationLabels';
import { useAccess } from '@/features/subscription/hooks/useAccess';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import type { TacticStatistics } from '../progressSummary';
import { findTrainingScenario } from '../trainingScenario';

export function SofteningTacticGroup({ statistics }: { statistics: TacticStatistics }): ReactElement {
  const { tactic, softAnswerCount, answerCount } = statistics;
  const navigation = useStackNavigation();
  const scenario = findTrainingScenario(tactic, useAccess());
  return (
    <GroupedList title="What makes you soften">
      <GroupedCell>
        <ThemedText variant="headline">{`You softened ${softAnswerCount} of ${answerCount} times when someone used ${TACTIC_LABELS[tactic]}`}</ThemedText>
      </GroupedCell>
      {scenario && (
        <GroupedRow
          icon="target"
          iconColor="orange"
          title="Practice against it"
          subtitle={scenario.title}
          onPress={() => navigation.navigate('ScenarioDetail', { scenarioId: scenario.id })}
        />
      )}
    </GroupedList>
  );
}
