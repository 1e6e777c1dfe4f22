import type { Page } from '@playwright/test';
import { getProfile } from './support/figures';
import { openSampleRoute } from './support/routes';
import { expect, test } from './support/test';
import {
  dragBy,
  getCenter,
  getTop,
  startTouch,
  type Point,
} from './support/touch';

/** The screen position of the dot of the waypoint at `index`. */
async function getDotCenter(page: Page, index: number): Promise<Point> {
  const { x, y, width, height } = (await page
    .getByTestId('profile-chart')
    .locator('circle')
    .nth(index)
    .boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** In pixels, between the marker and the dot of the waypoint at `index`. */
async function getMarkerOffset(page: Page, index: number): Promise<number> {
  const dot = await getDotCenter(page, index);
  const { x, y, width, height } = (await page
    .getByTestId('chart-marker')
    .boundingBox())!;
  return Math.hypot(x + width / 2 - dot.x, y + height / 2 - dot.y);
}

test.beforeEach(({ page }) => openSampleRoute(page, 'Raven Crag horseshoe'));

test('sliding along the chart reads out each waypoint under the finger', async ({
  page,
}) => {
  const profile = getProfile(page);
  const { y } = await getCenter(profile);
  const touch = await startTouch(page, {
    x: (await getDotCenter(page, 1)).x,
    y,
  });

  await touch.moveTo({ x: (await getDotCenter(page, 3)).x, y });
  await expect(profile).toContainText(
    /690\sm · 3.40\skm\s*Raven Crag\s*So far\s*580\sm\s*0\sm/,
  );

  await touch.moveTo({ x: (await getDotCenter(page, 7)).x, y });
  await expect(profile).toContainText(
    /790\sm · 8.30\skm\s*East top\s*So far\s*949\sm\s*269\sm/,
  );
  await touch.release();
});

test('the marker snaps to the nearest waypoint', async ({ page }) => {
  const { y } = await getCenter(getProfile(page));
  const touch = await startTouch(page, {
    x: (await getDotCenter(page, 1)).x,
    y,
  });

  await touch.moveTo({ x: (await getDotCenter(page, 8)).x - 15, y });
  await touch.release();

  await expect.poll(() => getMarkerOffset(page, 8)).toBeLessThan(1.5);
});

test('a slide that turns vertical keeps reading and does not scroll', async ({
  page,
}) => {
  const profile = getProfile(page);
  const { y } = await getCenter(profile);
  const initialTop = await getTop(profile);
  const touch = await startTouch(page, {
    x: (await getDotCenter(page, 1)).x,
    y,
  });

  await touch.moveTo({ x: (await getDotCenter(page, 4)).x, y });
  await touch.moveTo({ x: (await getDotCenter(page, 5)).x, y: y - 100 });
  await touch.release();

  await expect(profile).toContainText('Summit cairn');
  expect(await getTop(profile)).toBe(initialTop);
});

test('a vertical swipe that starts on the chart scrolls and selects nothing', async ({
  page,
}) => {
  const profile = getProfile(page);
  const initialTop = await getTop(profile);

  await dragBy(profile, { x: 10, y: -160 });

  await expect.poll(() => getTop(profile)).toBeLessThan(initialTop - 100);
  await expect(profile).toHaveAttribute(
    'aria-valuetext',
    'No waypoint selected',
  );
});
