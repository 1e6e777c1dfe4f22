import type { Page } from '@playwright/test';
import { waitForAnimations } from './screenStates/screenState';
import {
  COLOR_SCHEMES,
  DISPLAY_SIZES,
  testEachState,
} from './screenStates/testEachState';
import { test } from './support/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const MAX_FULL_HEIGHT = 2600;

test.use({ deviceScaleFactor: 2 });

/** How much of the frontmost screen or sheet is scrolled out of view. */
function measureOverflow(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...Array.from(document.querySelectorAll('div'))
        .filter(
          element =>
            getComputedStyle(element).overflowY === 'auto' &&
            !element.closest('[aria-hidden="true"]'),
        )
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

for (const size of Object.values(DISPLAY_SIZES)) {
  testEachState(`at ${size.name}`, size, async (page, stateName) => {
    async function captureBothSchemes(suffix: string) {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForAnimations(page);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${size.name}/${colorScheme}/${stateName}${suffix}.png`,
        });
      }
    }

    await captureBothSchemes('');
    const overflow = await measureOverflow(page);
    if (overflow > 0) {
      const { width, height } = size.viewport;
      await page.setViewportSize({
        width,
        height: Math.min(height + overflow, MAX_FULL_HEIGHT),
      });
      await captureBothSchemes('.full');
    }
  });
}
