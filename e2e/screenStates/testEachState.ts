import type { Page } from '@playwright/test';
import { test } from '../support/test';
import { ENTRY_STATES } from './entryStates';
import { LOGBOOK_STATES } from './logbookStates';
import { PLANNING_STATES } from './planningStates';
import { ROUTE_STATES } from './routeStates';
import { showState } from './screenState';
import { TAB_STATES } from './tabStates';

export interface DisplaySize {
  name: string;
  viewport: { width: number; height: number };
  fontScale: number;
}

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

export const DISPLAY_SIZES = {
  regular: { name: '390', viewport: REGULAR_VIEWPORT, fontScale: 1 },
  small: { name: '320', viewport: SMALL_VIEWPORT, fontScale: 1 },
  largeText: {
    name: '390-large-text',
    viewport: REGULAR_VIEWPORT,
    fontScale: 2,
  },
  smallWithLargeText: {
    name: '320-large-text',
    viewport: SMALL_VIEWPORT,
    fontScale: 2,
  },
};

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Declares one test for each state, which calls `inspect` once the state is showing. */
export function testEachState(
  title: string,
  size: DisplaySize,
  inspect: (page: Page, stateName: string) => Promise<void>,
) {
  for (const state of [
    ...ROUTE_STATES,
    ...ENTRY_STATES,
    ...PLANNING_STATES,
    ...LOGBOOK_STATES,
    ...TAB_STATES,
  ]) {
    test.describe(state.name, () => {
      test.use({
        viewport: size.viewport,
        locale: state.locale ?? 'en-GB',
        allowsConsoleErrors: state.allowsConsoleErrors ?? false,
      });
      test(title, async ({ page }) => {
        await showState(page, state, size.fontScale);
        await inspect(page, state.name);
      });
    });
  }
}
