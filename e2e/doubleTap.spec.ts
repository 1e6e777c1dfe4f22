import type { Locator, Page } from '@playwright/test';
import { expectFigures } from './support/figures';
import {
  getButton,
  getHeading,
  openApp,
  tapButton,
} from './support/navigation';
import { addRoute } from './support/routes';
import { exportData } from './support/settings';
import { expect, test } from './support/test';
import { fillWalk } from './support/walks';
import { expectWaypointDistances, fillWaypoint } from './support/waypoints';

/** Counts the rows in the database rather than on the screen, by exporting after a reload. */
async function getStoredRowCount(
  page: Page,
  table: 'routes' | 'waypoints' | 'walks',
): Promise<number> {
  await page.reload();
  const { text } = await exportData(page);
  return JSON.parse(text)[table].length;
}

/** An open transaction on the preview's IndexedDB store keeps the first tap's write pending until after the second tap. */
async function doubleTapDuringWrite(button: Locator): Promise<void> {
  const lock = await button.page().evaluateHandle(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise(resolve => (request.onsuccess = resolve));
    const store = request.result
      .transaction('keyval', 'readwrite')
      .objectStore('keyval');
    const state = { isHeld: true };
    function extendTransaction(): void {
      if (state.isHeld) {
        store.count().onsuccess = extendTransaction;
      }
    }
    extendTransaction();
    return state;
  });

  await button.tap();
  await button.tap();

  await lock.evaluate(state => (state.isHeld = false));
}

test.beforeEach(({ page }) => openApp(page));

test('a double tap on Save writes one route', async ({ page }) => {
  await tapButton(page, 'New route');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ridge loop');

  await doubleTapDuringWrite(getButton(page, 'Save'));

  await expect(getHeading(page, 'Ridge loop')).toBeVisible();
  expect(await getStoredRowCount(page, 'routes')).toBe(1);
});

test('a double tap on Save writes one waypoint', async ({ page }) => {
  await addRoute(page, 'Ridge loop');
  await tapButton(page, 'Add waypoint');
  await fillWaypoint(page, ['0', '120']);

  await doubleTapDuringWrite(getButton(page, 'Save'));

  await expectWaypointDistances(page, ['0.00 km']);
  expect(await page.getByRole('alert').count()).toBe(0);
  expect(await getStoredRowCount(page, 'waypoints')).toBe(1);
});

test('a double tap on Save writes one walk', async ({ page }) => {
  await addRoute(page, 'Ridge loop');
  await tapButton(page, 'Log walk');
  await fillWalk(page, { hours: 2, minutes: 10 });

  await doubleTapDuringWrite(getButton(page, 'Save'));

  await expectFigures(page, { Walked: '1 time' });
  expect(await getStoredRowCount(page, 'walks')).toBe(1);
});
