import { screen } from '@testing-library/react-native';
import { buildWalk } from '../support/factories';
import {
  getFigure,
  getLabels,
  getTexts,
  queryHeading,
} from '../support/screenQueries';
import { pressButton, selectOption } from '../support/userActions';
import { renderRouteDetail } from '../support/userFlows';

const WALKS = [
  buildWalk({ date: '2025-12-28', durationS: 6000, weather: 'snow' }),
  buildWalk({ date: '2026-04-02', durationS: 6900, weather: 'rain' }),
  buildWalk({ date: '2025-06-01', durationS: 9000 }),
  buildWalk({ date: '2026-03-10', durationS: 7800 }),
];
const WALK_LABEL = /, (Sunny|Rain|Snow)$/;

async function openHistory(walks = WALKS) {
  await renderRouteDetail({ walks });
  await pressButton('See all');
}

function getWalkDates() {
  return screen.getAllByLabelText(WALK_LABEL).map(row => getTexts(row)[0]);
}

test('Route detail lists the three latest walks', async () => {
  await renderRouteDetail({ walks: WALKS });

  expect(getWalkDates()).toEqual(['2 Apr', '10 Mar', '28 Dec 2025']);
});

test('See all lists every walk, newest first, under year headings', async () => {
  await openHistory();

  expect(getWalkDates()).toEqual([
    '2 Apr',
    '10 Mar',
    '28 Dec 2025',
    '1 Jun 2025',
  ]);
  expect(screen.getAllByRole('heading').flatMap(getTexts)).toEqual([
    'Walk history',
    '2026',
    '2025',
  ]);
});

test('the fastest walk is marked', async () => {
  await openHistory();

  expect(getLabels(/, fastest, /)).toEqual([
    '28 Dec 2025, 1 hour 40 minutes, fastest, Snow',
  ]);
});

test("the route's total hours are shown", async () => {
  await openHistory();

  expect(getFigure('Total hours')).toBe('8.3 h');
});

test('an edited walk shows its change in the list', async () => {
  await openHistory();
  await pressButton(/^10 Mar, /);
  await selectOption('Weather', 'Wind');

  await pressButton('Save');

  expect(getLabels(/^10 Mar, /)).toEqual(['10 Mar, 2 hours 10 minutes, Wind']);
});

test('deleting the only walk shows the empty state', async () => {
  await openHistory([buildWalk()]);
  await pressButton(/^10 Mar, /);

  await pressButton('Delete walk');

  expect(queryHeading('Not walked yet')).toBeOnTheScreen();
});
