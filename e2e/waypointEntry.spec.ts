import { expectFigures } from './support/figures';
import { openApp, tapButton } from './support/navigation';
import { addRoute } from './support/routes';
import { expect, test } from './support/test';
import {
  expectWaypointDistances,
  getDistanceField,
  getHeightField,
  getWaypointRows,
} from './support/waypoints';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addRoute(page, 'Ridge loop');
  await tapButton(page, 'Add waypoint');
});

test('the first waypoint needs only its height', async ({ page }) => {
  await expect(getHeightField(page)).toBeFocused();
  await page.keyboard.type('120');
  await tapButton(page, 'Save');

  await expect(getWaypointRows(page)).toHaveAccessibleName(
    '0 kilometres, height 120 metres',
  );
});

test('each further waypoint costs two taps beyond its digits', async ({
  page,
}) => {
  await getHeightField(page).fill('120');
  await tapButton(page, 'Save and add next');

  for (const [distance, height] of [
    ['2', '400'],
    ['4.5', '200'],
  ]) {
    await expect(getHeightField(page)).toBeEmpty();
    await expect(getDistanceField(page)).toBeFocused();
    await page.keyboard.type(distance);
    await getHeightField(page).tap();
    await page.keyboard.type(height);
    await tapButton(page, 'Save and add next');
  }

  await expect(getHeightField(page)).toBeEmpty();
  await tapButton(page, 'Close');
  await expectWaypointDistances(page, ['0.00 km', '2.00 km', '4.50 km']);
  await expectFigures(page, { Ascent: '280 m', Descent: '200 m' });
});

test('digits typed after the ± button give a negative height', async ({
  page,
}) => {
  await getDistanceField(page).tap();

  await tapButton(page, 'Plus or minus');
  await expect(getHeightField(page)).toBeFocused();
  await page.keyboard.type('168');
  await tapButton(page, 'Save');

  await expectFigures(page, { 'Low point': '-168 m' });
});
