import type { Locator, Page } from '@playwright/test';
import { expect } from './test';

/** The tile or card whose accessible name starts with `label`. */
export function getFigure(page: Page, label: string): Locator {
  const name = new RegExp(`^${label} `);
  return page
    .getByRole('group', { name })
    .or(page.getByRole('button', { name }));
}

/** Asserts the displayed text of each figure, keyed by its label. */
export async function expectFigures(
  page: Page,
  expectedTexts: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(expectedTexts)) {
    await expect(
      getFigure(page, label).getByText(text, { exact: true }),
      `${label} must show "${text}"`,
    ).toBeVisible();
  }
}

export function getProfile(page: Page): Locator {
  return page.getByRole('slider', { name: /^Profile: / });
}

/** The rows of "Distance by route". */
export function getRankingRows(page: Page): Locator {
  return page.getByRole('button', { name: /, [<>]?\d+%$/ });
}
