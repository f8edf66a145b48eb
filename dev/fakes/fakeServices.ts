import type { AppServices } from '@/services/AppServices';
import { createRelayClient } from '@/services/relay/createRelayClient';

import { createFakeBilling, type FakeBilling, type FakeBillingMode } from './fakeBilling';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeRelay, type FakeRelay } from './fakeRelay';
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './fakeSpeechRecognizer';

/** The default address of `npm run relay`, which serves the privacy and terms pages. */
const LOCAL_RELAY_URL = 'http://127.0.0.1:8787';

interface FakeServiceOptions extends Pick<AppServices, 'openSqlConnection'> {
  billingMode: FakeBillingMode;
  relayLatencyMs: number;
  wordIntervalMs: number;
}

export interface FakeServices extends AppServices {
  billing: FakeBilling;
  speechRecognizer: FakeSpeechRecognizer;
  clock: FakeClock;
  /** Its `offline` mode also takes `connectivity` offline. */
  relay: FakeRelay;
}

/** The services of the development build and of the acceptance tests. */
export function createFakeServices({
  openSqlConnection,
  billingMode,
  relayLatencyMs,
  wordIntervalMs,
}: FakeServiceOptions): FakeServices {
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const relay = createFakeRelay({ latencyMs: relayLatencyMs });
  return {
    openSqlConnection,
    billing: createFakeBilling(billingMode, clock.getNow),
    relayClient: createRelayClient({ baseUrl: LOCAL_RELAY_URL, adapter: relay.adapter }),
    speechRecognizer: createFakeSpeechRecognizer({ wordIntervalMs }),
    connectivity,
    clock,
    buildConfig: { relayUrl: LOCAL_RELAY_URL, modelProviderName: 'Example AI' },
    relay: {
      ...relay,
      setMode(mode) {
        relay.setMode(mode);
        connectivity.setIsOnline(mode !== 'offline');
      },
    },
  };
}
