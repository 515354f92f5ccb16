import type { Locator } from '@playwright/test';

import { PHONE_OPTIONS } from './chromium';
import { test as base } from './fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';

/** No event marks the end of the layout passes and animations that follow a resize. */
const SETTLE_TIME_MS = 300;

/** The flow continues in the last variant. */
const VARIANTS = [
  { suffix: 'small', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_OPTIONS.viewport },
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_OPTIONS.viewport },
] as const;

interface ScreenshotFixtures {
  /**
   * Saves the screen as `name`.small.png, `name`.light.png and `name`.dark.png. Resizing can move a
   * scroll view, so each variant first scrolls `topElement` to the top.
   */
  captureState(name: string, topElement?: Locator): Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  colorScheme: 'dark',
  deviceScaleFactor: 2,

  captureState: async ({ page, phone }, provide) => {
    await phone.storage.setItem(
      'appearance',
      JSON.stringify({ state: { appearance: 'system' }, version: 0 }),
    );
    await provide(async (name, topElement) => {
      for (const { suffix, colorScheme, viewport } of VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(viewport);
        await page.waitForTimeout(SETTLE_TIME_MS);
        if (topElement) {
          await topElement.evaluate(element => element.scrollIntoView());
          await page.waitForTimeout(SETTLE_TIME_MS);
        }
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${suffix}.png` });
      }
    });
  },
});
