import type { ReactElement } from 'react';

import { LoadingPage } from '@/components/layout/LoadingPage';
import { LineByLineReport } from '@/features/debrief/components/LineByLineReport';
import { isDebriefed } from '@/features/history/attemptQueries';
import { useAttemptDetail } from '@/features/history/hooks/useAttemptDetail';
import type { ScreenProps } from '@/types/navigation';

export function LineByLineScreen({ route }: ScreenProps<'LineByLine'>): ReactElement {
  const detail = useAttemptDetail(route.params.attemptId);
  if (!detail || !isDebriefed(detail)) return <LoadingPage />;
  return <LineByLineReport detail={detail} initialTurnIndex={route.params.initialTurnIndex} />;
}
