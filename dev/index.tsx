// uuid requires crypto.getRandomValues when it is first called.
import 'react-native-get-random-values';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app/App';
import type { AppServices } from '@/services/AppServices';
import { openDeviceConnection } from '@/services/database/openDeviceConnection';
import { createRelayClient } from '@/services/relay/createRelayClient';

import { createFakeServices } from './fakes/fakeServices';
import { DevMenu } from './menu/DevMenu';

const fakeServices = createFakeServices({
  openSqlConnection: () => openDeviceConnection(),
  billingMode: 'free',
  relayLatencyMs: 900,
  wordIntervalMs: 160,
});

// `npm run dev:live` sets both variables.
const relayUrl = process.env.EXPO_PUBLIC_DEV_RELAY_URL;
const modelProviderName = process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME;

const services: AppServices =
  relayUrl && modelProviderName
    ? {
        ...fakeServices,
        relayClient: createRelayClient({ baseUrl: relayUrl }),
        buildConfig: { relayUrl, modelProviderName },
      }
    : fakeServices;

function DevelopmentRoot(): ReactElement {
  return (
    <>
      <App services={services} />
      <DevMenu services={fakeServices} />
    </>
  );
}

registerRootComponent(DevelopmentRoot);
