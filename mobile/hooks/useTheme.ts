import { createContext, useContext } from 'react';

import { PALETTES, type ColorScheme, type Palette } from '@/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; palette: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, palette: PALETTES[scheme] };
}
