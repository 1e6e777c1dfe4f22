import type { Locator, Page } from '@playwright/test';
import { expectFigures } from './support/figures';
import { getAlert, getHeading, openApp, tapButton } from './support/navigation';
import { openRoute, openSampleRoute } from './support/routes';
import { restoreData, type TextFile } from './support/settings';
import { expect, test } from './support/test';
import { dragBy, getCenter, getTop, startTouch } from './support/touch';
import {
  expectWaypointDistances,
  getDistanceField,
  getWaypointRow,
  getWaypointRows,
} from './support/waypoints';

const RIDGE_LOOP_DISTANCES = [
  '0.00 km',
  '2.00 km',
  '4.00 km',
  '6.00 km',
  '8.00 km',
];

async function getLeft(row: Locator): Promise<number> {
  return Math.round((await row.boundingBox())!.x);
}

/** An export of one route with 300 waypoints, 100 m apart. */
function createLongRouteExport(): TextFile {
  const createdAt = '2026-01-01T00:00:00.000Z';
  return {
    name: 'long-trail.json',
    text: JSON.stringify({
      format: 'ridgebook-export',
      version: 1,
      exportedAt: createdAt,
      routes: [
        { id: 'route', name: 'Long trail', createdAt, updatedAt: createdAt },
      ],
      waypoints: Array.from({ length: 300 }, (_, index) => ({
        id: `waypoint-${index}`,
        routeId: 'route',
        distanceM: index * 100,
        heightM: 500 + (index % 20) * 10,
        createdAt,
      })),
      walks: [],
    }),
  };
}

