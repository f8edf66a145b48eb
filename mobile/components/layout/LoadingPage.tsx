import type { ReactElement } from 'react';

import { StatusPlaceholder } from '@/components/ui/StatusPlaceholder';
import { useHasDelayElapsed } from '@/hooks/useHasDelayElapsed';

import { GradientBackground } from './GradientBackground';
import { StackPage } from './StackPage';

/** A read from SQLite normally ends sooner, so the spinner does not flash. */
const SPINNER_DELAY_MS = 600;

export function LoadingPage(): ReactElement {
  const isSlow = useHasDelayElapsed(SPINNER_DELAY_MS);
  if (!isSlow) return <GradientBackground />;
  return (
    <StackPage title="Forthright">
      <StatusPlaceholder title="Loading…" />
    </StackPage>
  );
}
