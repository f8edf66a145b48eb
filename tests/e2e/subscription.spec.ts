import { expect } from '@playwright/test';

import {
  completeOnboarding,
  fillSituation,
  getVisibleText,
  openDebrief,
  pressButton,
  pressDialogButton,
  sendLine,
  setFakeMode,
} from './actions';
import { test } from './fixtures';

test('a purchase returns to the scenario, unlocked', async ({ page }) => {
  await completeOnboarding(page);
  await pressButton(page, /^Saying no to your boss.*Locked$/);
  await pressButton(page, 'Start');

  await pressButton(page, 'Continue');

  await expect(page.getByRole('radio', { name: 'Live' })).toBeChecked();
});

test('Pro goes from a new situation to its debrief', async ({ page }) => {
  const line = 'I want to talk about the six standups you missed.';
  await completeOnboarding(page);
  await setFakeMode(page, 'Billing', 'pro');
  await pressButton(page, 'New situation');
  await fillSituation(page, 'He missed six of ten standups, and I need him there.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Start');
  await pressDialogButton(page, 'Agree and continue');

  await sendLine(page, line);
  await expect(page.getByLabel(/^Senior engineer: /)).toBeVisible();
  await openDebrief(page);

  await expect(getVisibleText(page, `“${line}”`)).toBeVisible();
});
