import type { ReactElement } from 'react';

import { ThemedText } from '@/components/ui/ThemedText';
import { WrappingRow } from '@/components/ui/WrappingRow';

export function AxisLabels({ minLabel, maxLabel }: { minLabel: string; maxLabel: string }): ReactElement {
  return (
    <WrappingRow justifyContent="space-between">
      <ThemedText variant="footnote" color="secondary">
        {minLabel}
      </ThemedText>
      <ThemedText variant="footnote" color="secondary">
        {maxLabel}
      </ThemedText>
    </WrappingRow>
  );
}
