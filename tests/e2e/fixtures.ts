import { expect, test as baseTest } from '@playwright/test';

/** What react-native-web prints about react-native-modal and @react-navigation/stack. */
const LIBRARY_MESSAGES = [/^BackHandler is not supported on web/, /^props\.pointerEvents is deprecated/];

/** Fails a test in which the page throws, or prints a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) messages.push(message.text());
    });
    await runTest(page);
    expect(messages.filter((text) => !LIBRARY_MESSAGES.some((pattern) => pattern.test(text)))).toEqual([]);
  },
});
