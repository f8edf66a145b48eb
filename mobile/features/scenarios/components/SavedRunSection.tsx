import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/ColorTile';
import { PressableCard } from '@/components/ui/PressableCard';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { useRunLauncher } from '@/features/conversation/hooks/useRunLauncher';
import { useServices } from '@/hooks/useServices';
import { formatDateTime } from '@/utils/formatting';

import type { HomeData } from '../scenarioQueries';
import { HomeSection } from './HomeSection';

export function SavedRunSection({
  homeData: { savedAttempt, scenarios },
}: {
  homeData: HomeData;
}): ReactElement | null {
  const { clock } = useServices();
  const { resumeRun } = useRunLauncher();
  const scenario = scenarios.find(({ id }) => id === savedAttempt?.scenarioId);
  if (!savedAttempt || !scenario) return null;

  return (
    <HomeSection title="Saved run">
      <PressableCard
        aria-label={`Continue with ${scenario.personaName}`}
        leading={<IconTile icon="play" color="blue" size="large" />}
        title={`Continue with ${scenario.personaName}`}
        trailing={<ThemedIcon name="chevron-right" color="accent" />}
        onPress={() => resumeRun(savedAttempt.id)}
      >
        <ThemedText variant="footnote" color="secondary">
          {formatDateTime(savedAttempt.startedAt, clock.getNow())}
        </ThemedText>
      </PressableCard>
    </HomeSection>
  );
}
