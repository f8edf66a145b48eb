import { expect, type Page } from '@playwright/test';

import script from '../../mobile/assets/content/scripts/report-errors.json';

export const SCENARIO_TITLE = /^Wrong numbers in client reports/;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** Ignores the screens that the stack keeps mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function pressDialogButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function setFakeMode(page: Page, fakeName: string, mode: string) {
  await pressButton(page, 'Dev menu');
  await page.getByRole('radiogroup', { name: fakeName }).getByRole('radio', { name: mode, exact: true }).click();
  await pressButton(page, 'Close dev menu');
}

export async function completeOnboarding(page: Page) {
  await page.goto('/');
  await pressButton(page, 'Start');
  await expect(getHeading(page, 'Scenarios')).toBeVisible();
}

export async function startScenario(page: Page) {
  await pressButton(page, SCENARIO_TITLE);
  await pressButton(page, 'Start');
}

/** Selects one choice per tag initial: "cs" is a clear choice, then a soft one. */
export async function selectChoices(page: Page, tagInitials: string) {
  const choiceButtons = page.getByRole('group', { name: 'Suggested replies' }).getByRole('button');
  for (const tagInitial of tagInitials) {
    const displayedText = await choiceButtons.first().getAttribute('aria-label');
    const node = script.nodes.find(({ choices }) => choices.some(({ text }) => text === displayedText))!;
    const choice = node.choices.find(({ tag }) => tag.startsWith(tagInitial))!;
    await pressButton(page, choice.text);
    await expect(getButton(page, choice.text)).toBeHidden();
  }
}

export async function sendLine(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Your line' }).fill(text);
  await pressButton(page, 'Send');
}

export async function openDebrief(page: Page) {
  await pressButton(page, /^(End conversation|See your debrief)$/);
  await expect(getHeading(page, 'Where it turned')).toBeVisible();
}

export async function saveAndReturnHome(page: Page) {
  await pressDialogButton(page, 'Save and leave');
  await expect(getHeading(page, 'Your attempts')).toBeVisible();
  await pressButton(page, 'Back');
}

export async function fillSituation(page: Page, goal: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill('Skipped standups');
  await page.getByRole('textbox', { name: 'Their role' }).fill('Senior engineer');
  await page.getByRole('textbox', { name: 'Your relationship' }).fill('Used to be my peer');
  await page.getByRole('textbox', { name: 'What you need to say' }).fill(goal);
}
