import { goBack, openTab } from '../support/navigation';
import { addWaypoints } from '../support/waypoints';
import { createRouteState, createTabState } from './createStates';
import {
  EDGE_CASES,
  pressButtons,
  SAMPLE,
  searchAndOpenRoute,
  type ScreenState,
} from './screenState';

function createYearState(
  name: string,
  year: string,
  ...buttonNames: RegExp[]
): ScreenState {
  return {
    name,
    query: SAMPLE,
    prepare: async page => {
      await openTab(page, 'Totals');
      await page.getByRole('radio', { name: year, exact: true }).click();
      await pressButtons(page, ...buttonNames);
    },
  };
}

export const LOGBOOK_STATES: ScreenState[] = [
  createYearState('totals-current-year', '2026'),
  createYearState('walking-hours-earlier-year', '2025', /^Total hours/),
  {
    name: 'totals-time-only-notice',
    query: EDGE_CASES,
    prepare: async page => {
      await searchAndOpenRoute(page, 'Not measured');
      await addWaypoints(page, [
        ['0', '100'],
        ['3', '250'],
      ]);
      await goBack(page);
      await openTab(page, 'Totals');
    },
  },
  createTabState('all-walks', SAMPLE, 'Totals', 'All walks'),
  createTabState('all-walks-edge-cases', EDGE_CASES, 'Totals', 'All walks'),
  {
    name: 'all-walks-at-month',
    query: 'data=large',
    prepare: async page => {
      await openTab(page, 'Totals');
      await page.getByRole('radio', { name: /^March 2026/ }).click();
      await pressButtons(page, /^\d+ walks$/);
    },
  },
  createTabState('choose-route', SAMPLE, 'Totals', 'All walks', 'Log walk'),
  createRouteState(
    'walk-move',
    SAMPLE,
    'Raven',
    /^22 Aug/,
    'Move to another route',
    /^Ridge loop/,
  ),
  createRouteState('walk-history-chart', SAMPLE, 'Ridge', 'See all'),
  createRouteState('walk-history-many-walks', EDGE_CASES, 'Longest', 'See all'),
];
