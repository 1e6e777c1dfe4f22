import { expectFigures } from './support/figures';
import { getHeading, openApp, openTab } from './support/navigation';
import {
  addRoute,
  getRouteCard,
  getRouteCards,
  openRoute,
} from './support/routes';
import { chooseSetting, deleteAllData } from './support/settings';
import { expect, test } from './support/test';
import { logWalks } from './support/walks';
import { addWaypoints, getWaypointRow } from './support/waypoints';

test('a route, its waypoints and its walks survive a reload', async ({
  page,
}) => {
  await openApp(page);
  await addRoute(page, 'Quarry path');
  await addWaypoints(page, [
    ['0', '50', 'Gate'],
    ['4.3', '150'],
  ]);
  await logWalks(page, [{ date: '2026-03-10', hours: 1, minutes: 5 }]);

  await page.reload();

  await openRoute(page, 'Quarry path');
  await expectFigures(page, {
    Length: '4.30 km',
    Ascent: '100 m',
    'Last walked': '10 Mar',
    Fastest: '1:05',
  });
  await expect(getWaypointRow(page, '0.00 km')).toContainText('Gate');
});

test('units, appearance and sort order survive a reload', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  await page.getByRole('radio', { name: 'Name' }).tap();
  await chooseSetting(page, 'Imperial');
  await chooseSetting(page, 'Dark');

  await page.reload();

  await expect(getRouteCards(page).first()).toContainText(
    'Coast path to the lighthouse',
  );
  await expect(
    getRouteCard(page, 'Coast path to the lighthouse'),
  ).toContainText('8.82 mi');
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('deleted data and settings stay deleted after a reload', async ({
  page,
}) => {
  await openApp(page, { data: 'sample' });
  await chooseSetting(page, 'Imperial');
  await deleteAllData(page);

  await page.reload();

  await expect(getHeading(page, 'No routes yet')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
});
