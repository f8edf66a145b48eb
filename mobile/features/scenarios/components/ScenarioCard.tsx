import type { ReactElement } from 'react';

import { CaptionedScore } from '@/components/ui/CaptionedScore';
import { PressableCard } from '@/components/ui/PressableCard';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { isScenarioLocked } from '@/features/subscription/access';
import { useAccess } from '@/features/subscription/hooks/useAccess';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Scenario } from '@/types/scenario';
import { joinLabels } from '@/utils/formatting';

import { CATEGORY_LABELS, describeDifficulty } from '../scenarioLabels';
import { ScenarioAvatar } from './ScenarioAvatar';
import { ScenarioTags } from './ScenarioTags';

interface ScenarioCardProps {
  scenario: Scenario;
  bestScore?: number | null;
}

export function ScenarioCard({ scenario, bestScore = null }: ScenarioCardProps): ReactElement {
  const navigation = useStackNavigation();
  const isLocked = isScenarioLocked(useAccess(), scenario);
  const hasScore = bestScore !== null;
  return (
    <PressableCard
      aria-label={joinLabels([
        scenario.title,
        CATEGORY_LABELS[scenario.category],
        describeDifficulty(scenario.difficulty),
        hasScore && `Best score ${bestScore}`,
        isLocked && 'Locked',
      ])}
      leading={<ScenarioAvatar scenario={scenario} size="large" />}
      title={scenario.title}
      trailing={
        <>
          {hasScore && <CaptionedScore score={bestScore} caption="Best" />}
          {isLocked && <ThemedIcon name="lock" size={18} color="secondary" />}
          {!isLocked && !hasScore && <ThemedIcon name="chevron-right" color="accent" />}
        </>
      }
      onPress={() => navigation.navigate('ScenarioDetail', { scenarioId: scenario.id })}
    >
      <ScenarioTags scenario={scenario} />
    </PressableCard>
  );
}
