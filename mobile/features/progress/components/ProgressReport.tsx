import type { ReactElement } from 'react';

import { ScoreBar } from '@/components/charts/ScoreBar';
import { TrendChart } from '@/components/charts/TrendChart';
import { IconTile } from '@/components/ui/ColorTile';
import { GroupedCell, GroupedList } from '@/components/ui/GroupedList';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { RoundedPanel } from '@/components/ui/RoundedPanel';
import { StatusPlaceholder } from '@/components/ui/StatusPlaceholder';
import { ThemedText } from '@/components/ui/ThemedText';
import { PHASE_LABELS } from '@/features/conversation/conversationLabels';
import { formatCount } from '@/utils/formatting';

import type { PeoplePleasingTrend, ProgressSummary } from '../progressSummary';
import { SofteningTacticGroup } from './SofteningTacticGroup';

function describeTrend({ direction, olderMean, newerMean }: PeoplePleasingTrend): string {
  if (direction === 'steady') return `Holding steady at about ${newerMean}`;
  const verdict = direction === 'falling' ? "You're softening less" : "You're softening more";
  return `${verdict}: from ${olderMean} to ${newerMean} on average`;
}

export function ProgressReport({ summary }: { summary: ProgressSummary }): ReactElement {
  const { attemptCount, weakestPhase, peoplePleasingTrend, softeningTactic } = summary;
  if (!weakestPhase && !peoplePleasingTrend && !softeningTactic) {
    return (
      <StatusPlaceholder
        icon="trending-up"
        title="Too early to see a pattern"
        message="Finish a few more runs, and your habits will show up here."
      />
    );
  }

  return (
    <>
      <RoundedPanel>
        <PanelHeading
          leading={<IconTile icon="trending-up" color="blue" size="extraLarge" />}
          title="Your patterns"
          subtitle={`From your latest ${formatCount(attemptCount, 'debrief')}`}
        />
      </RoundedPanel>
      {softeningTactic && <SofteningTacticGroup statistics={softeningTactic} />}
      {weakestPhase && (
        <GroupedList title="Weakest phase, on average">
          <ScoreBar label={PHASE_LABELS[weakestPhase.phase]} score={weakestPhase.meanScore} />
        </GroupedList>
      )}
      {peoplePleasingTrend && (
        <GroupedList title="People-pleasing">
          <GroupedCell>
            <ThemedText variant="headline">{describeTrend(peoplePleasingTrend)}</ThemedText>
            <TrendChart label="People-pleasing scores" scores={peoplePleasingTrend.values} />
          </GroupedCell>
        </GroupedList>
      )}
    </>
  );
}
