import { clsx } from 'clsx';

/** Returns the entries of `styleSheet` whose condition is true, in the order of `conditions`. */
export function selectStyles<StyleSheet, Name extends keyof StyleSheet & string>(
  styleSheet: StyleSheet,
  conditions: Record<Name, boolean>,
): StyleSheet[Name][] {
  const names = clsx(conditions).split(' ').filter(Boolean) as Name[];
  return names.map((name) => styleSheet[name]);
}
