import type { Locator, Page } from '@playwright/test';
import {
  getButton,
  getHeading,
  getSheet,
  openApp,
  tapButton,
} from './navigation';
import { expect } from './test';

export function getRouteCards(page: Page): Locator {
  return getButton(page, /, (Not walked yet|Walked [\d,.]+ times?)/);
}

export function getRouteCard(page: Page, name: string): Locator {
  return getRouteCards(page).filter({
    has: page.getByText(name, { exact: true }),
  });
}

/** Starts on the Routes tab and ends on the new route's detail screen. */
export async function addRoute(page: Page, name: string): Promise<void> {
  await tapButton(page, 'New route');
  const sheet = getSheet(page, 'New route');
  await sheet.getByRole('textbox', { name: 'Name' }).fill(name);
  await tapButton(sheet, 'Save');
  await expect(getHeading(page, name)).toBeVisible();
}

export async function openRoute(page: Page, name: string): Promise<void> {
  await getRouteCard(page, name).tap();
  await expect(getHeading(page, name)).toBeVisible();
}

/** Opens the app with the sample data, on the detail screen of route `name`. */
export async function openSampleRoute(
  page: Page,
  name: string,
  options: Record<string, string> = {},
): Promise<void> {
  await openApp(page, { data: 'sample', ...options });
  await openRoute(page, name);
}

export async function chooseMenuItem(page: Page, title: string): Promise<void> {
  await tapButton(page, 'Route menu');
  await tapButton(page, new RegExp(`^${title}(,|$)`));
}
