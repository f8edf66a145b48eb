import type { ReactElement, ReactNode } from 'react';

import { QuotedLine } from '@/components/ui/QuotedLine';
import { ThemedText } from '@/components/ui/ThemedText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatQuote } from '@/utils/formatting';

import type { ReviewedTurn } from '../reviewedTurns';

interface TurnReviewTextProps {
  review: ReviewedTurn;
  tags: ReactNode;
}

export function TurnReviewText({
  review: { turn, explanation, suggestedLine },
  tags,
}: TurnReviewTextProps): ReactElement {
  return (
    <>
      <ThemedText variant="headline">{formatQuote(turn.text)}</ThemedText>
      <WrappingRow>{tags}</WrappingRow>
      {explanation !== undefined && (
        <ThemedText variant="subhead" color="secondary">
          {explanation}
        </ThemedText>
      )}
      {suggestedLine !== undefined && (
        <QuotedLine
          caption={turn.choiceTag === 'clear' ? 'Another way to say it' : 'Try instead'}
          text={suggestedLine}
          tone="accent"
        />
      )}
    </>
  );
}
