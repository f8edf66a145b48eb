import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function PrepCardRow({ attemptId }: { attemptId: string }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <GroupedRow
      icon="clipboard"
      iconColor="green"
      title="Prep card"
      subtitle="Your lines for the real conversation"
      onPress={() => navigation.navigate('PrepCard', { attemptId })}
    />
  );
}
