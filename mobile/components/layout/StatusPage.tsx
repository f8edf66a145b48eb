import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useBarInsets } from '@/hooks/useBarInsets';

import { GradientBackground } from './GradientBackground';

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
