import type { ReactElement } from 'react';

import { GroupedCell, GroupedList } from '@/components/ui/GroupedList';
import { QuotedLine } from '@/components/ui/QuotedLine';
import { ThemedText } from '@/components/ui/ThemedText';
import { useAttemptDetail } from '@/features/history/hooks/useAttemptDetail';
import type { Tone } from '@/theme';
import type { AttemptDetail } from '@/types/attempt';
import { formatQuote } from '@/utils/formatting';

import { findRetryComparison, type TurnPair } from '../retryComparison';

interface TurnPairCellProps {
  caption: string;
  tone: Tone;
  turnPair: TurnPair;
  personaName: string;
}

function TurnPairCell({
  caption,
  tone,
  turnPair: { userTurn, reaction },
  personaName,
}: TurnPairCellProps): ReactElement {
  return (
    <GroupedCell>
      <QuotedLine caption={caption} text={userTurn.text} tone={tone} />
      {reaction && (
        <ThemedText variant="subhead" color="secondary">
          {personaName}: {formatQuote(reaction.text)}
        </ThemedText>
      )}
    </GroupedCell>
  );
}

export function BeforeAndAfter({
  parentAttemptId,
  retry,
}: {
  parentAttemptId: string;
  retry: AttemptDetail;
}): ReactElement | null {
  const parent = useAttemptDetail(parentAttemptId);
  const comparison = parent && findRetryComparison(parent.turns, retry);
  if (!comparison) return null;

  const { personaName } = retry.scenario;
  return (
    <GroupedList title="Before and after">
      <TurnPairCell
        caption="Last time you said"
        tone="secondary"
        turnPair={comparison.before}
        personaName={personaName}
      />
      <TurnPairCell caption="This time you said" tone="accent" turnPair={comparison.after} personaName={personaName} />
    </GroupedList>
  );
}
