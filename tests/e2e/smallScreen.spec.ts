import { expect } from '@playwright/test';

import { completeOnboarding, getButton, getVisibleText, openDebrief, selectChoices, startScenario } from './actions';
import { test } from './fixtures';

test.use({ viewport: { width: 320, height: 568 } });

async function getVerticalGap(upperLocator, lowerLocator) {
  const upperBox = await upperLocator.boundingBox();
  return (await lowerLocator.boundingBox()).y - (upperBox.y + upperBox.height);
}

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
  await startScenario(page);
});

test("the counterpart's last line stays visible above the tray", async ({ page }) => {
  await selectChoices(page, 'ssv');

  const lastLine = page.getByLabel(/^Nina Patel: /).last();
  await expect(lastLine).toBeInViewport({ ratio: 1 });
  await expect.poll(() => getVerticalGap(page.getByRole('img', { name: /^Phase/ }), lastLine)).toBeGreaterThan(0);
});

test("the debrief's first screenful reaches the key line", async ({ page }) => {
  await selectChoices(page, 'ssssssssssss');
  await openDebrief(page);

  const keyLine = page.getByText(/^“/).first();
  await expect(getVisibleText(page, 'You gave in.')).toBeInViewport();
  await expect.poll(() => getVerticalGap(keyLine, getButton(page, 'Retry from this line'))).toBeGreaterThan(0);
});
