import {
  getButton,
  getHeading,
  getSheet,
  openApp,
  tapButton,
} from './support/navigation';
import { expect, test } from './support/test';
import { dragBy, getCenter, getTop, startTouch } from './support/touch';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'New route');
});

test('dragging the header down closes the sheet', async ({ page }) => {
  await dragBy(getHeading(page, 'New route'), { y: 160 });

  await expect(getHeading(page, 'No routes yet')).toBeVisible();
  await expect(getSheet(page, 'New route')).toBeHidden();
});

test('a short drag returns the sheet', async ({ page }) => {
  const heading = getHeading(page, 'New route');
  const start = await getCenter(heading);
  const initialTop = await getTop(heading);

  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x, y: start.y + 60 });
  await expect.poll(() => getTop(heading)).toBeGreaterThan(initialTop + 20);
  await touch.release();

  await expect.poll(() => getTop(heading)).toBeCloseTo(initialTop, -1);
});

test('dragging a sheet with unsaved input asks before closing it', async ({
  page,
}) => {
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill('Ridge loop');

  await dragBy(getHeading(page, 'New route'), { y: 160 });
  await tapButton(
    page.getByRole('alertdialog', { name: 'Discard changes?' }),
    'Keep editing',
  );

  await expect(nameField).toHaveValue('Ridge loop');
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});
