import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { Database } from '@/services/database/Database';
import { openDatabase } from '@/services/database/openDatabase';
import { updateSettings } from '@/services/database/settingsRepository';
import type { SqlConnection } from '@/services/database/SqlConnection';
import { useNoticeStore } from '@/store/noticeStore';
import { useSheetStore } from '@/store/sheetStore';
import type { Settings } from '@/types/settings';

import { cacheEntitlement } from './databaseBuilders';
import { openTestConnection } from './databaseConnections';
import { NOW, PRO_ENTITLEMENT } from './databaseRecords';
import { waitUntilIdle } from './timers';
import type { FakeBillingMode } from '../../dev/fakes/fakeBilling';
import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';

const WORD_INTERVAL_MS = 10;

export interface TestApp extends FakeServices {
  /** For seeding and inspecting the stored data. */
  database: Database;
  /** For injecting faults: every statement of the app passes through it. */
  connection: SqlConnection;
}

export interface AppOptions {
  billingMode?: FakeBillingMode;
  relayLatencyMs?: number;
  settings?: Partial<Settings>;
  beforeLaunch?(app: TestApp): unknown;
}

let launchCount = 0;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

/** A killed process executes no SQL, so after the next launch the calls of the returned connection never settle. */
function bindToCurrentLaunch(connection: SqlConnection): SqlConnection {
  const launchNumber = launchCount;
  function runUnlessKilled<Result>(call: () => Promise<Result>) {
    return launchNumber === launchCount ? call() : new Promise<Result>(() => undefined);
  }
  return {
    execAsync: (sql) => runUnlessKilled(() => connection.execAsync(sql)),
    runAsync: (sql, parameters) => runUnlessKilled(() => connection.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => runUnlessKilled(() => connection.getAllAsync(sql, parameters)),
  };
}

async function launchApp(app: TestApp) {
  useNoticeStore.setState(useNoticeStore.getInitialState());
  useSheetStore.setState(useSheetStore.getInitialState());
  render(<App services={app} />);
  await waitUntilIdle();
}

/** Launches the app on a new in-memory database. By default the user is free and has completed onboarding. */
export async function renderApp({ billingMode = 'free', relayLatencyMs = 0, settings, beforeLaunch }: AppOptions = {}) {
  const connection = openTestConnection();
  const database = await openDatabase(connection);
  await updateSettings(connection, { onboardingDone: true, ...settings });
  const services = createFakeServices({
    openSqlConnection: async () => bindToCurrentLaunch(connection),
    billingMode,
    relayLatencyMs,
    wordIntervalMs: WORD_INTERVAL_MS,
  });
  const app: TestApp = { ...services, database, connection };
  await beforeLaunch?.(app);
  await launchApp(app);
  return app;
}

/** Launches the app for a user who was Pro at the previous launch, and has agreed to live practice. */
export function renderProApp({ beforeLaunch, ...options }: AppOptions = {}) {
  return renderApp({
    billingMode: 'pro',
    ...options,
    async beforeLaunch(app) {
      await cacheEntitlement(app.database, PRO_ENTITLEMENT);
      await updateSettings(app.connection, { consentedProviderName: app.buildConfig.modelProviderName });
      await beforeLaunch?.(app);
    },
  });
}

/** Kills the app without a background event, and launches it on the same database. */
export async function relaunchApp(app: TestApp) {
  launchCount += 1;
  screen.unmount();
  await launchApp(app);
}
