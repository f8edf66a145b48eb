import type { ReactElement } from 'react';

import { LoadingPage } from '@/components/layout/LoadingPage';
import { DebriefBuilder } from '@/features/debrief/components/DebriefBuilder';
import { DebriefReport } from '@/features/debrief/components/DebriefReport';
import { isDebriefed } from '@/features/history/attemptQueries';
import { useAttemptDetail } from '@/features/history/hooks/useAttemptDetail';
import type { ScreenProps } from '@/types/navigation';

export function DebriefScreen({ route }: ScreenProps<'Debrief'>): ReactElement {
  const detail = useAttemptDetail(route.params.attemptId);
  if (!detail) return <LoadingPage />;
  return isDebriefed(detail) ? <DebriefReport detail={detail} /> : <DebriefBuilder detail={detail} />;
}
