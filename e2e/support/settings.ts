import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getHeading, openTab, tapButton } from './navigation';
import { expect } from './test';

export interface TextFile {
  name: string;
  text: string;
}

export async function chooseSetting(page: Page, option: string): Promise<void> {
  await openTab(page, 'Settings');
  const radio = page.getByRole('radio', { name: option });
  await radio.tap();
  await expect(radio).toBeChecked();
}

export async function exportData(page: Page): Promise<TextFile> {
  await openTab(page, 'Settings');
  const downloadPromise = page.waitForEvent('download');
  await tapButton(page, /^Export all data/);
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export async function typeConfirmation(page: Page): Promise<void> {
  await page
    .getByRole('textbox', { name: 'Type DELETE to confirm' })
    .fill('DELETE');
}

export async function deleteAllData(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await tapButton(page, /^Delete all data/);
  await typeConfirmation(page);
  await tapButton(page, 'Delete everything');
  await expect(getHeading(page, 'No routes yet')).toBeVisible();
}

/** Ends on the restore sheet, before anything is applied. */
export async function pickRestoreFile(
  page: Page,
  { name, text }: TextFile,
): Promise<void> {
  await openTab(page, 'Settings');
  const chooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, /^Restore from export/);
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name,
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export async function restoreData(page: Page, file: TextFile): Promise<void> {
  await pickRestoreFile(page, file);
  await tapButton(page, 'Restore');
  await expect(getHeading(page, 'Routes')).toBeVisible();
}
