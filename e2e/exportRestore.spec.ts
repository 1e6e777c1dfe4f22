import type { Page } from '@playwright/test';
import { getFigure } from './support/figures';
import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  tapButton,
} from './support/navigation';
import { getRouteCard } from './support/routes';
import {
  chooseSetting,
  deleteAllData,
  exportData,
  pickRestoreFile,
  restoreData,
  type TextFile,
} from './support/settings';
import { expect, test } from './support/test';

const TOTAL_LABELS = [
  'Total hours',
  'Total distance',
  'Total ascent',
  'Total descent',
  'Biggest single ascent',
];

async function readTotals(page: Page): Promise<string[]> {
  await openTab(page, 'Totals');
  return Promise.all(
    TOTAL_LABELS.map(label => getFigure(page, label).innerText()),
  );
}

/** The file's content without `exportedAt`, which differs between exports. */
function parseContent({ text }: TextFile): Record<string, unknown> {
  return { ...JSON.parse(text), exportedAt: undefined };
}

test('the export is a version 1 file named after today', async ({ page }) => {
  await openApp(page, { data: 'sample' });

  const file = await exportData(page);

  expect(file.name).toBe('ridgebook-2026-04-15.json');
  expect(parseContent(file)).toMatchObject({
    format: 'ridgebook-export',
    version: 1,
    settings: {
      units: 'metric',
      routeSort: 'lastWalked',
      appearance: 'system',
    },
  });
});

test('export, delete all and restore gives identical data and totals for the large data set', async ({
  page,
}) => {
  await openApp(page, { data: 'large' });
  await chooseSetting(page, 'Imperial');
  const originalTotals = await readTotals(page);
  const originalFile = await exportData(page);
  await deleteAllData(page);

  await pickRestoreFile(page, originalFile);
  await expect(
    getVisibleText(page, 'Holds 500 routes, 20,000 waypoints and 10,000 walks'),
  ).toBeVisible();
  await tapButton(page, 'Restore');
  await expect(getRouteCard(page, 'The long trail')).toBeVisible();
  await page.reload();

  expect(await readTotals(page)).toEqual(originalTotals);
  expect(parseContent(await exportData(page))).toEqual(
    parseContent(originalFile),
  );
});

test('restoring a file twice adds nothing', async ({ page }) => {
  await openApp(page, { data: 'large' });
  const file = await exportData(page);
  await deleteAllData(page);
  await restoreData(page, file);

  await pickRestoreFile(page, file);

  await expect(getVisibleText(page, 'Nothing to restore')).toBeVisible();
  await tapButton(page, 'Done');
  await expect(getButton(page, /^Export all data/)).toContainText(
    '500 routes and 10,000 walks',
  );
});
