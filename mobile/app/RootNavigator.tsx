import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenErrorBoundary } from '@/components/layout/ScreenErrorBoundary';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import type { ScreenParams } from '@/types/navigation';

import { ConversationScreen } from './screens/ConversationScreen';
import { CustomSituationScreen } from './screens/CustomSituationScreen';
import { DebriefScreen } from './screens/DebriefScreen';
import { LineByLineScreen } from './screens/LineByLineScreen';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { PaywallScreen } from './screens/PaywallScreen';
import { PrepCardScreen } from './screens/PrepCardScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { ProgressScreen } from './screens/ProgressScreen';
import { ScenarioDetailScreen } from './screens/ScenarioDetailScreen';
import { TabsScreen } from './screens/TabsScreen';
import { TranscriptScreen } from './screens/TranscriptScreen';

const Stack = createStackNavigator<ScreenParams>();

export function RootNavigator(): ReactElement {
  const { onboardingDone } = useSettings();
  const { scheme } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={scheme === 'dark' ? DarkTheme : DefaultTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // The default disables the iOS back swipe when the animation is 'none'.
          gestureEnabled: Platform.OS === 'ios',
          cardStyle: { flex: 1 },
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {onboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabsScreen} initialParams={{ tab: 'home' }} />
            <Stack.Screen name="ScenarioDetail" component={ScenarioDetailScreen} />
            <Stack.Screen name="CustomSituation" component={CustomSituationScreen} />
            <Stack.Screen name="Conversation" component={ConversationScreen} />
            <Stack.Screen name="Debrief" component={DebriefScreen} />
            <Stack.Screen name="LineByLine" component={LineByLineScreen} />
            <Stack.Screen name="PrepCard" component={PrepCardScreen} />
            <Stack.Screen name="Transcript" component={TranscriptScreen} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom' }}
            />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
