import type { Locator, Page } from '@playwright/test';
import { expect } from './test';

/** The date that the preview's clock shows, unless a test passes its own `today`. */
export const TODAY = '2026-04-15';

/** `options` are the preview's query parameters. */
export async function openApp(
  page: Page,
  options: Record<string, string> = {},
): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ today: TODAY, ...options })}`);
}

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title, exact: true });
}

export function getAlert(page: Page, message: string): Locator {
  return page.getByRole('alert').filter({ hasText: message });
}

/** Inactive screens stay mounted, and a text query would match them too. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function tapButton(
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  await getButton(scope, name).tap();
}

export type TabName = 'Routes' | 'Totals' | 'Settings';

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name }).tap();
  await expect(getHeading(page, name)).toBeVisible();
}

export async function goBack(page: Page): Promise<void> {
  await tapButton(page, 'Back');
}
