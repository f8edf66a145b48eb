// uuid requires crypto.getRandomValues when it is first called.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { devicePrivacyModule } from '@/modules/device-privacy';
import { storeBillingModule } from '@/modules/store-billing';
import type { AppServices } from '@/services/AppServices';
import { createStoreBilling } from '@/services/billing/createStoreBilling';
import { getBuildConfig } from '@/services/config/buildConfig';
import { deviceConnectivity } from '@/services/connectivity/deviceConnectivity';
import { openDeviceConnection } from '@/services/database/openDeviceConnection';
import { createRelayClient } from '@/services/relay/createRelayClient';
import { createDeviceSpeechRecognizer } from '@/services/speech/createDeviceSpeechRecognizer';

const buildConfig = getBuildConfig();

const services: AppServices = {
  openSqlConnection: () => openDeviceConnection(devicePrivacyModule.getDatabaseDirectory()),
  billing: createStoreBilling(storeBillingModule),
  relayClient: createRelayClient({ baseUrl: buildConfig.relayUrl }),
  speechRecognizer: createDeviceSpeechRecognizer({
    speechModule: ExpoSpeechRecognitionModule,
    devicePrivacyModule,
    platform: Platform,
  }),
  connectivity: deviceConnectivity,
  clock: { getNow: () => new Date() },
  buildConfig,
};

registerRootComponent(() => createElement(App, { services }));
