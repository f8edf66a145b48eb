import { showDialog } from '@/components/layout/dialogs';
import { useStoredWrite } from '@/hooks/useDatabase';
import { useServices } from '@/hooks/useServices';
import { updateSettings } from '@/services/database/settingsRepository';

import { describeLiveDataUse } from '../privacyText';
import { useSettings } from './useSettings';

interface LiveConsent {
  hasConsent: boolean;
  /** Asks the user unless they have agreed already. Resolves with false when they decline. */
  requestConsent(): Promise<boolean>;
}

export function useLiveConsent(): LiveConsent {
  const { modelProviderName } = useServices().buildConfig;
  const hasConsent = useSettings().consentedProviderName === modelProviderName;
  const write = useStoredWrite();

  async function requestConsent(): Promise<boolean> {
    if (hasConsent) return true;
    const isAgreed = await showDialog({
      title: 'Before you go live',
      message: `${describeLiveDataUse(modelProviderName)}\n\nLeave out real names and anything confidential. You can change your mind in Settings.`,
      buttons: [
        { label: 'Agree and continue', emphasis: 'primary', result: true },
        { label: 'Not now', emphasis: 'secondary', result: false },
      ],
    });
    if (!isAgreed) return false;
    await write((connection) => updateSettings(connection, { consentedProviderName: modelProviderName }));
    return true;
  }

  return { hasConsent, requestConsent };
}
