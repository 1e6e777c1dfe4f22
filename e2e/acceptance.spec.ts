import type { Page } from '@playwright/test';
import { expectFigures, getProfile, getRankingRows } from './support/figures';
import {
  getAlert,
  getButton,
  getHeading,
  getSheet,
  getVisibleText,
  goBack,
  openApp,
  openTab,
  tapButton,
} from './support/navigation';
import {
  addRoute,
  chooseMenuItem,
  getRouteCard,
  openRoute,
} from './support/routes';
import { chooseSetting } from './support/settings';
import { expect, test } from './support/test';
import { fillWalk, logWalks } from './support/walks';
import {
  addWaypoints,
  expectWaypointDistances,
  fillWaypoint,
  getWaypointRow,
} from './support/waypoints';

async function addRidgeLoop(page: Page): Promise<void> {
  await addRoute(page, 'Ridge loop');
  await addWaypoints(page, [
    ['0', '120'],
    ['2', '400'],
    ['4', '200'],
    ['6', '500'],
    ['8', '100'],
  ]);
}

async function addWalkedRidgeLoop(page: Page): Promise<void> {
  await addRidgeLoop(page);
  await logWalks(page, [
    { date: '2026-03-10', hours: 2, minutes: 10 },
    { date: '2026-04-02', hours: 1, minutes: 55 },
  ]);
}

test.beforeEach(({ page }) => openApp(page));

test('1. a fresh install shows the empty states and leaves location unrequested', async ({
  page,
}) => {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'geolocation', {
      get: () => console.error('navigator.geolocation was accessed'),
    });
  });
  await page.reload();

  await expect(getHeading(page, 'No routes yet')).toBeVisible();
  await openTab(page, 'Totals');
  await expect(getHeading(page, 'Log a walk to see totals.')).toBeVisible();
});

test('2. a route with one waypoint has no profile', async ({ page }) => {
  await addRoute(page, 'Ridge loop');
  await addWaypoints(page, [['0', '120']]);

  await expect(
    getVisibleText(page, 'No profile yet — add at least two waypoints'),
  ).toBeVisible();
  await expect(page.getByTestId('profile-chart')).toHaveCount(0);
  await expectFigures(page, {
    Ascent: '—',
    Descent: '—',
    Length: '—',
    'High point': '120 m',
  });
});

test('3. waypoints typed in metres give the profile and its figures', async ({
  page,
}) => {
  await addRoute(page, 'Ridge loop');
  await addWaypoints(page, [['0', '120']]);
  await tapButton(page, 'Add waypoint');
  await tapButton(page, 'km, switch to metres');
  await tapButton(page, 'Close');

  await addWaypoints(page, [
    ['2000', '400'],
    ['4000', '200'],
    ['6000', '500'],
    ['8000', '100'],
  ]);

  await expect(getProfile(page).getByTestId('rising-legs')).toBeVisible();
  await expect(getProfile(page).getByTestId('falling-legs')).toBeVisible();
  await expect(page.getByTestId('high-point-label')).toHaveText(
    '500 m · 6.00 km',
  );
  await expectFigures(page, {
    Length: '8.00 km',
    Ascent: '580 m',
    Descent: '600 m',
    'High point': '500 m',
    'Low point': '100 m',
  });
});

for (const { lastHeight, descent } of [
  { lastHeight: '100', descent: '600 m' },
  { lastHeight: '0', descent: '700 m' },
]) {
  test(`4. heights 100, 400, 200, 500, ${lastHeight} count each climb and each descent`, async ({
    page,
  }) => {
    await addRoute(page, 'Two summits');
    await addWaypoints(page, [
      ['0', '100'],
      ['1', '400'],
      ['2', '200'],
      ['3', '500'],
      ['4', lastHeight],
    ]);

    await expectFigures(page, { Ascent: '600 m', Descent: descent });
  });
}

test('5. a duplicate distance shows an inline error and saves nothing', async ({
  page,
}) => {
  await addRoute(page, 'Ridge loop');
  await addWaypoints(page, [['2', '400']]);

  await tapButton(page, 'Add waypoint');
  await fillWaypoint(page, ['2', '450']);
  await tapButton(page, 'Save');

  await expect(
    getAlert(page, 'A waypoint already exists at this distance'),
  ).toBeVisible();
  await page.reload();
  await openRoute(page, 'Ridge loop');
  await expectWaypointDistances(page, ['2.00 km']);
  await expectFigures(page, { 'High point': '400 m' });
});

