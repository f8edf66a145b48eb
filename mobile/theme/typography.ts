import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

/** One family name per weight: on Android, fontWeight on a loaded font selects the system face. */
export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const TEXT_STYLES = {
  largeTitle: { fontFamily: 'Inter_700Bold', fontSize: 34, lineHeight: 41, letterSpacing: -0.9 },
  title2: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  title3: { fontFamily: 'Inter_600SemiBold', fontSize: 20, lineHeight: 25, letterSpacing: -0.45 },
  headline: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22, letterSpacing: -0.4 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 17, lineHeight: 23, letterSpacing: -0.4 },
  subhead: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 20, letterSpacing: -0.25 },
  subheadStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20, letterSpacing: -0.25 },
  footnote: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  footnoteStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  caption1: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  caption2: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Floating bars do not scroll, so their text scales less than the content's. */
export const MAX_BAR_FONT_SCALE = 1.35;

/** Above these scales, a long word in a title is wider than a small screen. */
export const MAX_TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = { largeTitle: 1.35, title2: 1.5 };
