import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

const PORT = 8099;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  // The first page load also waits for Metro to build the bundle.
  timeout: 420_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findExecutable('chromium') },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: '../..',
    port: PORT,
    // CI turns off Metro's file watching, so an edit does not reload a page under test.
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
