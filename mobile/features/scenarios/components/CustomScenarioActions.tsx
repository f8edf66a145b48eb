import type { ReactElement } from 'react';

import { confirmDestructiveAction } from '@/components/layout/dialogs';
import { GroupedList } from '@/components/ui/GroupedList';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { useAccess } from '@/features/subscription/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useDatabase, useStoredWrite } from '@/hooks/useDatabase';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { countAttemptsByScenario } from '@/services/database/attemptSummaryRepository';
import { deleteCustomScenario } from '@/services/database/customScenarioRepository';
import { formatCount } from '@/utils/formatting';

export function CustomScenarioActions({ scenarioId }: { scenarioId: string }): ReactElement {
  const navigation = useStackNavigation();
  const { isPro } = useAccess();
  const database = useDatabase();
  const write = useStoredWrite();

  const deleteAction = useAction(async () => {
    const attemptCount = (await database.read(countAttemptsByScenario))[scenarioId] ?? 0;
    const attemptsClause = attemptCount === 0 ? '' : ` and its ${formatCount(attemptCount, 'attempt')}`;
    const isConfirmed = await confirmDestructiveAction({
      title: 'Delete this situation?',
      message: `This erases the situation${attemptsClause}, and can't be undone.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await write((connection) => deleteCustomScenario(connection, scenarioId));
    navigation.goBack();
  }, "Couldn't delete the situation. Try again.");

  return (
    <GroupedList>
      {isPro && (
        <GroupedRow
          icon="edit-3"
          iconColor="purple"
          title="Edit situation"
          onPress={() => navigation.navigate('CustomSituation', { scenarioId })}
        />
      )}
      <GroupedRow icon="trash-2" iconColor="red" title="Delete situation" isDestructive onPress={deleteAction.run} />
    </GroupedList>
  );
}
