import { expect } from '@playwright/test';

import {
  completeOnboarding,
  getHeading,
  getVisibleText,
  openDebrief,
  pressButton,
  selectChoices,
  selectTab,
  sendLine,
  startScenario,
} from './actions';
import { test } from './fixtures';

const SOFT_LINE = "Sorry, don't worry about it, it's not a big deal.";

test('goes from first launch through a retry to the prep card', async ({ page }) => {
  await completeOnboarding(page);

  await test.step('a poor run', async () => {
    await startScenario(page);
    await selectChoices(page, 'sscsssssssss');
    await openDebrief(page);
    await expect(getHeading(page, 'You gave in.')).toBeVisible();
  });

  await test.step('line by line', async () => {
    await pressButton(page, /^The line that cost you most/);
    await expect(page.getByText('You softened')).toHaveCount(11);
    await pressButton(page, 'Back');
    await expect(getHeading(page, 'Line by line')).toBeHidden();
  });

  await test.step('the delta table of a retry', async () => {
    await pressButton(page, 'Retry from this line');
    await selectChoices(page, 'cccccccccc');
    await openDebrief(page);
    await expect(page.getByRole('group', { name: 'Overall: 31 to 76, ↑ 45 better' })).toBeVisible();
  });

  await test.step('before and after', async () => {
    await expect(getVisibleText(page, 'Last time you said')).toBeVisible();
  });

  await test.step('the prep card', async () => {
    await pressButton(page, /^Prep card/);
    await expect(getHeading(page, 'My opening')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getHeading(page, 'Debrief')).toBeVisible();
  });

  await test.step('progress', async () => {
    await pressButton(page, 'Back');
    await expect(page.getByRole('img', { name: 'Overall scores, oldest first: 31, 76' })).toBeVisible();
    await pressButton(page, 'Back');
    await selectTab(page, 'History');
    await pressButton(page, /^Your progress/);
    await expect(getVisibleText(page, 'Too early to see a pattern')).toBeVisible();
  });
});

test('resumes a run after a reload', async ({ page }) => {
  await completeOnboarding(page);
  await startScenario(page);
  await sendLine(page, SOFT_LINE);
  await expect(getVisibleText(page, 'Not what I meant')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Continue with Nina Patel');

  await expect(page.getByLabel(`You: ${SOFT_LINE}`)).toBeVisible();
});
