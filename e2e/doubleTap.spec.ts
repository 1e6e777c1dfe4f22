import type { Page } from '@playwright/test';
import { getButton, getSheet, openApp, tapButton } from './support/navigation';
import { addRoute } from './support/routes';
import { exportData } from './support/settings';
import { expect, test } from './support/test';
import { doubleTap } from './support/touch';
import { fillWalk } from './support/walks';
import { fillWaypoint } from './support/waypoints';

/** Counts the rows in the database rather than on the screen, by exporting after a reload. */
async function getStoredRowCount(
  page: Page,
  table: 'routes' | 'waypoints' | 'walks',
): Promise<number> {
  await page.reload();
  const { text } = await exportData(page);
  return JSON.parse(text)[table].length;
}

test.beforeEach(({ page }) => openApp(page));

test('a double tap on Save writes one route', async ({ page }) => {
  await tapButton(page, 'New route');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ridge loop');

  await doubleTap(getButton(page, 'Save'));

  await expect(getSheet(page, 'New route')).toBeHidden();
  expect(await getStoredRowCount(page, 'routes')).toBe(1);
});

test('a double tap on Save writes one waypoint', async ({ page }) => {
  await addRoute(page, 'Ridge loop');
  await tapButton(page, 'Add waypoint');
  await fillWaypoint(page, ['0', '120']);

  await doubleTap(getButton(page, 'Save'));

  await expect(page.getByTestId('drag-handle').first()).toBeAttached();
  expect(await getStoredRowCount(page, 'waypoints')).toBe(1);
});

test('a double tap on Save writes one walk', async ({ page }) => {
  await addRoute(page, 'Ridge loop');
  await tapButton(page, 'Log walk');
  await fillWalk(page, { hours: 2, minutes: 10 });

  await doubleTap(getButton(page, 'Save'));

  await expect(page.getByText('Recent walks')).toBeAttached();
  expect(await getStoredRowCount(page, 'walks')).toBe(1);
});
