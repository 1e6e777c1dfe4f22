import { expectFigures } from './support/figures';
import {
  getVisibleText,
  goBack,
  openApp,
  openTab,
  tapButton,
} from './support/navigation';
import { addRoute, chooseMenuItem } from './support/routes';
import { deleteAllData, exportData, restoreData } from './support/settings';
import { expect, test } from './support/test';
import { logWalks } from './support/walks';
import {
  addWaypoints,
  getHeightField,
  getWaypointRow,
  type WaypointInput,
} from './support/waypoints';

/** One height every 500 m. */
const MAP_HEIGHTS_M = [
  210, 260, 340, 455, 520, 610, 580, 540, 600, 720, 815, 790, 700, 655, 690,
  760, 842, 800, 710, 600, 480, 505, 390, 280, 215,
];

const PAST_WALKS = [
  { date: '2024-05-01', hours: 2, minutes: 30 },
  { date: '2024-07-14', hours: 2, minutes: 35 },
  { date: '2024-10-03', hours: 2, minutes: 40 },
  { date: '2024-12-31', hours: 2, minutes: 45 },
  { date: '2025-01-01', hours: 2, minutes: 50 },
  { date: '2025-06-09', hours: 2, minutes: 55 },
  { date: '2025-08-15', hours: 3, minutes: 0 },
  { date: '2025-11-02', hours: 3, minutes: 5 },
  { date: '2026-02-28', hours: 3, minutes: 10 },
  { date: '2026-04-06', hours: 3, minutes: 15 },
];

test('correcting a mistyped height and reviewing the walk repairs the totals', async ({
  page,
}) => {
  await openApp(page);
  await addRoute(page, 'Map round');
  await addWaypoints(
    page,
    MAP_HEIGHTS_M.map((heightM, index): WaypointInput => [
      String(index / 2),
      heightM === 720 ? '1720' : String(heightM),
    ]),
  );
  await logWalks(page, [{ hours: 4, minutes: 20 }]);
  await goBack(page);
  await openTab(page, 'Totals');
  await expectFigures(page, { 'Total ascent': '1,792 m' });

  await tapButton(page, /^Biggest single ascent/);
  await getWaypointRow(page, '4.50 km').tap();
  await getHeightField(page).fill('720');
  await tapButton(page, 'Save');
  await tapButton(page, 'Review');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Update 1 walk');

  await expectFigures(page, { Ascent: '887 m' });
  await expect(
    getVisibleText(page, 'Route changed since some walks were logged'),
  ).toBeHidden();
  await goBack(page);
  await expectFigures(page, {
    'Total distance': '12.00 km',
    'Total ascent': '887 m',
    'Total descent': '882 m',
  });
});

test.describe('on a US device', () => {
  test.use({ locale: 'en-US' });

  test('a guidebook table typed as printed becomes a there-and-back', async ({
    page,
  }) => {
    await openApp(page);
    await addRoute(page, 'Lookout trail');
    await addWaypoints(page, [
      ['0.0', '5,280', 'Trailhead'],
      ['1.2', '6,100', 'Creek crossing'],
      ['2.75', '7,450', 'Overlook'],
      ['3.4', '7,210', 'Saddle'],
      ['5.1', '8,144', 'Lookout'],
    ]);
    await expectFigures(page, {
      Length: '5.10 mi',
      Ascent: '3,104 ft',
      Descent: '240 ft',
      'Low point': '5,280 ft',
    });

    await chooseMenuItem(page, 'There and back');

    await expectFigures(page, {
      Length: '10.20 mi',
      Ascent: '3,344 ft',
      Descent: '3,344 ft',
      'High point': '8,144 ft',
    });
    await expect(getWaypointRow(page, '10.20 mi')).toContainText('Trailhead');
  });
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  const EXPECTED_TOTALS = {
    'Total hours': '28,8 h',
    'Total distance': '86,00 km',
    'Total ascent': '5.500 m',
    'Total descent': '5.000 m',
  };

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await addRoute(page, 'Über den Hörnle');
    await addWaypoints(page, [
      ['0', '650'],
      ['4,3', '1.200'],
      ['8,6', '700'],
    ]);
    await logWalks(page, PAST_WALKS);
    await goBack(page);
  });

  test('ten walks typed in its number format give their totals', async ({
    page,
  }) => {
    await openTab(page, 'Totals');

    await expectFigures(page, EXPECTED_TOTALS);
  });

  test('the totals survive export, delete all and restore', async ({
    page,
  }) => {
    const file = await exportData(page);
    await deleteAllData(page);

    await restoreData(page, file);

    await openTab(page, 'Totals');
    await expectFigures(page, EXPECTED_TOTALS);
  });
});
