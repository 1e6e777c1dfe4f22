import { getSheet, tapButton } from './support/navigation';
import { openSampleRoute } from './support/routes';
import { expect, test } from './support/test';
import {
  fillWaypoint,
  getDistanceField,
  getHeightField,
} from './support/waypoints';

test.beforeEach(({ page }) => openSampleRoute(page, 'Ridge loop'));

test('a second tap on "Save and add next" shows no errors on the cleared form', async ({
  page,
}) => {
  await tapButton(page, 'Add waypoint');
  await fillWaypoint(page, ['9', '250']);
  await tapButton(page, 'Save and add next');
  await expect(getHeightField(page)).toBeEmpty();

  await tapButton(page, 'Save and add next');

  await getDistanceField(page).fill('10');
  expect(await page.getByRole('alert').allInnerTexts()).toEqual([]);
});

test('Save closes the cleared form after "Save and add next"', async ({
  page,
}) => {
  await tapButton(page, 'Add waypoint');
  await fillWaypoint(page, ['9', '250']);
  await tapButton(page, 'Save and add next');
  await expect(getHeightField(page)).toBeEmpty();

  await tapButton(page, 'Save');

  await expect(getSheet(page, 'Add waypoint')).toBeHidden();
});
