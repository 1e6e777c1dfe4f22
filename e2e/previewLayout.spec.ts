import { getHeading, openApp } from './support/navigation';
import { expect, test } from './support/test';

test('a phone-sized window shows only the app', async ({ page }) => {
  await openApp(page);

  await expect(getHeading(page, 'No routes yet')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});

test.describe('in a wide window', () => {
  test.use({
    viewport: { width: 1280, height: 900 },
    isMobile: false,
    hasTouch: false,
  });

  test('the app has the size of a phone', async ({ page }) => {
    await openApp(page);

    const frame = page.getByTitle('Ridgebook at phone size');
    await expect(frame.contentFrame().getByText('No routes yet')).toBeVisible();
    expect(await frame.boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
  });

  test('a link opens the app with that option', async ({ page }) => {
    await openApp(page);

    await page.getByRole('link', { name: 'Sample routes' }).click();

    const app = page.getByTitle('Ridgebook at phone size').contentFrame();
    await expect(
      app.getByRole('button', { name: /^Ridge loop, / }),
    ).toBeVisible();
  });
});
