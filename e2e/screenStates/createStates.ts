import type { Page } from '@playwright/test';
import { openTab, type TabName } from '../support/navigation';
import {
  pressButtons,
  SAMPLE,
  searchAndOpenRoute,
  type ScreenState,
} from './screenState';

export function createRouteState(
  name: string,
  query: string,
  routeName: string,
  ...buttonNames: (string | RegExp)[]
): ScreenState {
  return {
    name,
    query,
    prepare: page => searchAndOpenRoute(page, routeName, ...buttonNames),
  };
}

/** A state that starts on the sample's first route. */
export function createDetailState(
  name: string,
  prepare: (page: Page) => Promise<unknown>,
): ScreenState {
  return {
    name,
    query: SAMPLE,
    prepare: async page => {
      await searchAndOpenRoute(page, 'Raven');
      await prepare(page);
    },
  };
}

export function createTabState(
  name: string,
  query: string,
  tabName: TabName,
  ...buttonNames: (string | RegExp)[]
): ScreenState {
  return {
    name,
    query,
    prepare: async page => {
      await openTab(page, tabName);
      await pressButtons(page, ...buttonNames);
    },
  };
}
