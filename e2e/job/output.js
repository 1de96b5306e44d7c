import fs from 'fs/promises';
import path from 'path';
import { PROJECT_ROOT } from '../../dev/environment';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'out/job');
const RENDER_DELAY_MS = 400;

export const saveScreenshot = async ({ page }, name) => {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`),
    });
  }
};

export const saveDeliverable = async ({ name, bytes }) => {
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await fs.writeFile(path.join(OUTPUT_DIRECTORY, name), bytes);
};
