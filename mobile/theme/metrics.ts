export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 36 } as const;

export const RADII = { field: 14, card: 18, bubble: 20, group: 22, panel: 30, sheet: 34, capsule: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_INSET = 18;
export const DISABLED_OPACITY = 0.45;
