import type { ReactElement } from 'react';

import { StackPage } from '@/components/layout/StackPage';
import { ProgressReport } from '@/features/progress/components/ProgressReport';
import { getProgressSummary } from '@/features/progress/progressQueries';
import { useStoredQuery } from '@/hooks/useDatabase';

export function ProgressScreen(): ReactElement {
  const summary = useStoredQuery(['progress'], getProgressSummary);
  return <StackPage title="Progress">{summary && <ProgressReport summary={summary} />}</StackPage>;
}
