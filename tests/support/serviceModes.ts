import { act } from '@testing-library/react-native';

import type { TestApp } from './renderApp';
import { waitUntilIdle } from './timers';
import type { FakeBillingMode } from '../../dev/fakes/fakeBilling';
import type { FakeRelayMode } from '../../dev/fakes/fakeRelay';

export function setRelayMode({ relay }: TestApp, mode: FakeRelayMode) {
  act(() => relay.setMode(mode));
}

export async function setBillingMode({ billing }: TestApp, mode: FakeBillingMode) {
  billing.setMode(mode);
  await waitUntilIdle();
}
