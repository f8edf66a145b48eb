import Feather from '@expo/vector-icons/Feather';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { NoticeBanner } from '@/components/layout/NoticeBanner';
import { RenderErrorBoundary } from '@/components/layout/RenderErrorBoundary';
import { SheetModal } from '@/components/layout/SheetModal';
import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/AppServices';
import { FONT_ASSETS } from '@/theme';

import { DatabaseProvider } from './DatabaseProvider';
import { RootNavigator } from './RootNavigator';
import { SplashScreenDismissal } from './SplashScreenDismissal';
import { StartupErrorPage } from './StartupErrorPage';
import { StoredStateProvider } from './StoredStateProvider';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Queries read SQLite, so they must not pause while the phone is offline.
        networkMode: 'always',
        // A closed screen leaves no copy of text that the user may then delete.
        gcTime: 0,
        retry: false,
        refetchOnWindowFocus: false,
        throwOnError: (_error, query) => query.state.data === undefined,
      },
    },
  });
}

export function App({ services }: { services: AppServices }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Feather.font });

  const content = (
    <>
      <RootNavigator />
      <NoticeBanner />
      <SheetModal />
      <SplashScreenDismissal />
    </>
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <RenderErrorBoundary
                renderFallback={(error, retryRender) => <StartupErrorPage error={error} onRetry={retryRender} />}
              >
                <DatabaseProvider>
                  <StoredStateProvider>{(areFontsLoaded || fontError) && content}</StoredStateProvider>
                </DatabaseProvider>
              </RenderErrorBoundary>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
