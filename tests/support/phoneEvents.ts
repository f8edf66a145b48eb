import { act, fireEvent } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  type AppStateStatus,
} from 'react-native';
import { State } from 'react-native-gesture-handler';

import { getButton } from './interactions';
import { waitUntilIdle } from './timers';

/** Calls the listeners that React Native's AppState mock has recorded. Does not advance the timers. */
export async function emitAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => subscribedCalls.forEach(([, listener]) => listener(state)));
}

/** Moves the app to the background, sets the device clock to `date`, and returns to the foreground. */
export async function reopenAppAt(date: Date) {
  await emitAppState('background');
  jest.setSystemTime(date);
  await emitAppState('active');
  await waitUntilIdle();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitUntilIdle();
}

/** Ends a pan gesture across the focused screen, for which the stack navigator dispatches POP. */
export async function swipeBack() {
  const nativeEvent = { state: State.END, translationX: Dimensions.get('window').width, velocityX: 0 };
  fireEvent(getButton('Back'), 'handlerStateChange', { nativeEvent });
  await waitUntilIdle();
}

export function getAnnouncements() {
  const methodName = Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility';
  return jest.mocked(AccessibilityInfo[methodName]).mock.calls.map(([message]) => message);
}
