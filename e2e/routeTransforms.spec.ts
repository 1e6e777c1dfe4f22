import { expectFigures } from './support/figures';
import {
  getButton,
  getHeading,
  openApp,
  tapButton,
} from './support/navigation';
import { addRoute, chooseMenuItem, getRouteCard } from './support/routes';
import { expect, test } from './support/test';
import { logWalks } from './support/walks';
import {
  addWaypoints,
  expectWaypointDistances,
  getWaypointRow,
} from './support/waypoints';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addRoute(page, 'Beacon');
  await addWaypoints(page, [
    ['0', '100', 'Gate'],
    ['2', '400'],
    ['5', '250'],
  ]);
});

test('Duplicate copies the waypoints and leaves the walks with the original', async ({
  page,
}) => {
  await logWalks(page, [{ hours: 1, minutes: 30 }]);

  await chooseMenuItem(page, 'Duplicate');

  await expect(getHeading(page, 'Beacon (copy)')).toBeVisible();
  await expectWaypointDistances(page, ['0.00 km', '2.00 km', '5.00 km']);
  await page.reload();
  await expect(getRouteCard(page, 'Beacon (copy)')).toContainText(
    'Not walked yet',
  );
  await expect(getRouteCard(page, 'Beacon')).toContainText('Walked 1 time');
});

test('Reverse swaps ascent and descent', async ({ page }) => {
  await chooseMenuItem(page, 'Reverse');

  await expect(getHeading(page, 'Beacon (reversed)')).toBeVisible();
  await expectWaypointDistances(page, ['0.00 km', '3.00 km', '5.00 km']);
  await expect(getWaypointRow(page, '5.00 km')).toContainText('Gate');
  await expectFigures(page, { Ascent: '150 m', Descent: '300 m' });
});

test('There and back appends the return legs', async ({ page }) => {
  await chooseMenuItem(page, 'There and back');

  await expect(getHeading(page, 'Beacon (there and back)')).toBeVisible();
  await expectWaypointDistances(page, [
    '0.00 km',
    '2.00 km',
    '5.00 km',
    '8.00 km',
    '10.00 km',
  ]);
  await expectFigures(page, {
    Length: '10.00 km',
    Ascent: '450 m',
    Descent: '450 m',
  });
});

test('Reverse is rejected, with the reason, without a waypoint at 0', async ({
  page,
}) => {
  await getWaypointRow(page, '0.00 km').tap();
  await tapButton(page, 'Delete waypoint');

  await tapButton(page, 'Route menu');

  await expect(
    getButton(page, /^Reverse, Add a waypoint at 0 first/),
  ).toBeDisabled();
});

test('There and back is rejected, with the reason, beyond 500 km', async ({
  page,
}) => {
  await addWaypoints(page, [['251', '100']]);

  await tapButton(page, 'Route menu');

  await expect(
    getButton(page, /^There and back, It would be 502.00\skm/),
  ).toBeDisabled();
});
