import type { ReactElement } from 'react';

import { LoadingPage } from '@/components/layout/LoadingPage';
import { PrepCardView } from '@/features/debrief/components/PrepCardView';
import { buildPrepCard } from '@/features/debrief/prepCard';
import { isDebriefed } from '@/features/history/attemptQueries';
import { useAttemptDetail } from '@/features/history/hooks/useAttemptDetail';
import type { ScreenProps } from '@/types/navigation';

export function PrepCardScreen({ route }: ScreenProps<'PrepCard'>): ReactElement {
  const detail = useAttemptDetail(route.params.attemptId);
  if (!detail || !isDebriefed(detail)) return <LoadingPage />;
  return <PrepCardView card={buildPrepCard(detail)} />;
}
