// Expo transpiles this file only; tsx loads the TypeScript files that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { getBuildConfig } from './services/config/buildConfig';

const LIGHT_BACKGROUND_COLOR = '#F6EEE4';
const DARK_BACKGROUND_COLOR = '#26231F';

/** Requested by Expo's project template, expo-file-system and expo-network, for functions that the app never calls. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

interface AppConfigOptions {
  applicationId: string;
  /** Relative to the root of the Expo project. */
  iconDirectory: string;
}

export function createAppConfig({ applicationId, iconDirectory }: AppConfigOptions): ExpoConfig {
  return {
    name: 'Forthright',
    slug: 'forthright',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${iconDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      versionCode: 1,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        backgroundImage: `${iconDirectory}/adaptive-background.png`,
        foregroundImage: `${iconDirectory}/adaptive-foreground.png`,
        monochromeImage: `${iconDirectory}/adaptive-monochrome.png`,
      },
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${iconDirectory}/splash-light.png`,
          imageWidth: 200,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { image: `${iconDirectory}/splash-dark.png`, backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
      [
        'expo-speech-recognition',
        {
          microphonePermission:
            'Forthright uses the microphone so you can say your lines out loud. Your voice never leaves this phone.',
          speechRecognitionPermission:
            'Forthright turns the lines you say into text on this phone. Your voice is never saved or sent.',
        },
      ],
    ],
  };
}

export default function getProductionConfig(): ExpoConfig {
  // Throws when a build variable is missing or invalid.
  getBuildConfig();
  return createAppConfig({ applicationId: 'app.forthright.mobile', iconDirectory: './assets/icons' });
}
