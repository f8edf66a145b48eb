import type { ReactElement } from 'react';

import { LoadingPage } from '@/components/layout/LoadingPage';
import { StackPage } from '@/components/layout/StackPage';
import { GroupedList } from '@/components/ui/GroupedList';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { RoundedPanel } from '@/components/ui/RoundedPanel';
import { ThemedText } from '@/components/ui/ThemedText';
import { PrepCardRow } from '@/features/debrief/components/PrepCardRow';
import { CustomScenarioActions } from '@/features/scenarios/components/CustomScenarioActions';
import { PastAttempts } from '@/features/scenarios/components/PastAttempts';
import { ScenarioAvatar } from '@/features/scenarios/components/ScenarioAvatar';
import { ScenarioBrief } from '@/features/scenarios/components/ScenarioBrief';
import { ScenarioTags } from '@/features/scenarios/components/ScenarioTags';
import { StartControls } from '@/features/scenarios/components/StartControls';
import { findScenarioDetail } from '@/features/scenarios/scenarioQueries';
import { useAccess } from '@/features/subscription/hooks/useAccess';
import { useStoredQuery } from '@/hooks/useDatabase';
import type { ScreenProps } from '@/types/navigation';

export function ScenarioDetailScreen({ route }: ScreenProps<'ScenarioDetail'>): ReactElement {
  const { scenarioId } = route.params;
  const { isPro } = useAccess();
  const detail = useStoredQuery(['scenarioDetail', scenarioId], (connection) =>
    findScenarioDetail(connection, scenarioId),
  );
  if (!detail) return <LoadingPage />;

  const { scenario, latestDebriefedAttempt, recentAttempts } = detail;
  const isCustom = scenario.source === 'custom';
  return (
    <StackPage title={isCustom ? 'My situation' : 'Scenario'} actions={<StartControls scenario={scenario} />}>
      <RoundedPanel>
        <PanelHeading
          leading={<ScenarioAvatar scenario={scenario} size="extraLarge" />}
          title={scenario.title}
          subtitle={scenario.personaName}
        />
        <ThemedText variant="subhead">{scenario.personaBrief}</ThemedText>
        <ScenarioTags scenario={scenario} />
        {isCustom && !isPro && <InlineMessage tone="warning" message="Read-only until you renew Pro." />}
      </RoundedPanel>
      {latestDebriefedAttempt && (
        <GroupedList>
          <PrepCardRow attemptId={latestDebriefedAttempt.id} />
        </GroupedList>
      )}
      <ScenarioBrief scenario={scenario} />
      {recentAttempts.length > 0 && <PastAttempts detail={detail} />}
      {isCustom && <CustomScenarioActions scenarioId={scenarioId} />}
    </StackPage>
  );
}
