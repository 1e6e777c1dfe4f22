import type { Page } from '@playwright/test';
import { createSampleData } from '../../dev/data/sampleData';
import { serializeExport } from '../../src/domain/export/exportFile';
import { getDefaultSettings } from '../../src/domain/settings';
import { goBack, openTab } from '../support/navigation';
import { addRoute } from '../support/routes';
import { pickRestoreFile, typeConfirmation } from '../support/settings';
import { logWalks } from '../support/walks';
import { createTabState } from './createStates';
import {
  EDGE_CASES,
  pressButtons,
  SAMPLE,
  type ScreenState,
} from './screenState';

const SAMPLE_EXPORT = serializeExport(
  {
    dataSet: createSampleData('2026-10-18'),
    settings: getDefaultSettings(true),
  },
  new Date('2026-10-18T09:30:00Z'),
);

function createRestoreState(
  name: string,
  query: string,
  text: string,
): ScreenState {
  return {
    name,
    query,
    prepare: async page => {
      await pickRestoreFile(page, { name: 'ridgebook-2026-10-18.json', text });
      await page
        .getByRole('heading', { name: /restore/i })
        .first()
        .waitFor();
    },
  };
}

async function logWalkWithoutProfile(page: Page) {
  await addRoute(page, 'Evening stroll');
  await logWalks(page, [{ hours: 2, minutes: 0, weather: 'Fog' }]);
  await goBack(page);
  await openTab(page, 'Totals');
}

export const TAB_STATES: ScreenState[] = [
  createTabState('totals', SAMPLE, 'Totals'),
  createTabState('totals-empty', '', 'Totals'),
  { name: 'totals-no-distance', query: '', prepare: logWalkWithoutProfile },
  {
    ...createTabState('totals-large-imperial', 'data=large', 'Totals'),
    locale: 'en-US',
  },
  {
    name: 'totals-earlier-descent-german',
    query: EDGE_CASES,
    locale: 'de-DE',
    prepare: async page => {
      await openTab(page, 'Totals');
      await page.getByRole('radio', { name: 'Descent' }).click();
      await page.getByRole('radio', { name: '2025', exact: true }).click();
    },
  },
  createTabState('walking-hours', SAMPLE, 'Totals', /^Total hours/),
  createTabState(
    'walking-hours-edge-cases',
    EDGE_CASES,
    'Totals',
    /^Total hours/,
  ),

  createTabState('settings', SAMPLE, 'Settings'),
  createTabState(
    'export-failure',
    `${SAMPLE}&fail=export`,
    'Settings',
    /^Export all/,
  ),
  createTabState('delete-all-data', SAMPLE, 'Settings', /^Delete all/),
  createRestoreState('restore', '', SAMPLE_EXPORT),
  createRestoreState('restore-nothing-new', SAMPLE, SAMPLE_EXPORT),
  createRestoreState(
    'restore-differences',
    SAMPLE,
    SAMPLE_EXPORT.replace('"heightM":874', '"heightM":847')
      .replace('"durationS":17100', '"durationS":16200')
      .replace('route-0-walk-1', 'deleted-walk')
      .replaceAll('route-2', 'deleted-route'),
  ),
  createRestoreState(
    'restore-error',
    '',
    SAMPLE_EXPORT.replace('"2026-10-11"', '"2026-02-30"'),
  ),

  { name: 'loading', query: 'fail=hang' },
  { name: 'database-error', query: 'fail=open' },
  {
    name: 'database-error-after-retry',
    query: 'fail=open',
    prepare: page => pressButtons(page, 'Try again'),
  },
  {
    name: 'start-over',
    query: 'fail=open',
    prepare: async page => {
      await pressButtons(page, 'Try again', 'Start over');
      await typeConfirmation(page);
    },
  },
  { name: 'database-newer', query: 'fail=newerSchema' },
];
