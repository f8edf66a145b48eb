import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export type TabName = 'home' | 'history' | 'settings';

export type ScreenParams = {
  Onboarding: undefined;
  Tabs: { tab: TabName; historyScenarioId?: string };
  ScenarioDetail: { scenarioId: string };
  /** Without scenarioId, the form creates a scenario. */
  CustomSituation: { scenarioId?: string };
  Conversation: { attemptId: string };
  Debrief: { attemptId: string };
  LineByLine: { attemptId: string; initialTurnIndex?: number };
  PrepCard: { attemptId: string };
  Transcript: { attemptId: string };
  Progress: undefined;
  Privacy: undefined;
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = StackScreenProps<ScreenParams, Name>;
export type StackNavigation = StackNavigationProp<ScreenParams>;