/** Swipes upwards until the virtualised list has rendered the row. */
async function scrollToRow(page: Page, distance: string): Promise<void> {
  await expect(async () => {
    const touch = await startTouch(page, { x: 180, y: 600 });
    await touch.moveTo({ x: 180, y: 150 });
    await touch.release();
    expect(await getWaypointRow(page, distance).count()).toBe(1);
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test.describe('on Route detail', () => {
  test.beforeEach(({ page }) => openSampleRoute(page, 'Ridge loop'));

  test('a leftward swipe deletes the waypoint', async ({ page }) => {
    await dragBy(getWaypointRow(page, '4.00 km'), { x: -140 });

    await expect(getAlert(page, 'Waypoint at 4.00 km deleted')).toBeVisible();
    await expectWaypointDistances(page, [
      '0.00 km',
      '2.00 km',
      '6.00 km',
      '8.00 km',
    ]);
    await expectFigures(page, { Ascent: '380 m', Descent: '400 m' });
  });

  test('Undo restores a swiped waypoint', async ({ page }) => {
    await dragBy(getWaypointRow(page, '4.00 km'), { x: -140 });

    await tapButton(page, 'Undo');

    await expectWaypointDistances(page, RIDGE_LOOP_DISTANCES);
    await expect(getWaypointRow(page, '4.00 km')).toBeInViewport({ ratio: 1 });
    await expectFigures(page, { Ascent: '580 m', Descent: '600 m' });
  });

  test('a short swipe returns the row and deletes nothing', async ({
    page,
  }) => {
    const row = getWaypointRow(page, '4.00 km');
    const start = await getCenter(row);
    const initialLeft = await getLeft(row);

    const touch = await startTouch(page, start);
    await touch.moveTo({ x: start.x - 70, y: start.y });
    await expect.poll(() => getLeft(row)).toBeLessThan(initialLeft - 30);
    await touch.release();

    await expect.poll(() => getLeft(row)).toBe(initialLeft);
    await expectWaypointDistances(page, RIDGE_LOOP_DISTANCES);
  });

  test('a vertical swipe that starts on a row scrolls the screen', async ({
    page,
  }) => {
    const row = getWaypointRow(page, '4.00 km');
    await getCenter(row);
    const headingTop = await getTop(getHeading(page, 'Waypoints'));

    await dragBy(row, { x: -20, y: 200 });

    await expect
      .poll(() => getTop(getHeading(page, 'Waypoints')))
      .toBeGreaterThan(headingTop + 150);
    await expectWaypointDistances(page, RIDGE_LOOP_DISTANCES);
  });

  test('dropping a waypoint at another index warns and keeps the order', async ({
    page,
  }) => {
    await dragBy(page.getByTestId('drag-handle').nth(1), { y: 120 });

    await expect(
      getAlert(page, 'Waypoints stay in distance order'),
    ).toBeVisible();
    await expectWaypointDistances(page, RIDGE_LOOP_DISTANCES);
    await expect
      .poll(
        async () =>
          (await getTop(getWaypointRow(page, '4.00 km'))) -
          (await getTop(getWaypointRow(page, '2.00 km'))),
      )
      .toBeGreaterThan(40);
  });

  test('"Edit distance" in the order warning moves the dragged waypoint', async ({
    page,
  }) => {
    await dragBy(page.getByTestId('drag-handle').nth(1), { y: 120 });

    await tapButton(page, 'Edit distance');
    await expect(getDistanceField(page)).toHaveValue('2');
    await getDistanceField(page).fill('5');
    await tapButton(page, 'Save');

    await expectWaypointDistances(page, [
      '0.00 km',
      '4.00 km',
      '5.00 km',
      '6.00 km',
      '8.00 km',
    ]);
  });

  test('a dragged row is drawn above the rows that it passes', async ({
    page,
  }) => {
    const start = await getCenter(page.getByTestId('drag-handle').nth(1));
    const end = { x: start.x, y: start.y + 120 };

    const touch = await startTouch(page, start);
    await touch.moveTo(end);

    await expect
      .poll(() =>
        page.evaluate(
          y =>
            document.elementFromPoint(100, y)?.closest('[role="button"]')
              ?.ariaLabel,
          end.y,
        ),
      )
      .toMatch(/^2 kilometres,/);
    await touch.release();
  });

  test('dropping a waypoint at its own index shows no warning', async ({
    page,
  }) => {
    const row = getWaypointRow(page, '2.00 km');
    const start = await getCenter(page.getByTestId('drag-handle').nth(1));
    const initialTop = await getTop(row);

    const touch = await startTouch(page, start);
    await touch.moveTo({ x: start.x, y: start.y + 120 });
    await expect.poll(() => getTop(row)).toBeGreaterThan(initialTop + 80);
    await touch.moveTo({ x: start.x, y: start.y + 24 });
    await touch.release();

    await expect.poll(() => getTop(row)).toBe(initialTop);
    // Not retried: a toast disappears after its timeout.
    expect(await page.getByRole('alert').count()).toBe(0);
  });
});

test.describe('in "Show all" after scrolling has recycled the rows', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await restoreData(page, createLongRouteExport());
    await openRoute(page, 'Long trail');
    await tapButton(page, 'Show all 300 waypoints');
    await expect(getHeading(page, '300 waypoints')).toBeVisible();
    await scrollToRow(page, '5.00 km');
  });

  test('a swipe deletes only the swiped waypoint', async ({ page }) => {
    await dragBy(getWaypointRow(page, '5.00 km'), { x: -140 });

    await expect(getHeading(page, '299 waypoints')).toBeVisible();
    await expect(getWaypointRow(page, '5.00 km')).toBeHidden();
    await expect(getWaypointRow(page, '4.90 km')).toBeInViewport({ ratio: 1 });
    await expect(getWaypointRow(page, '5.10 km')).toBeInViewport({ ratio: 1 });
  });

  test('Undo restores the swiped waypoint', async ({ page }) => {
    await dragBy(getWaypointRow(page, '5.00 km'), { x: -140 });

    await tapButton(page, 'Undo');

    await expect(getHeading(page, '300 waypoints')).toBeVisible();
    await expect(getWaypointRow(page, '5.00 km')).toBeInViewport({ ratio: 1 });
  });

  test('a row that reuses the swiped row is not offset', async ({ page }) => {
    const initialLeft = await getLeft(getWaypointRow(page, '5.00 km'));
    await dragBy(getWaypointRow(page, '5.00 km'), { x: -140 });
    await expect(getHeading(page, '299 waypoints')).toBeVisible();

    await scrollToRow(page, '9.00 km');

    await expect
      .poll(() =>
        getWaypointRows(page).evaluateAll(rows => [
          ...new Set(
            rows.map(row => Math.round(row.getBoundingClientRect().x)),
          ),
        ]),
      )
      .toEqual([initialLeft]);
  });
});
