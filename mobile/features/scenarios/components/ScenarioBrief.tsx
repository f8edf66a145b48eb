import type { ReactElement } from 'react';

import { GroupedCell, GroupedList } from '@/components/ui/GroupedList';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Scenario } from '@/types/scenario';

function TextGroup({ title, paragraphs }: { title: string; paragraphs: readonly string[] }): ReactElement {
  return (
    <GroupedList title={title}>
      {paragraphs.map((paragraph) => (
        <GroupedCell key={paragraph}>
          <ThemedText variant="subhead">{paragraph}</ThemedText>
        </GroupedCell>
      ))}
    </GroupedList>
  );
}

export function ScenarioBrief({ scenario }: { scenario: Scenario }): ReactElement {
  const { scenarioBrief, goal, facts, pushbackNotes } = scenario;
  return (
    <>
      {scenarioBrief !== undefined && <TextGroup title="The situation" paragraphs={[scenarioBrief]} />}
      <TextGroup title="Your goal" paragraphs={[goal]} />
      {facts && <TextGroup title="Facts you can cite" paragraphs={facts} />}
      {pushbackNotes !== null && <TextGroup title="Pushback to expect" paragraphs={[pushbackNotes]} />}
    </>
  );
}
