import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { StatusPlaceholder } from '@/components/ui/StatusPlaceholder';

import { RenderErrorBoundary } from './RenderErrorBoundary';
import { StatusPage } from './StatusPage';

function ScreenErrorPage({ onRetry }: { onRetry(): void }): ReactElement {
  const navigation = useNavigation();
  return (
    <StatusPage>
      <StatusPlaceholder
        isError
        icon="alert-triangle"
        title="Couldn't show this screen"
        message="Your practice is still saved on this phone."
      >
        <CapsuleButton label="Try again" onPress={onRetry} />
        {navigation.canGoBack() && <CapsuleButton label="Go back" emphasis="secondary" onPress={navigation.goBack} />}
      </StatusPlaceholder>
    </StatusPage>
  );
}

/** Confines a render error to one screen, so that the rest of the app stays usable. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <RenderErrorBoundary renderFallback={(_error, retryRender) => <ScreenErrorPage onRetry={retryRender} />}>
      {children}
    </RenderErrorBoundary>
  );
}
