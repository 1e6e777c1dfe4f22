import { readFileSync } from 'node:fs';
import { createDetailState, createRouteState } from './createStates';
import {
  EDGE_CASES,
  getField,
  pressButtons,
  SAMPLE,
  searchAndOpenRoute,
  type ScreenState,
} from './screenState';

function createTableState(
  name: string,
  text: string,
  answer?: string,
): ScreenState {
  return {
    name,
    query: EDGE_CASES,
    prepare: async page => {
      await searchAndOpenRoute(page, 'Not measured', /^Paste a table/);
      await getField(page, 'Table').fill(text);
      await pressButtons(page, 'Continue');
      if (answer !== undefined) {
        await page.getByRole('radio', { name: answer }).click();
      }
    },
  };
}

function readTable(fileName: string): string {
  return readFileSync(`test/fixtures/tables/${fileName}`, 'utf8');
}

export const ENTRY_STATES: ScreenState[] = [
  createDetailState('waypoint-from-previous', async page => {
    await pressButtons(page, 'Add waypoint');
    await page.getByRole('radio', { name: 'From previous' }).click();
    await getField(page, 'Distance from previous').fill('1.7');
    await getField(page, 'Height').fill('374');
  }),
  createDetailState('waypoint-move-later', async page => {
    await pressButtons(page, /^2.6 kilometres/);
    await getField(page, 'Distance from start').fill('3.4');
    await page.getByRole('checkbox').click();
  }),
  createDetailState('waypoint-steep', async page => {
    await pressButtons(page, /^3.4 kilometres/);
    await getField(page, 'Height').fill('1690');
  }),
  createRouteState('walk-log-start-offset', EDGE_CASES, 'Below', 'Log walk'),
  createRouteState('table-paste', SAMPLE, 'Glen', /^Paste a table/),
  createTableState('table-paste-error', 'A fine day out'),
  createTableState('table-check', readTable('spreadsheet.tsv')),
  createTableState('table-check-shortened-name', readTable('guidebook.txt')),
  createTableState('table-check-legs-question', readTable('legs.tsv')),
  createTableState(
    'table-check-start-answered',
    'mile,elev_ft\n154.6,12130\n162,8500\n170.2,11926',
    'from the first row',
  ),
  createTableState('table-check-no-heights', 'km\tGain\n0\t0\n2\t300'),
];
