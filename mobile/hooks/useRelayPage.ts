import { openBrowserAsync } from 'expo-web-browser';

import { useAction, type Action } from './useAction';
import { useServices } from './useServices';

/** Returns the action that opens the relay's page at `path` in the in-app browser. */
export function useRelayPage(path: string): Action {
  const { buildConfig } = useServices();
  return useAction(() => openBrowserAsync(`${buildConfig.relayUrl}${path}`), "Couldn't open the page. Try again.");
}
