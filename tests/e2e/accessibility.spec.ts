import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures';
import { tourScreens } from './screenTour';

const MIN_TARGET_SIZE = 44;

/** Returns the controls of the open sheet or, without one, of the current screen. */
async function getControls(page) {
  const scope = (await page.getByRole('dialog').isVisible()) ? page.getByRole('dialog') : page;
  const buttons = scope.getByRole('button', { name: /^(?!Dev menu)/ });
  await expect(buttons).not.toHaveCount(0);
  return buttons.or(scope.getByRole('radio')).or(scope.getByRole('tab')).or(scope.getByRole('textbox'));
}

function findSmallControls(controls, minSize) {
  return controls
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((control) => control.ariaLabel);
}

/** A control is reachable when, at some scroll position, a tap at its horizontal center hits it. */
function findUnreachableControls(controls) {
  const isReachable = (control) =>
    ['center', 'start', 'end'].some((block) => {
      control.scrollIntoView({ block, inline: 'center' });
      const { left, top, width, height } = control.getBoundingClientRect();
      return [0.25, 0.5, 0.75].some((share) =>
        control.contains(document.elementFromPoint(left + width / 2, top + height * share)),
      );
    });
  return controls.filter((control) => !isReachable(control)).map((control) => control.ariaLabel);
}

/** A browser has no system text size. Unlike a phone, this also doubles the text in the floating bars. */
function doubleTextSize() {
  const rules = Array.from({ length: 45 }, (_, size) => [
    `[style*="Inter"][style*="font-size: ${size}px"] { font-size: ${2 * size}px !important; }`,
    `[style*="Inter"][style*="line-height: ${size}px"] { line-height: ${2 * size}px !important; }`,
  ]);
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.flat().join('\n'));
  document.adoptedStyleSheets = [styleSheet];
}

async function saveScreenshot(page, screenName) {
  await page.screenshot({
    path: test.info().outputPath(`${screenName}.png`),
    style: '[aria-label="Dev menu"] { display: none }',
  });
}

for (const colorScheme of ['light', 'dark']) {
  test(`every ${colorScheme} screen is accessible`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await tourScreens(page, async (screenName) => {
      await saveScreenshot(page, screenName);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const severeViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          severeViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screenName,
        )
        .toEqual([]);
      const controls = await getControls(page);
      expect.soft(await controls.evaluateAll(findSmallControls, MIN_TARGET_SIZE), screenName).toEqual([]);
    });
  });
}

test('every action is reachable at 200% text size on 320×568', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript(doubleTextSize);
  await tourScreens(page, async (screenName) => {
    await saveScreenshot(page, screenName);
    const controls = await getControls(page);
    expect.soft(await controls.evaluateAll(findUnreachableControls), screenName).toEqual([]);
  });
});
