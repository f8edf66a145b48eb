import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { StatusPlaceholder } from '@/components/ui/StatusPlaceholder';
import { useBarInsets } from '@/hooks/useBarInsets';
import { useHasDelayElapsed } from '@/hooks/useHasDelayElapsed';

import { GradientBackground } from './GradientBackground';

/** A read from SQLite normally ends sooner, so the spinner does not flash. */
const SPINNER_DELAY_MS = 600;

/** A screen that holds only a StatusPlaceholder. */
export function StatusPage({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useBarInsets();
  return (
    <GradientBackground>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}>
        {children}
      </ScrollView>
    </GradientBackground>
  );
}

export function LoadingPage(): ReactElement {
  const isSlow = useHasDelayElapsed(SPINNER_DELAY_MS);
  return <StatusPage>{isSlow && <StatusPlaceholder title="Loading…" />}</StatusPage>;
}
