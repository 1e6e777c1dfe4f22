import type { Page } from '@playwright/test';
import { fillWaypoint } from '../support/waypoints';
import { createDetailState, createRouteState } from './createStates';
import {
  dragFrom,
  EDGE_CASES,
  getField,
  pressButtons,
  SAMPLE,
  searchAndOpenRoute,
  type ScreenState,
} from './screenState';

async function typeWaypoint(page: Page, distance: string, height: string) {
  await pressButtons(page, 'Add waypoint');
  await fillWaypoint(page, [distance, height]);
}

function swipeWaypoint(page: Page) {
  return dragFrom(
    page,
    page.getByRole('button', { name: /^2.6 kilometres/ }),
    -140,
    0,
  );
}

export const ROUTE_STATES: ScreenState[] = [
  { name: 'routes', query: SAMPLE },
  { name: 'routes-empty', query: '' },
  { name: 'routes-edge-cases', query: EDGE_CASES },
  { name: 'routes-imperial', query: EDGE_CASES, locale: 'en-US' },
  {
    name: 'routes-no-results',
    query: SAMPLE,
    prepare: page => getField(page, 'Search routes').fill('glacier'),
  },
  {
    name: 'new-route',
    query: '',
    prepare: page => pressButtons(page, 'New route'),
  },
  {
    name: 'new-route-error',
    query: '',
    prepare: page => pressButtons(page, 'New route', 'Save'),
  },

  createRouteState('detail', SAMPLE, 'Raven'),
  createRouteState('detail-no-profile', SAMPLE, 'Glen'),
  createRouteState('detail-no-waypoints', EDGE_CASES, 'Not measured'),
  createRouteState('detail-flat', EDGE_CASES, 'Canal'),
  createRouteState('detail-below-sea-level', EDGE_CASES, 'Below'),
  createRouteState('detail-500-km', EDGE_CASES, 'Longest'),
  createRouteState('detail-3000-waypoints', 'data=large', 'The long trail'),
  {
    ...createRouteState('detail-long-text-german', EDGE_CASES, 'Groß'),
    locale: 'de-DE',
  },
  {
    ...createRouteState('detail-imperial', EDGE_CASES, 'Longest'),
    locale: 'en-US',
  },
  createDetailState('detail-readout', page =>
    page.getByRole('slider').tap({ position: { x: 250, y: 120 } }),
  ),
  createDetailState('ascent-and-descent', async page => {
    await pressButtons(page, /^Ascent/);
    await page.getByRole('checkbox').nth(2).click();
  }),
  {
    name: 'ascent-and-descent-3000-waypoints',
    query: 'data=large',
    prepare: async page => {
      await searchAndOpenRoute(page, 'The long trail', /^Ascent/);
      await page.getByRole('checkbox').nth(3).click();
    },
  },
  {
    name: 'all-waypoints-go-to-distance',
    query: 'data=large',
    prepare: async page => {
      await searchAndOpenRoute(page, 'The long trail', /^Show all/);
      await getField(page, 'Name or distance (km)').fill('250');
    },
  },
  createRouteState(
    'all-waypoints',
    'data=typical',
    'The long trail',
    /^Show all/,
  ),

  createRouteState('route-menu', SAMPLE, 'Raven', 'Route menu'),
  createRouteState('route-menu-disabled', EDGE_CASES, 'Longest', 'Route menu'),
  createRouteState('rename-route', EDGE_CASES, 'Groß', 'Route menu', 'Rename'),
  createRouteState(
    'edit-notes',
    EDGE_CASES,
    'Groß',
    'Route menu',
    'Edit notes',
  ),
  createRouteState(
    'delete-route',
    EDGE_CASES,
    'Groß',
    'Route menu',
    'Delete route',
  ),

  createRouteState(
    'waypoint-first',
    EDGE_CASES,
    'Not measured',
    'Add waypoint',
  ),
  createDetailState('waypoint-add', page => typeWaypoint(page, '14.2', '480')),
  createDetailState('waypoint-error', async page => {
    await typeWaypoint(page, '4.5', '9874');
    await pressButtons(page, 'Save');
  }),
  createRouteState('waypoint-edit', EDGE_CASES, 'Longest', /^499 kilometres/),
  {
    ...createRouteState(
      'waypoint-edit-imperial',
      EDGE_CASES,
      'Longest',
      /^310.06 miles/,
    ),
    locale: 'en-US',
  },
  createDetailState('waypoint-discard', async page => {
    await typeWaypoint(page, '14', '');
    await pressButtons(page, 'Close');
  }),
  createDetailState('waypoint-edit-review-offer', async page => {
    await pressButtons(page, /^1.2 kilometres/);
    await getField(page, 'Height').fill('90');
    await pressButtons(page, 'Save');
    await page.getByRole('button', { name: 'Review walks' }).waitFor();
  }),
  createDetailState('waypoint-swipe', swipeWaypoint),
  createDetailState('waypoint-undo', async page => {
    await swipeWaypoint(page);
    await page.mouse.up();
    await page.getByRole('button', { name: 'Undo' }).waitFor();
  }),
  createDetailState('waypoint-drag', page =>
    dragFrom(page, page.getByTestId('drag-handle').nth(2), 0, 80),
  ),
  createDetailState('waypoint-drag-warning', async page => {
    await dragFrom(page, page.getByTestId('drag-handle').nth(2), 0, 80);
    await page.mouse.up();
  }),

  createRouteState('walk-log', SAMPLE, 'Raven', 'Log walk'),
  createRouteState(
    'walk-log-errors',
    SAMPLE,
    'Raven',
    'Log walk',
    'Next day',
    'Save',
  ),
  createRouteState('walk-log-no-profile', SAMPLE, 'Glen', 'Log walk'),
  createRouteState(
    'walk-edit-write-failure',
    `${SAMPLE}&fail=write`,
    'Raven',
    /^22 Aug/,
    'Save',
  ),
  createRouteState('walk-history', SAMPLE, 'Raven', 'See all'),
  createRouteState('walk-history-long-text', EDGE_CASES, 'Groß', 'See all'),
  createRouteState(
    'walk-history-empty',
    EDGE_CASES,
    'Canal',
    'See all',
    /^15 Oct/,
    'Delete walk',
  ),
  createDetailState('review-walks', async page => {
    await pressButtons(page, 'Review');
    await page.getByRole('checkbox').first().click();
  }),
  {
    ...createRouteState(
      'unexpected-error',
      `${SAMPLE}&fail=render`,
      'Raven',
      'Log walk',
      /^Date,/,
    ),
    allowsConsoleErrors: true,
  },
];
