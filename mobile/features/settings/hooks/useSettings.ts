import { createContext } from 'react';

import { useAction, type Action } from '@/hooks/useAction';
import { useStoredWrite } from '@/hooks/useDatabase';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { updateSettings } from '@/services/database/settingsRepository';
import type { Settings } from '@/types/settings';

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useSettingsUpdate(): Action<[Partial<Settings>]> {
  const write = useStoredWrite();
  return useAction((changes: Partial<Settings>) => write((connection) => updateSettings(connection, changes)));
}
