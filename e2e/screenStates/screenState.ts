import type { Locator, Page } from '@playwright/test';

/** One screen or state, and how to reach it. The screenshots and the accessibility checks visit each. */
export interface ScreenState {
  name: string;
  /** Preview options. */
  query: string;
  locale?: string;
  allowsConsoleErrors?: boolean;
  prepare?(page: Page): Promise<unknown>;
}

export const SAMPLE = 'data=sample';
export const EDGE_CASES = 'data=edgeCases';

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).last().click();
  }
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Searches first, as a card outside the window is not mounted. */
export async function searchAndOpenRoute(
  page: Page,
  name: string,
  ...buttonNames: (string | RegExp)[]
) {
  await getField(page, 'Search routes').fill(name);
  await pressButtons(page, new RegExp(`^${name}`), ...buttonNames);
}

/** Leaves the pointer down at the end of the movement. */
export async function dragFrom(
  page: Page,
  target: Locator,
  deltaX: number,
  deltaY: number,
) {
  await target.evaluate(element => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.move(x + width * 0.8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8 + deltaX, y + height / 2 + deltaY, {
    steps: 8,
  });
}

/** Resolves when background rendering is done, no inline style has changed for 300 ms and every finite CSS animation has ended. */
export async function waitForAnimations(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: 5000 }),
    );
    await new Promise<void>(resolve => {
      let timer = setTimeout(resolve, 300);
      new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(resolve, 300);
      }).observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['style'],
      });
    });
    const finiteAnimations = document
      .getAnimations()
      .filter(
        animation => animation.effect?.getTiming().iterations !== Infinity,
      );
    await Promise.allSettled(
      finiteAnimations.map(animation => animation.finished),
    );
  });
}

export async function showState(
  page: Page,
  { query, prepare }: Pick<ScreenState, 'query' | 'prepare'>,
  fontScale = 1,
) {
  await page.goto(
    `/?${query}&today=2026-10-18&storage=memory&fontScale=${fontScale}`,
  );
  await page
    .getByRole(query.includes('fail=hang') ? 'progressbar' : 'heading')
    .first()
    .waitFor();
  await prepare?.(page);
  await waitForAnimations(page);
}
