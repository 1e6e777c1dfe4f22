import type { Locator, Page } from '@playwright/test';
import {
  pressButtons,
  SAMPLE,
  searchAndOpenRoute,
  showState,
  waitForAnimations,
} from './screenStates/screenState';
import { getButton, getHeading, openTab } from './support/navigation';
import { expect, test } from './support/test';
import { getCenter, type Point } from './support/touch';
import { getDistanceField } from './support/waypoints';

interface DoubleTapCase {
  name: string;
  /** Starts on Route detail, and returns the control to tap. */
  prepare(page: Page): Promise<Locator>;
  expectResult(page: Page): Promise<void>;
}

/** The page's clock is paused, so the gap does not depend on the machine's load. */
async function tapTwice(
  page: Page,
  first: Point,
  gapMs: number,
  second = first,
) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await page.touchscreen.tap(first.x, first.y);
  await page.clock.runFor(gapMs);
  await page.touchscreen.tap(second.x, second.y);
  await page.clock.runFor(1000);
  await page.clock.resume();
}

function prepareButtons(
  ...names: (string | RegExp)[]
): DoubleTapCase['prepare'] {
  return async page => {
    await pressButtons(page, ...names.slice(0, -1));
    return getButton(page, names.at(-1)!);
  };
}

function expectHeading(name: string): DoubleTapCase['expectResult'] {
  return page => expect(page.getByRole('heading').first()).toHaveText(name);
}

const CASES: DoubleTapCase[] = [
  {
    name: '"Delete route" leaves the question waiting',
    prepare: prepareButtons('Route menu', 'Delete route'),
    expectResult: expectHeading('Delete this route?'),
  },
  {
    name: '"Keep route" closes only the question',
    prepare: prepareButtons('Route menu', 'Delete route', 'Keep route'),
    expectResult: expectHeading('Raven Crag horseshoe'),
  },
  {
    name: 'Back leaves only one screen',
    prepare: prepareButtons('See all', 'Back'),
    expectResult: expectHeading('Raven Crag horseshoe'),
  },
  {
    name: 'the menu button does not reach the backdrop',
    prepare: prepareButtons('Route menu'),
    expectResult: page => expect(getButton(page, 'Rename')).toBeVisible(),
  },
  {
    name: 'a walk row opens the walk unchanged',
    prepare: prepareButtons(/^22 Aug/),
    expectResult: async page => {
      await expect(getButton(page, 'Date, Sat 22 Aug')).toBeVisible();
      await expect(
        page.locator(':focus').and(page.getByRole('dialog').locator('*')),
      ).toHaveCount(0);
    },
  },
  {
    name: 'a waypoint row opens the waypoint',
    prepare: prepareButtons(/^2.6 kilometres/),
    expectResult: page => expect(getDistanceField(page)).toBeFocused(),
  },
  {
    name: '"Log walk" opens the sheet without errors',
    prepare: prepareButtons('Log walk'),
    expectResult: async page => {
      await expect(getHeading(page, 'Log walk')).toBeVisible();
      await expect(page.getByRole('alert')).toHaveCount(0);
    },
  },
  {
    name: 'Save does not reach "Log walk" beneath the sheet',
    prepare: prepareButtons('Route menu', 'Rename', 'Save'),
    expectResult: expectHeading('Raven Crag horseshoe'),
  },
  {
    name: 'Undo opens no row',
    prepare: async page => {
      await pressButtons(page, /^22 Aug/, 'Delete walk');
      await waitForAnimations(page);
      // The first walk row then takes the toast's position when that closes.
      await getHeading(page, 'Recent walks').evaluate(element =>
        element.scrollIntoView({ block: 'end' }),
      );
      return getButton(page, 'Undo');
    },
    expectResult: expectHeading('Raven Crag horseshoe'),
  },
  {
    name: '"Previous day" steps twice',
    prepare: prepareButtons('Log walk', 'Previous day'),
    expectResult: page =>
      expect(getButton(page, 'Date, Fri 16 Oct')).toBeVisible(),
  },
];

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await showState(page, { query: SAMPLE });
});

for (const gapMs of [50, 200, 350]) {
  test.describe(`two taps ${gapMs} ms apart`, () => {
    for (const { name, prepare, expectResult } of CASES) {
      test(`on ${name}`, async ({ page }) => {
        await searchAndOpenRoute(page, 'Raven');

        const control = await prepare(page);
        const { x, y } = await getCenter(control);
        const { width } = (await control.boundingBox())!;

        // Off centre, because the middle of a screen is often a gap between two controls.
        await tapTwice(page, { x: x + width / 3, y }, gapMs);

        await expectResult(page);
      });
    }

    test('on Export write one file', async ({ page }) => {
      await openTab(page, 'Settings');
      const fileNames: string[] = [];
      page.on('download', download =>
        fileNames.push(download.suggestedFilename()),
      );

      await tapTwice(
        page,
        await getCenter(getButton(page, /^Export all data/)),
        gapMs,
      );

      await waitForAnimations(page);
      await expect.poll(() => fileNames).toEqual(['ridgebook-2026-10-18.json']);
    });
  });
}

test('a quick tap elsewhere acts at once', async ({ page }) => {
  const [totalsTab, settingsTab] = await Promise.all(
    ['Totals', 'Settings'].map(name =>
      getCenter(page.getByRole('tab', { name })),
    ),
  );

  await tapTwice(page, totalsTab, 50, settingsTab);

  await expect(getHeading(page, 'Settings')).toBeVisible();
});
