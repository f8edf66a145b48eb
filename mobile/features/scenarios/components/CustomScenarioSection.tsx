import type { ReactElement } from 'react';

import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { ElevatedCard } from '@/components/ui/ElevatedCard';
import { StatusPlaceholder } from '@/components/ui/StatusPlaceholder';
import { useAccess } from '@/features/subscription/hooks/useAccess';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import type { HomeData } from '../scenarioQueries';
import { HomeSection } from './HomeSection';
import { ScenarioCard } from './ScenarioCard';

export function CustomScenarioSection({ homeData }: { homeData: HomeData }): ReactElement | null {
  const navigation = useStackNavigation();
  const { isPro } = useAccess();
  const scenarios = homeData.scenarios.filter(({ source }) => source === 'custom');
  const isEmpty = scenarios.length === 0;
  if (!isPro && isEmpty) return null;

  const createButton = (
    <CapsuleButton
      label="New situation"
      icon="plus"
      emphasis="secondary"
      isCompact
      onPress={() => navigation.navigate('CustomSituation', {})}
    />
  );
  return (
    <HomeSection title="My situations">
      {scenarios.map((scenario) => (
        <ScenarioCard key={scenario.id} scenario={scenario} bestScore={homeData.bestScoreByScenarioId[scenario.id]} />
      ))}
      {isEmpty && (
        <ElevatedCard>
          <StatusPlaceholder icon="edit-3" title="Describe a conversation you need to have.">
            {createButton}
          </StatusPlaceholder>
        </ElevatedCard>
      )}
      {!isEmpty && isPro && createButton}
    </HomeSection>
  );
}
