import { createDetailState, createRouteState } from './createStates';
import {
  getField,
  pressButtons,
  SAMPLE,
  type ScreenState,
} from './screenState';

const SECTION_BUTTONS = ['Route menu', 'Measure a section'];

export const PLANNING_STATES: ScreenState[] = [
  createRouteState('detail-unwalked', SAMPLE, 'Reservoir'),
  createRouteState('detail-many-names', SAMPLE, 'Coast'),
  createRouteState(
    'section',
    SAMPLE,
    'Raven',
    ...SECTION_BUTTONS,
    /^From,/,
    /^3.4 kilometres/,
    /^To,/,
    /^8.3 kilometres/,
  ),
  createRouteState(
    'section-way-back',
    SAMPLE,
    'Raven',
    ...SECTION_BUTTONS,
    /^To,/,
    /^1.2 kilometres/,
    /^From,/,
    /^6.2 kilometres/,
  ),
  createRouteState(
    'section-same-ends',
    SAMPLE,
    'Raven',
    ...SECTION_BUTTONS,
    /^To,/,
    /^0 kilometres/,
  ),
  createRouteState(
    'choose-waypoint',
    SAMPLE,
    'Raven',
    ...SECTION_BUTTONS,
    /^From,/,
  ),
  createDetailState('choose-waypoint-no-results', async page => {
    await pressButtons(page, ...SECTION_BUTTONS, /^To,/);
    await getField(page, 'Name or distance (km)').fill('glacier');
  }),
];
