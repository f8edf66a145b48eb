import { v4 as createUuid } from 'uuid';

import type { Settings } from '@/types/settings';

import type { SqlConnection } from './SqlConnection';

interface SettingsRow extends Omit<Settings, 'onboardingDone' | 'areChoicesVisible'> {
  onboardingDone: number;
  areChoicesVisible: number;
}

function createDefaultSettings(): Settings {
  return {
    installId: createUuid(),
    onboardingDone: false,
    appearance: 'system',
    areChoicesVisible: true,
    consentedProviderName: null,
  };
}

async function replaceSettings(connection: SqlConnection, settings: Settings): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO settings (id, install_id, onboarding_done, appearance, are_choices_visible, consented_provider_name)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [
      settings.installId,
      Number(settings.onboardingDone),
      settings.appearance,
      Number(settings.areChoicesVisible),
      settings.consentedProviderName,
    ],
  );
}

export async function insertInitialSettings(connection: SqlConnection): Promise<void> {
  await replaceSettings(connection, createDefaultSettings());
}

export async function getSettings(connection: SqlConnection): Promise<Settings> {
  const [row] = await connection.getAllAsync<SettingsRow>(
    `SELECT install_id AS installId, onboarding_done AS onboardingDone, appearance,
       are_choices_visible AS areChoicesVisible, consented_provider_name AS consentedProviderName
     FROM settings`,
    [],
  );
  if (!row) throw new Error('table settings has 0 rows; expected 1');
  return { ...row, onboardingDone: Boolean(row.onboardingDone), areChoicesVisible: Boolean(row.areChoicesVisible) };
}

export async function updateSettings(connection: SqlConnection, changes: Partial<Settings>): Promise<void> {
  await replaceSettings(connection, { ...(await getSettings(connection)), ...changes });
}

/** Restores the defaults with a new installId. Only onboardingDone keeps its value. */
export async function resetSettings(connection: SqlConnection): Promise<void> {
  const { onboardingDone } = await getSettings(connection);
  await replaceSettings(connection, { ...createDefaultSettings(), onboardingDone });
}
