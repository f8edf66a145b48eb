import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

// expo-splash-screen requires this call at module scope, before the first render.
void preventAutoHideAsync();

/** Hides the splash screen when it mounts, together with the first real content. */
export function SplashScreenDismissal(): null {
  useEffect(() => hide(), []);
  return null;
}
