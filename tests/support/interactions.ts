import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { advanceTimers, waitUntilIdle } from './timers';

/** The first tap's action has completed by then, and its screen transition, which lasts 16 ms under Jest, has not. */
export const MID_TRANSITION_DELAY_MS = 10;
/** At 0 ms the first tap's action is still pending. */
export const DOUBLE_TAP_INTERVALS_MS = [0, MID_TRANSITION_DELAY_MS];

/** Matches the accessible name of an element, or one of its texts. */
type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name: Name) {
  return screen.queryByRole('heading', { name });
}

export function getLabel(element: ReactTestInstance): string {
  return element.props['aria-label'] ?? element.props.accessibilityLabel;
}

export async function pressElement(element: ReactTestInstance) {
  fireEvent.press(element);
  await waitUntilIdle();
}

export function pressButton(name: Name) {
  return pressElement(getButton(name));
}

/** Both taps land on the same element: the stack navigator keeps a screen tappable while the next one slides in. */
export async function doubleTapButton(name: Name, intervalMs: number) {
  const button = getButton(name);
  fireEvent.press(button);
  if (intervalMs > 0) await advanceTimers(intervalMs);
  await pressElement(button);
}

export function selectTab(name: 'Home' | 'History' | 'Settings') {
  return pressElement(screen.getByRole('tab', { name }));
}

export function selectRadio(name: Name) {
  return pressElement(screen.getByRole('radio', { name }));
}

/** Does not advance the timers, so a debounced write remains pending. */
export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function fillSituationForm(title: string, goal: string) {
  fillField('Title', title);
  fillField('Their role', 'Senior engineer');
  fillField('Your relationship', 'Used to be my peer');
  fillField('What you need to say', goal);
}
