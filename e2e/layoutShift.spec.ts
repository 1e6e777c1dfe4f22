import {
  SAMPLE,
  searchAndOpenRoute,
  showState,
} from './screenStates/screenState';
import { expect, test } from './support/test';
import { getWaypointRow } from './support/waypoints';

test('a walk row on Route detail does not move after it appears', async ({
  page,
}) => {
  await showState(page, { query: SAMPLE });
  const rowPositions = await page.evaluateHandle(() => {
    const positions = new Set<number>();
    new MutationObserver(() => {
      const row = document.querySelector('[aria-label^="22 Aug"]');
      if (row !== null) {
        positions.add(row.getBoundingClientRect().top);
      }
    }).observe(document.body, { subtree: true, childList: true });
    return positions;
  });

  await searchAndOpenRoute(page, 'Raven');
  await getWaypointRow(page, '12.60 km').waitFor();

  expect(await rowPositions.evaluate(positions => positions.size)).toBe(1);
});
