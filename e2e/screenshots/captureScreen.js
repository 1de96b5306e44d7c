import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VIEWPORTS = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const SIZE_NAMES = (process.env.SCREENSHOT_SIZES ?? 'phone,small,tablet').split(
  ',',
);
const RENDER_DELAY_MS = 250;
const SHEET_ANIMATION_MS = 900;
// A phone has no tab order through scroll views, and its native modal has no name to set.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-dialog-name'];

const findSeriousViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .map(
      violation => `${violation.id}: ${violation.nodes[0].html.slice(0, 200)}`,
    );
};

/**
 * Saves the current screen as out/screenshots/<size>/<name>-<scheme>.png, light and dark, in each
 * of SCREENSHOT_SIZES, and scans it for accessibility faults.
 */
export const captureScreen = async ({ page }, name) => {
  for (const sizeName of SIZE_NAMES) {
    await page.setViewportSize(VIEWPORTS[sizeName]);
    if ((await page.getByRole('dialog').count()) > 0) {
      await page.waitForTimeout(SHEET_ANIMATION_MS);
    }
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({
        path: `out/screenshots/${sizeName}/${name}-${colorScheme}.png`,
      });
      if (sizeName === SIZE_NAMES.at(-1)) {
        expect
          .soft(await findSeriousViolations(page), `${name}, ${colorScheme}`)
          .toEqual([]);
      }
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
};
