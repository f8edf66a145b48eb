import { act } from '@testing-library/react-native';

/** React commits only when an `act` scope ends, so a chain of query, render and timer takes several steps. */
const IDLE_STEP_COUNT = 10;
const IDLE_STEP_MS = 100;

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances the fake timers past a sheet's closing animation, a screen transition and the mount delay of a button. */
export async function waitUntilIdle() {
  for (let stepIndex = 0; stepIndex < IDLE_STEP_COUNT; stepIndex += 1) await advanceTimers(IDLE_STEP_MS);
}

export async function waitForDuration(durationMs: number) {
  await advanceTimers(durationMs);
  await waitUntilIdle();
}
