import { expect } from '@playwright/test';

import {
  completeOnboarding,
  getButton,
  getVisibleText,
  openDebrief,
  pressButton,
  pressDialogButton,
  SCENARIO_TITLE,
  selectChoices,
  selectTab,
  startScenario,
} from './actions';
import { test } from './fixtures';

test.use({ hasTouch: true });

async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (distance) => [{ x: x + width - 30 - distance, y: y + height / 2 }];
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let distance = 20; distance <= 200; distance += 20) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(distance) });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
  for (const tagInitial of 'cs') {
    await startScenario(page);
    await selectChoices(page, tagInitial);
    await openDebrief(page);
    await pressButton(page, 'Done');
  }
  await selectTab(page, 'History');
  await expect(getButton(page, SCENARIO_TITLE)).toHaveCount(2);
});

test('a swipe deletes one attempt', async ({ page }) => {
  await swipeLeft(page, getButton(page, /Score 48$/));
  await pressDialogButton(page, 'Delete');

  await expect(getButton(page, SCENARIO_TITLE)).toHaveText([/53Score/]);
});

test('Delete all data empties History', async ({ page }) => {
  await selectTab(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await pressDialogButton(page, 'Delete everything');
  await selectTab(page, 'History');

  await expect(getVisibleText(page, 'No practice yet. Pick a scenario.')).toBeVisible();
});
