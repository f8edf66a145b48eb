import { BEST_OVERALL_SCORE } from '@forthright/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from '@/components/charts/ScoreRing';
import { RoundedPanel } from '@/components/ui/RoundedPanel';
import { StatusTag } from '@/components/ui/StatusTag';
import { ThemedText } from '@/components/ui/ThemedText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { SPACING } from '@/theme';
import type { DebriefedAttemptDetail } from '@/types/attempt';

import { getOutcomeSentence, hasEndedEarly } from '../debriefSummary';
import { computeScoreDeltas } from '../scoreDeltas';
import { DeltaTag } from './DeltaTable';

export function OutcomePanel({
  detail: { attempt, debrief, turns },
}: {
  detail: DebriefedAttemptDetail;
}): ReactElement {
  const [overallDelta] = attempt.parentScores ? computeScoreDeltas(attempt.parentScores, debrief) : [];
  return (
    <RoundedPanel style={styles.panel}>
      <View style={styles.outcome}>
        <ThemedText role="heading" variant="title2">
          {getOutcomeSentence(debrief, turns)}
        </ThemedText>
        {debrief.counterpartConclusion !== undefined && (
          <ThemedText variant="subhead" color="secondary">
            {debrief.counterpartConclusion}
          </ThemedText>
        )}
      </View>
      <View style={styles.scoreRow}>
        <ScoreRing label="Overall score" score={debrief.overall} />
        <WrappingRow justifyContent="space-between" style={styles.scoreText}>
          <View style={styles.scoreLabels}>
            <ThemedText variant="subheadStrong">Overall score</ThemedText>
            <ThemedText variant="footnote" color="secondary">
              Best possible: {BEST_OVERALL_SCORE}
            </ThemedText>
          </View>
          {overallDelta && <DeltaTag delta={overallDelta} />}
          {hasEndedEarly(turns) && <StatusTag label="Ended early" tone="warning" />}
        </WrappingRow>
      </View>
    </RoundedPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.lg },
  outcome: { gap: SPACING.xs },
  scoreRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  scoreText: { flex: 1 },
  scoreLabels: { maxWidth: '100%' },
});
