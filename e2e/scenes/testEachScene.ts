import type { Page } from '@playwright/test';
import { test } from '../support/test';
import { ROUTE_SCENES } from './routeScenes';
import { showScene } from './scene';
import { TAB_SCENES } from './tabScenes';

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

/** Declares one test for each scene, which calls `inspect` once the scene is showing. */
export function testEachScene(
  title: string,
  size: DisplaySize,
  inspect: (page: Page, sceneName: string) => Promise<void>,
) {
  for (const scene of [...ROUTE_SCENES, ...TAB_SCENES]) {
    test.describe(scene.name, () => {
      test.use({
        viewport: size.viewport,
        locale: scene.locale ?? 'en-GB',
        allowsConsoleErrors: scene.allowsConsoleErrors ?? false,
      });
      test(title, async ({ page }) => {
        await showScene(page, scene, size.fontScale);
        await inspect(page, scene.name);
      });
    });
  }
}
