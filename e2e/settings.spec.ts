import type { Page } from '@playwright/test';
import { getHeading, openApp, openTab } from './support/navigation';
import { getRouteCard } from './support/routes';
import { chooseSetting } from './support/settings';
import { expect, test } from './support/test';

/** Reads the scheme that the app drew, from the brightness of the heading's text. */
async function getDrawnColorScheme(page: Page): Promise<'light' | 'dark'> {
  const color = await getHeading(page, 'Settings').evaluate(
    heading => getComputedStyle(heading).color,
  );
  const [red, green, blue] = color.match(/\d+/g)!.map(Number);
  return (red + green + blue) / 3 > 127 ? 'dark' : 'light';
}

for (const { locale, units, length } of [
  { locale: 'en-US', units: 'Imperial', length: '4.97 mi' },
  { locale: 'en-GB', units: 'Metric', length: '8.00 km' },
  { locale: 'de-DE', units: 'Metric', length: '8,00 km' },
]) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });

    test(`the app starts in ${units} and shows ${length}`, async ({ page }) => {
      await openApp(page, { data: 'sample' });

      await expect(getRouteCard(page, 'Ridge loop')).toContainText(length);
      await openTab(page, 'Settings');
      await expect(page.getByRole('radio', { name: units })).toBeChecked();
    });
  });
}

for (const { systemScheme, option, expectedScheme } of [
  { systemScheme: 'light', option: 'Dark', expectedScheme: 'dark' },
  { systemScheme: 'dark', option: 'Light', expectedScheme: 'light' },
] as const) {
  test(`appearance ${option} overrides a ${systemScheme} system scheme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme: systemScheme });
    await openApp(page);

    await chooseSetting(page, option);

    await expect.poll(() => getDrawnColorScheme(page)).toBe(expectedScheme);
  });
}

test('appearance System follows a change of the system scheme', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await expect.poll(() => getDrawnColorScheme(page)).toBe('light');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect.poll(() => getDrawnColorScheme(page)).toBe('dark');
});
