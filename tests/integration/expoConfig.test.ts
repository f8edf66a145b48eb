import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageLock from '../../package-lock.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const BUILD_VARIABLES = {
  EXPO_PUBLIC_RELAY_URL: 'https://relay.example.com',
  EXPO_PUBLIC_MODEL_PROVIDER_NAME: 'Example AI',
};

const USED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // The offline state of live practice
  'android.permission.INTERNET', // Relay requests
  'android.permission.RECORD_AUDIO', // Spoken lines
  'android.permission.VIBRATE', // Haptics
  'com.android.vending.BILLING', // Subscriptions
];

/** The CLI receives only `buildVariables`: those of the shell and of a .env file are excluded. */
function runExpoCli(workspace, cliArguments, buildVariables) {
  const shellVariables = Object.entries(process.env).filter(([name]) => !(name in BUILD_VARIABLES));
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: path.join(ROOT_DIRECTORY, workspace),
    encoding: 'utf8',
    env: {
      ...Object.fromEntries(shellVariables),
      ...buildVariables,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

function introspectConfig(workspace, buildVariables) {
  const { status, stdout, stderr } = runExpoCli(
    workspace,
    ['config', '--type', 'introspect', '--json'],
    buildVariables,
  );
  if (status !== 0) throw new Error(`expo config exited with status ${status}: ${stderr}`);
  return JSON.parse(stdout);
}

/** Gradle merges these manifests into the app's, and introspection does not. Maven dependencies are not covered. */
function readLibraryPermissions() {
  const moduleNames = readdirSync(path.join(ROOT_DIRECTORY, 'mobile/modules'));
  return [...Object.keys(packageLock.packages), ...moduleNames.map((name) => `mobile/modules/${name}`)]
    .map((directory) => path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((manifestXml) => [...manifestXml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permission]) => permission);
}

describe('the production config', () => {
  let androidManifest;
  let iosProject;

  beforeAll(() => {
    const { modResults } = introspectConfig('mobile', BUILD_VARIABLES)._internal;
    androidManifest = modResults.android.manifest.manifest;
    iosProject = modResults.ios;
  });

  it('disables Android backups', () => {
    expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('requests exactly the Android permissions that the app uses', () => {
    const permissions = new Set(readLibraryPermissions());
    for (const { $: attributes } of androidManifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect(permissions).toEqual(new Set(USED_ANDROID_PERMISSIONS));
  });

  it('declares only the microphone and speech recognition on iOS', () => {
    const usageKeys = Object.keys(iosProject.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual(['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription']);
  });

  it('requests no iOS entitlement, such as iCloud', () => {
    expect(iosProject.entitlements).toEqual({});
  });
});

describe('the build variables', () => {
  it.each(Object.keys(BUILD_VARIABLES))('a production export without %s fails and names it', (variableName) => {
    const buildVariables = { ...BUILD_VARIABLES, [variableName]: undefined };

    const { status, stderr } = runExpoCli('mobile', ['export', '--platform', 'ios'], buildVariables);

    expect(status).toBe(1);
    expect(new Set(stderr.match(/EXPO_PUBLIC_\w+/g))).toEqual(new Set([variableName]));
  });

  it('the development config loads without them', () => {
    expect(introspectConfig('dev', {}).android.package).toBe('app.forthright.dev');
  });
});
