import type { ReactElement } from 'react';

import { StatusPage } from '@/components/layout/StatusPage';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { StatusPlaceholder } from '@/components/ui/StatusPlaceholder';
import { UnsupportedSchemaVersionError } from '@/services/database/openDatabase';

import { ColorSchemeProvider } from './ColorSchemeProvider';
import { SplashScreenDismissal } from './SplashScreenDismissal';

const NEWER_DATABASE_TEXT = {
  title: 'Update Forthright to continue',
  message: 'Your practice was saved by a newer version of the app. Nothing has been deleted.',
};
const OPEN_FAILED_TEXT = {
  title: "Couldn't open your practice",
  message: "Nothing has been deleted. Check your phone's free space, then try again.",
};

export function StartupErrorPage({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const text = error instanceof UnsupportedSchemaVersionError ? NEWER_DATABASE_TEXT : OPEN_FAILED_TEXT;
  return (
    <ColorSchemeProvider appearance="system">
      <StatusPage>
        <StatusPlaceholder isError icon="database" {...text}>
          <CapsuleButton label="Try again" onPress={onRetry} />
        </StatusPlaceholder>
      </StatusPage>
      <SplashScreenDismissal />
    </ColorSchemeProvider>
  );
}
