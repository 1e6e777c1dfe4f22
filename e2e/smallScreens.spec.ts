import type { Locator, Page } from '@playwright/test';
import {
  getField,
  pressButtons,
  SAMPLE,
  searchAndOpenRoute,
  showState,
  waitForAnimations,
} from './screenStates/screenState';
import { getAlert, getButton, openTab } from './support/navigation';
import { expect, test } from './support/test';
import { fillWalk } from './support/walks';

const FULLY_VISIBLE = { ratio: 0.98 };

async function getBounds(page: Page, locator: Locator) {
  await waitForAnimations(page);
  const { y, height } = (await locator.boundingBox())!;
  return { top: y, bottom: y + height };
}

async function openRaven(page: Page, ...buttonNames: (string | RegExp)[]) {
  await showState(page, { query: SAMPLE });
  await searchAndOpenRoute(page, 'Raven', ...buttonNames);
}

test.describe('at 320×568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [opener, action] of [
    ['Log walk', 'Save and log another'],
    [/^22 Aug/, 'Delete walk'],
  ] as const) {
    test(`"${action}" is in sight`, async ({ page }) => {
      await openRaven(page, opener);

      await expect(getButton(page, action)).toBeInViewport(FULLY_VISIBLE);
    });
  }

  test('a sheet shows that it continues below', async ({ page }) => {
    await openRaven(page, 'Log walk');

    await expect(page.getByTestId('more-below')).toBeVisible();
  });

  test('the kept date returns to sight after Save and log another', async ({
    page,
  }) => {
    await openRaven(page, 'Log walk');
    await fillWalk(page, { hours: 2, minutes: 0 });
    await getField(page, 'Note').fill('Windy');

    await pressButtons(page, 'Save and log another');

    await expect(getButton(page, /^Date, /)).toBeInViewport(FULLY_VISIBLE);
  });

  test('every Save scrolls to the first error', async ({ page }) => {
    await openRaven(page, 'Log walk', 'Next day', 'Save');
    await page.setViewportSize({ width: 320, height: 400 });
    await getField(page, 'Note').fill('Windy');
    await waitForAnimations(page);
    await expect(getAlert(page, 'future')).not.toBeInViewport();

    await pressButtons(page, 'Save');

    await expect(getAlert(page, 'future')).toBeInViewport(FULLY_VISIBLE);
  });

  for (const [query, name] of [
    ['', 'New route'],
    ['fail=open', 'Try again'],
  ]) {
    test(`"${name}" is in sight at 200% text`, async ({ page }) => {
      await showState(page, { query }, 2);

      await expect(getButton(page, name)).toBeInViewport(FULLY_VISIBLE);
    });
  }

  test('the DELETE field is in sight at 200% text', async ({ page }) => {
    await showState(page, { query: SAMPLE }, 2);
    await openTab(page, 'Settings');

    await pressButtons(page, /^Delete all data/);

    await expect(getField(page, 'Type DELETE to confirm')).toBeInViewport(
      FULLY_VISIBLE,
    );
  });

  test('a toast does not cover "Try again"', async ({ page }) => {
    await showState(page, { query: 'fail=open' });

    await pressButtons(page, 'Try again');

    const button = await getBounds(page, getButton(page, 'Try again'));
    expect(
      (await getBounds(page, page.getByRole('alert'))).top,
    ).toBeGreaterThan(button.bottom);
  });
});

test.describe('at 375×667, with Undo showing', () => {
  test.use({ viewport: { width: 375, height: 667 } });
  test.beforeEach(({ page }) => openRaven(page, /^22 Aug/, 'Delete walk'));

  test("the toast is above a sheet's title and Close", async ({ page }) => {
    await pressButtons(page, 'Log walk');

    const undo = await getBounds(page, getButton(page, 'Undo'));
    expect(
      (await getBounds(page, getButton(page, 'Close'))).top,
    ).toBeGreaterThan(undo.bottom);
  });

  test('the last row scrolls clear of the toast', async ({ page }) => {
    const lastRow = getButton(page, /^4 Jul/);

    await lastRow.evaluate(element => element.scrollIntoView());

    const undo = await getBounds(page, getButton(page, 'Undo'));
    expect((await getBounds(page, lastRow)).bottom).toBeLessThan(undo.top);
  });
});

for (const width of [320, 360, 375, 390, 430]) {
  test(`Route detail's buttons share one line at ${width} pt`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 740 });

    await openRaven(page);

    expect(await getBounds(page, getButton(page, 'Log walk'))).toEqual(
      await getBounds(page, getButton(page, 'Add waypoint')),
    );
  });
}

for (const [height, fontScale] of [
  [568, 1],
  [844, 1],
  [568, 2],
  [844, 2],
]) {
  test(`the confirmation's "Delete route" is not where the menu's was, at ${height} pt and ${fontScale * 100}% text`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 360, height });
    await showState(page, { query: SAMPLE }, fontScale);
    await searchAndOpenRoute(page, 'Raven', 'Route menu');
    const button = getButton(page, 'Delete route');
    await button.evaluate(element => element.scrollIntoView());
    const menuItem = await getBounds(page, button);

    await button.tap();

    expect((await getBounds(page, button)).bottom).toBeLessThanOrEqual(
      menuItem.top,
    );
  });
}
