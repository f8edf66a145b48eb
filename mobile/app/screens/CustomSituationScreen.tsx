import type { ReactElement } from 'react';

import { LoadingPage } from '@/components/layout/LoadingPage';
import { CustomScenarioForm } from '@/features/scenarios/components/CustomScenarioForm';
import { useStoredQuery } from '@/hooks/useDatabase';
import { findCustomScenario } from '@/services/database/customScenarioRepository';
import type { ScreenProps } from '@/types/navigation';

export function CustomSituationScreen({ route }: ScreenProps<'CustomSituation'>): ReactElement {
  const { scenarioId } = route.params;
  const scenario = useStoredQuery(['customScenario', scenarioId], async (connection) =>
    scenarioId === undefined ? null : findCustomScenario(connection, scenarioId),
  );
  return scenario === undefined ? <LoadingPage /> : <CustomScenarioForm scenario={scenario} />;
}
