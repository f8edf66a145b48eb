import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '@/hooks/useTheme';
import { PALETTES } from '@/theme';
import type { Appearance } from '@/types/settings';

interface ColorSchemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ColorSchemeProvider({ appearance, children }: ColorSchemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].sheetFill);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
