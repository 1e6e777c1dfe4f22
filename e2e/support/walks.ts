import type { Page } from '@playwright/test';
import { getSheet, tapButton } from './navigation';
import { expect } from './test';

export interface WalkInput {
  /** YYYY-MM-DD. Without it, the sheet's date stays as it is. */
  date?: string;
  hours: number;
  minutes: number;
  weather?: string;
}

export async function fillWalk(
  page: Page,
  { date, hours, minutes, weather = 'Sunny' }: WalkInput,
): Promise<void> {
  if (date !== undefined) {
    await tapButton(page, /^Date, /);
    await page.getByLabel('Choose a date').fill(date);
    await tapButton(page, /^Date, /);
  }
  await page
    .getByRole('combobox', { name: 'Hours' })
    .selectOption({ index: hours });
  await page
    .getByRole('combobox', { name: 'Minutes' })
    .selectOption({ index: minutes });
  await page.getByRole('combobox', { name: 'Weather' }).selectOption(weather);
}

/** Logs all of `walks` in one visit to the sheet, and closes it. */
export async function logWalks(
  page: Page,
  walks: readonly WalkInput[],
): Promise<void> {
  await tapButton(page, 'Log walk');
  const sheet = getSheet(page, 'Log walk');
  for (const walk of walks.slice(0, -1)) {
    await fillWalk(page, walk);
    await tapButton(sheet, 'Save and log another');
    await expect(page.getByRole('combobox', { name: 'Weather' })).toHaveValue(
      'Choose',
    );
  }
  await fillWalk(page, walks[walks.length - 1]);
  await tapButton(sheet, 'Save');
  await expect(sheet).toBeHidden();
}
