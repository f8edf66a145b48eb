/** Reanimated skips these animations when Reduce Motion is on. */
export const SPRINGS = {
  press: { duration: 160, dampingRatio: 0.9 },
  slide: { duration: 320, dampingRatio: 0.82 },
} as const;
