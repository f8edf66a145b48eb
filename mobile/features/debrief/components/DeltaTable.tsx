import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedCell, GroupedList } from '@/components/ui/GroupedList';
import { StatusTag } from '@/components/ui/StatusTag';
import { ThemedText } from '@/components/ui/ThemedText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { SPACING, type Tone } from '@/theme';
import type { Turn } from '@/types/attempt';
import { joinLabels } from '@/utils/formatting';

import { isPhaseReached } from '../debriefSummary';
import { formatScoreDelta, type ScoreDelta } from '../scoreDeltas';

const VERDICT_TONES: Record<ScoreDelta['verdict'], Tone> = { better: 'success', worse: 'danger', same: 'secondary' };

export function DeltaTag({ delta }: { delta: ScoreDelta }): ReactElement {
  return <StatusTag label={formatScoreDelta(delta)} tone={VERDICT_TONES[delta.verdict]} />;
}

export function DeltaTable({ deltas, turns }: { deltas: readonly ScoreDelta[]; turns: readonly Turn[] }): ReactElement {
  return (
    <GroupedList title="Compared with last time">
      {deltas.map((delta) => {
        const isUnreached = delta.phase !== undefined && !isPhaseReached(turns, delta.phase);
        const scoreText = joinLabels([`${delta.parentScore} to ${delta.score}`, isUnreached && 'not reached']);
        return (
          <GroupedCell
            key={delta.label}
            accessible
            role="group"
            aria-label={`${delta.label}: ${scoreText}, ${formatScoreDelta(delta)}`}
            style={styles.cell}
          >
            <WrappingRow justifyContent="space-between">
              <View style={styles.labels}>
                <ThemedText variant="subheadStrong">{delta.label}</ThemedText>
                <ThemedText variant="footnote" color="secondary">
                  {scoreText}
                </ThemedText>
              </View>
              <DeltaTag delta={delta} />
            </WrappingRow>
          </GroupedCell>
        );
      })}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: SPACING.sm },
  labels: { maxWidth: '100%' },
});
