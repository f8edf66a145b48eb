import { expect, type Locator, type Page } from '@playwright/test';

import {
  fillSituation,
  getButton,
  getHeading,
  getVisibleText,
  openDebrief,
  pressButton,
  pressDialogButton,
  saveAndReturnHome,
  SCENARIO_TITLE,
  selectChoices,
  selectTab,
  sendLine,
  setFakeMode,
} from './actions';

/** Waits for `landmark`, an element of the screen, then inspects the screen. */
type Inspect = (screenName: string, landmark: Locator) => Promise<void>;

/** Transitions and springs are driven from JavaScript, so they have ended when the markup stops changing. */
async function waitForAnimations(page: Page) {
  await expect(async () => {
    const markup = await page.content();
    await page.waitForTimeout(350);
    expect((await page.content()) === markup).toBe(true);
  }).toPass();
}

async function tourConversation(page: Page, inspect: Inspect) {
  await page.goto('/');
  await inspect('onboarding', getButton(page, 'Start'));
  await pressButton(page, 'Start');
  await inspect('home', getHeading(page, 'Scenarios'));
  await selectTab(page, 'History');
  await inspect('history-empty', getButton(page, 'See scenarios'));
  await pressButton(page, 'See scenarios');
  await pressButton(page, SCENARIO_TITLE);
  await inspect('scenario', getButton(page, 'Start'));
  await pressButton(page, 'Start');
  await selectChoices(page, 'ss');
  await inspect('conversation', getButton(page, 'End conversation'));
  await pressButton(page, 'Brief, goal and facts');
  await inspect('brief', getHeading(page, 'Your brief'));
  await pressDialogButton(page, 'Close');
  await sendLine(page, 'asdf qwer zxcv');
  await inspect('closest-choice', getHeading(page, 'Which is closest?'));
  await pressDialogButton(page, 'Close');
  await pressButton(page, 'Back');
  await inspect('leave', getButton(page, 'Discard'));
  await saveAndReturnHome(page);
  await inspect('home-saved-run', getHeading(page, 'Saved run'));
  await pressButton(page, 'Continue with Nina Patel');
  await selectChoices(page, 'ssvsssssss');
  await inspect('conversation-end', getButton(page, 'See your debrief'));
}

async function tourDebrief(page: Page, inspect: Inspect) {
  await openDebrief(page);
  await inspect('debrief', getButton(page, 'Done'));
  await pressButton(page, /^Line by line/);
  await inspect('line-by-line', getHeading(page, 'Opening'));
  await getButton(page, 'Retry from this line').first().click();
  for (const tagInitials of ['ssscssccs', 'sccccscsc']) {
    await selectChoices(page, tagInitials);
    await openDebrief(page);
    await pressButton(page, 'Retry from start');
  }
  await selectChoices(page, 'cccccccccccc');
  await openDebrief(page);
  await inspect('retry-debrief', getHeading(page, 'Before and after'));
  await pressButton(page, /^Prep card/);
  await inspect('prep-card', getHeading(page, 'My goal'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Done');
}

async function tourHistory(page: Page, inspect: Inspect) {
  await pressButton(page, SCENARIO_TITLE);
  await inspect('scenario-attempts', page.getByRole('img', { name: /^Overall scores/ }));
  await pressButton(page, 'Back');
  await selectTab(page, 'History');
  await inspect('history', getButton(page, /Score 86$/));
  await pressButton(page, /^Your progress/);
  await inspect('progress', getHeading(page, 'Your patterns'));
  await pressButton(page, 'Back');
  await pressButton(page, /Score 86$/);
  await inspect('transcript', getButton(page, 'See the full debrief'));
  await pressButton(page, 'Back');
}

async function tourSettings(page: Page, inspect: Inspect) {
  await selectTab(page, 'Settings');
  await inspect('settings', getHeading(page, 'Free plan'));
  await pressButton(page, 'Privacy');
  await inspect('privacy', getHeading(page, 'Yours alone'));
  await pressButton(page, 'Back');
  await pressButton(page, 'See Pro plans');
  await inspect('paywall', getButton(page, 'Continue'));
  await pressButton(page, 'Close');
}

async function tourLivePractice(page: Page, inspect: Inspect) {
  await setFakeMode(page, 'Billing', 'pro');
  await selectTab(page, 'Home');
  await inspect('home-pro', getHeading(page, 'My situations'));
  await pressButton(page, 'New situation');
  await fillSituation(page, 'Too short');
  await pressButton(page, 'Save');
  await inspect('situation-form', getVisibleText(page, /^Use 20 to 1000 characters/));
  await fillSituation(page, 'He missed six of ten standups, and I need him there.');
  await pressButton(page, 'Save');
  await inspect('situation', getButton(page, 'Start'));
  await pressButton(page, 'Start');
  await inspect('consent', getHeading(page, 'Before you go live'));
  await pressDialogButton(page, 'Agree and continue');
  await sendLine(page, 'I want to talk about the six standups you missed.');
  await expect(page.getByLabel(/^Senior engineer: /)).toBeVisible();
  await setFakeMode(page, 'Relay', 'offline');
  await sendLine(page, 'I need you there from Monday.');
  await inspect('resend', getButton(page, 'Resend'));
  await pressButton(page, 'End conversation');
  await inspect('debrief-error', getButton(page, 'Try again'));
}

/** Visits every screen and sheet from first launch, and calls `inspectScreen` on each. */
export async function tourScreens(page: Page, inspectScreen: (screenName: string) => Promise<void>) {
  const inspect: Inspect = async (screenName, landmark) => {
    await expect(landmark).toBeVisible();
    await waitForAnimations(page);
    await landmark.scrollIntoViewIfNeeded();
    await inspectScreen(screenName);
  };
  for (const tourPart of [tourConversation, tourDebrief, tourHistory, tourSettings, tourLivePractice]) {
    await tourPart(page, inspect);
  }
}
