import { CommonActions } from '@react-navigation/native';

import { getAttemptDetail } from '@/features/history/attemptQueries';
import { useLiveConsent } from '@/features/settings/hooks/useLiveConsent';
import { assertRunAllowed } from '@/features/subscription/access';
import { useGatedAction } from '@/features/subscription/hooks/useGatedAction';
import { useDatabase, useStoredWrite } from '@/hooks/useDatabase';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { showNotice } from '@/store/noticeStore';
import type { StackNavigation } from '@/types/navigation';

import { createAttempt, type AttemptPlan } from '../attemptCreation';
import { OFFLINE_MESSAGE } from '../conversationLabels';

interface RunLauncher {
  startRun(plan: AttemptPlan): void;
  resumeRun(attemptId: string): void;
}

/** Removes the screens of earlier attempts, so that the stack does not grow with each retry. */
function openConversation(navigation: StackNavigation, attemptId: string): void {
  const keptRoutes = navigation
    .getState()
    .routes.filter(({ name }) => name === 'Tabs' || name === 'ScenarioDetail')
    .map(({ key, name, params }) => ({ key, name, params }));
  const routes = [...keptRoutes, { name: 'Conversation', params: { attemptId } }];
  navigation.dispatch(CommonActions.reset({ routes, index: routes.length - 1 }));
}

/** Each function opens the Conversation, or the Paywall when the run is not allowed. */
export function useRunLauncher(): RunLauncher {
  const navigation = useStackNavigation();
  const { clock } = useServices();
  const database = useDatabase();
  const write = useStoredWrite();
  const isOnline = useIsOnline();
  const { requestConsent } = useLiveConsent();

  async function confirmLiveStart({ scenario, mode }: AttemptPlan): Promise<boolean> {
    await database.read((connection) =>
      assertRunAllowed(connection, scenario, { mode, countsTowardQuota: false }, clock.getNow()),
    );
    if (isOnline) return requestConsent();
    showNotice(OFFLINE_MESSAGE, 'danger');
    return false;
  }

  const startAction = useGatedAction(async (plan: AttemptPlan) => {
    if (plan.mode === 'live' && !(await confirmLiveStart(plan))) return;
    const attemptId = await write((connection) => createAttempt(connection, plan, clock.getNow()));
    openConversation(navigation, attemptId);
  });

  const resumeAction = useGatedAction(async (attemptId: string) => {
    await database.read(async (connection) => {
      const { scenario, attempt } = await getAttemptDetail(connection, attemptId);
      await assertRunAllowed(connection, scenario, attempt, clock.getNow());
    });
    openConversation(navigation, attemptId);
  });

  return { startRun: startAction.run, resumeRun: resumeAction.run };
}
