import { PHASES } from '@forthright/core';
import type { ReactElement } from 'react';

import { ReadOnlySlider } from '@/components/charts/ReadOnlySlider';
import { ScoreBar } from '@/components/charts/ScoreBar';
import { GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { PHASE_LABELS } from '@/features/conversation/conversationLabels';
import type { DebriefedAttemptDetail } from '@/types/attempt';
import { formatCount } from '@/utils/formatting';

import { countBlamingTurns, isPhaseReached } from '../debriefSummary';

export function ScoreGroups({ detail: { debrief, turns } }: { detail: DebriefedAttemptDetail }): ReactElement {
  const blamingTurnCount = countBlamingTurns(turns);
  return (
    <>
      <GroupedList title="The four phases">
        {PHASES.map((phase) => (
          <ScoreBar
            key={phase}
            label={PHASE_LABELS[phase]}
            score={debrief.phaseScores[phase]}
            caveat={isPhaseReached(turns, phase) ? undefined : 'Not reached'}
          />
        ))}
      </GroupedList>
      <GroupedList title="Your two tells">
        <ReadOnlySlider
          label="People-pleasing"
          score={debrief.peoplePleasing}
          minLabel="Never softened"
          maxLabel="Always softened"
        />
        <ReadOnlySlider label="Clarity" score={debrief.clarity} minLabel="Vague" maxLabel="Clear" />
        {blamingTurnCount > 0 && (
          <GroupedRow
            icon="alert-octagon"
            iconColor="red"
            title={formatCount(blamingTurnCount, 'blaming line')}
            subtitle="Blame shows up in neither tell, and it costs the most points."
          />
        )}
      </GroupedList>
    </>
  );
}
