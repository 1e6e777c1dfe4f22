import type { Locator, Page } from '@playwright/test';
import { getButton, getSheet, tapButton } from './navigation';
import { expect } from './test';

/** The text to type into each field of the waypoint editor. */
export type WaypointInput = readonly [
  distance: string,
  height: string,
  name?: string,
];

export function getDistanceField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Distance from start' });
}

export function getHeightField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Height' });
}

export function getWaypointRows(page: Page): Locator {
  return getButton(page, /^[\d.,]+ (kilometre|mile)s?, .*height /);
}

/** `distance` is the row's displayed text, such as "2.00 km". */
export function getWaypointRow(page: Page, distance: string): Locator {
  return getWaypointRows(page).filter({
    has: page.getByText(distance, { exact: true }),
  });
}

export async function fillWaypoint(
  page: Page,
  [distance, height, name]: WaypointInput,
): Promise<void> {
  await getDistanceField(page).fill(distance);
  await getHeightField(page).fill(height);
  if (name !== undefined) {
    await page.getByRole('textbox', { name: 'Name (optional)' }).fill(name);
  }
}

/** Types all of `waypoints` in one visit to the editor, and closes it. */
export async function addWaypoints(
  page: Page,
  waypoints: readonly WaypointInput[],
): Promise<void> {
  await tapButton(page, 'Add waypoint');
  const sheet = getSheet(page, 'Add waypoint');
  for (const waypoint of waypoints.slice(0, -1)) {
    await fillWaypoint(page, waypoint);
    await tapButton(sheet, 'Save and add next');
    await expect(getHeightField(page)).toBeEmpty();
  }
  await fillWaypoint(page, waypoints[waypoints.length - 1]);
  await tapButton(sheet, 'Save');
  await expect(sheet).toBeHidden();
}

/** Asserts the rows' distances, in order. */
export async function expectWaypointDistances(
  page: Page,
  distances: readonly string[],
): Promise<void> {
  await expect(
    getWaypointRows(page).getByText(/^[\d.,]+\s(km|mi)$/),
  ).toHaveText(distances);
}
