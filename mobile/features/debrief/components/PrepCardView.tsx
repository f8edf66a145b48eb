import type { ReactElement } from 'react';
import { Share } from 'react-native';

import { StackPage } from '@/components/layout/StackPage';
import { IconTile } from '@/components/ui/ColorTile';
import { GroupedCell, GroupedList } from '@/components/ui/GroupedList';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { QuotedLine } from '@/components/ui/QuotedLine';
import { RoundButton } from '@/components/ui/RoundButton';
import { RoundedPanel } from '@/components/ui/RoundedPanel';
import { ThemedText } from '@/components/ui/ThemedText';
import { useAction } from '@/hooks/useAction';

import { formatPrepCard, type PrepCard } from '../prepCard';

export function PrepCardView({ card }: { card: PrepCard }): ReactElement {
  const shareAction = useAction(
    () => Share.share({ message: formatPrepCard(card) }),
    "Couldn't open sharing. Try again.",
  );
  return (
    <StackPage title="Prep card" headerButton={<RoundButton label="Share" icon="share" onPress={shareAction.run} />}>
      <RoundedPanel>
        <PanelHeading
          leading={<IconTile icon="target" color="green" size="large" />}
          title="My goal"
          subtitle={card.title}
        />
        <ThemedText>{card.goal}</ThemedText>
      </RoundedPanel>
      {card.sections.map(({ title, entries }) => (
        <GroupedList key={title} title={title}>
          {entries.map(({ pushback, text }, index) => (
            <GroupedCell key={index}>
              {pushback !== undefined && <QuotedLine caption="If they say" text={pushback} tone="secondary" />}
              <ThemedText>{text}</ThemedText>
            </GroupedCell>
          ))}
        </GroupedList>
      ))}
    </StackPage>
  );
}