test('6. a waypoint is inserted in distance order', async ({ page }) => {
  await addRoute(page, 'Ridge loop');
  await addWaypoints(page, [
    ['0', '100'],
    ['4', '200'],
  ]);

  await addWaypoints(page, [['2', '400']]);

  await expectWaypointDistances(page, ['0.00 km', '2.00 km', '4.00 km']);
  await getProfile(page).getByTestId('profile-chart').tap({ force: true });
  await expect(getProfile(page)).toHaveAttribute(
    'aria-valuetext',
    /^Waypoint 2, 400 metres at 2 kilometres/,
  );
});

test('7. the history shows the walk count, last date and fastest time', async ({
  page,
}) => {
  await addWalkedRidgeLoop(page);

  await expectFigures(page, {
    Walked: '2 times',
    'Last walked': '2 Apr',
    Fastest: '1:55',
  });
});

test.describe('8. Totals', () => {
  test.beforeEach(async ({ page }) => {
    await addWalkedRidgeLoop(page);
    await goBack(page);
    await openTab(page, 'Totals');
  });

  test('sums the walks', async ({ page }) => {
    await expectFigures(page, {
      'Total hours': '4.1 h',
      'Total distance': '16.00 km',
      'Total ascent': '1,160 m',
      'Total descent': '1,200 m',
      'Biggest single ascent': '580 m',
    });
  });

  test('has bars in March and April only', async ({ page }) => {
    await expect(
      page.getByTestId(/^bar-/).filter({ visible: true }),
    ).toHaveCount(2);
    await expect(page.getByTestId('bar-2026-03')).toBeVisible();
    await expect(page.getByTestId('bar-2026-04')).toBeVisible();
  });

  test('gives Ridge loop all the distance', async ({ page }) => {
    await expect(getRankingRows(page)).toHaveAccessibleName(
      'Ridge loop, 16 kilometres, 100%',
    );
  });
});

test('9. deleting a waypoint leaves the totals of logged walks unchanged', async ({
  page,
}) => {
  await addWalkedRidgeLoop(page);

  await getWaypointRow(page, '8.00 km').tap();
  await tapButton(page, 'Delete waypoint');

  await expectFigures(page, { Length: '6.00 km' });
  await expect(
    getVisibleText(page, 'Route changed since some walks were logged'),
  ).toBeVisible();
  await goBack(page);
  await openTab(page, 'Totals');
  await expectFigures(page, { 'Total distance': '16.00 km' });
});

test('10. imperial units convert the displayed figures', async ({ page }) => {
  await addRidgeLoop(page);
  await goBack(page);

  await chooseSetting(page, 'Imperial');

  await openTab(page, 'Routes');
  await openRoute(page, 'Ridge loop');
  await expectFigures(page, { Length: '4.97 mi', 'High point': '1,640 ft' });
});

test('11. deleting a route removes its walks from Totals', async ({ page }) => {
  await addRoute(page, 'Quarry path');
  await addWaypoints(page, [
    ['0', '50'],
    ['4', '150'],
  ]);
  await logWalks(page, [{ hours: 1, minutes: 0 }]);
  await goBack(page);
  await addWalkedRidgeLoop(page);
  await goBack(page);
  await openTab(page, 'Totals');
  await expectFigures(page, { 'Total distance': '20.00 km' });

  await tapButton(page, 'Ridge loop, 16 kilometres, 80%');
  await chooseMenuItem(page, 'Delete route');
  await tapButton(getSheet(page, 'Delete this route?'), 'Delete route');

  await expectFigures(page, {
    'Total distance': '4.00 km',
    'Total ascent': '100 m',
    'Total hours': '1.0 h',
  });
  await expect(getRankingRows(page)).toHaveAccessibleName(
    'Quarry path, 4 kilometres, 100%',
  );
  await openTab(page, 'Routes');
  await expect(getRouteCard(page, 'Quarry path')).toBeVisible();
  await expect(getRouteCard(page, 'Ridge loop')).toBeHidden();
});

test('12. a future date blocks Save', async ({ page }) => {
  await addRoute(page, 'Ridge loop');
  await tapButton(page, 'Log walk');
  await fillWalk(page, { hours: 2, minutes: 10 });

  await tapButton(page, 'Next day');
  await tapButton(page, 'Save');

  await expect(getAlert(page, "Date can't be in the future")).toBeVisible();
  await expect(getButton(page, /^Date, .*16 Apr/)).toBeVisible();
  await page.reload();
  await expect(getRouteCard(page, 'Ridge loop')).toContainText(
    'Not walked yet',
  );
});
