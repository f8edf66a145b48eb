export type ColorScheme = 'light' | 'dark';
export type Tone = 'secondary' | 'accent' | 'success' | 'warning' | 'danger';
export type TextColor = Tone | 'primary' | 'onFill';

export interface Palette {
  gradient: readonly [string, string, string];
  highlight: { color: string; opacity: number };
  text: Record<TextColor, string>;
  /** The opaque background for text of the same tone. */
  tint: Record<Tone, string>;
  accentFill: string;
  dangerFill: string;
  cardFill: string;
  barFill: string;
  sheetFill: string;
  fieldFill: string;
  fieldBorder: string;
  separator: string;
  cardShadow: string;
  barShadow: string;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    gradient: ['#F6EEE4', '#EFE5D9', '#FAF5EE'],
    highlight: { color: '#FFC48C', opacity: 0.32 },
    text: {
      primary: '#1C1917',
      secondary: '#5A5249',
      accent: '#0058CC',
      success: '#17663A',
      warning: '#8A4B00',
      danger: '#B3261E',
      onFill: '#FFFFFF',
    },
    tint: { secondary: '#EDE5DA', accent: '#E1ECFB', success: '#DFF0E2', warning: '#FBEBCF', danger: '#FBE3DF' },
    accentFill: '#0060DF',
    dangerFill: '#C4302B',
    cardFill: 'rgba(255, 253, 250, 0.72)',
    barFill: 'rgba(255, 255, 255, 0.92)',
    sheetFill: '#F8F2EA',
    fieldFill: '#FFFFFF',
    fieldBorder: '#958B7E',
    separator: 'rgba(90, 70, 45, 0.14)',
    cardShadow: 'inset 0 1px 0 #FFFFFF, 0 1px 2px rgba(90, 60, 20, 0.07), 0 4px 12px rgba(90, 60, 20, 0.06)',
    barShadow: '0 0 0 0.5px rgba(90, 60, 20, 0.1), 0 6px 22px rgba(90, 60, 20, 0.15)',
  },
  dark: {
    gradient: ['#343029', '#26231F', '#161514'],
    highlight: { color: '#D98A45', opacity: 0.08 },
    text: {
      primary: '#FAF7F2',
      secondary: '#CFC8BF',
      accent: '#6CB4FF',
      success: '#7BDC9C',
      warning: '#FFC46B',
      danger: '#FFA098',
      onFill: '#FFFFFF',
    },
    tint: { secondary: '#47423B', accent: '#1F3550', success: '#213D2B', warning: '#48361A', danger: '#502926' },
    accentFill: '#0A6CE0',
    dangerFill: '#C4302B',
    cardFill: 'rgba(255, 255, 255, 0.05)',
    barFill: 'rgba(30, 28, 26, 0.9)',
    sheetFill: '#2A2723',
    fieldFill: '#1E1C1A',
    fieldBorder: '#8A8277',
    separator: 'rgba(255, 255, 255, 0.11)',
    cardShadow: 'inset 0 1px 0 rgba(255, 255, 255, 0.1), 0 1px 2px rgba(0, 0, 0, 0.2), 0 4px 12px rgba(0, 0, 0, 0.16)',
    barShadow: '0 0 0 1px rgba(255, 255, 255, 0.1), 0 6px 22px rgba(0, 0, 0, 0.4)',
  },
};

/** Fills for avatars and row icons, under white, in both schemes. */
export const TILE_COLORS = {
  blue: '#0060DF',
  teal: '#0B7277',
  green: '#1E7B45',
  orange: '#B4530A',
  red: '#C4302B',
  pink: '#B23674',
  purple: '#7446C2',
  gray: '#6B645C',
} as const;
export type TileColor = keyof typeof TILE_COLORS;
