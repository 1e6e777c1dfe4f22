import { screen, within } from '@testing-library/react-native';
import { buildWaypoint, buildWaypoints } from '../support/factories';
import {
  getFigure,
  getWaypointDistances,
  queryButton,
} from '../support/screenQueries';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../support/userActions';
import { fillWaypoint, renderRouteDetail } from '../support/userFlows';

async function startLegs() {
  await renderRouteDetail({ waypoints: [buildWaypoint({ heightM: 100 })] });
  await pressButton('Add waypoint');
  await pressRadio('From previous');
}

async function fillLeg(distance: string, height: string) {
  await enterText('Distance from previous', distance);
  await enterText('Height', height);
}

describe('From previous', () => {
  test('adds each leg after the last waypoint', async () => {
    await startLegs();

    for (const [distance, height] of [
      ['1.3', '400'],
      ['0.9', '350'],
      ['1.3', '600'],
    ]) {
      await fillLeg(distance, height);
      await pressButton('Save and add next');
    }
    await pressButton('Save');

    expect(['Length', 'Ascent', 'Descent'].map(getFigure)).toEqual([
      '3.50 km',
      '550 m',
      '50 m',
    ]);
  });

  test('shows the total that a leg makes', async () => {
    await startLegs();
    await fillLeg('1.3', '400');
    await pressButton('Save and add next');

    await fillLeg('0.9', '');

    expect(screen.getByText('Makes 2.20 km')).toBeOnTheScreen();
  });

  test('is kept for the next sheet', async () => {
    await startLegs();
    await pressButton('Close');

    await pressButton('Add waypoint');

    expect(screen.getByRole('radio', { name: 'From previous' })).toBeChecked();
  });

  test('is not offered for the first waypoint', async () => {
    await renderRouteDetail({ waypoints: [] });

    await pressButton('Add waypoint');

    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('moving the later waypoints', () => {
  beforeEach(async () => {
    await renderRouteDetail({
      waypoints: buildWaypoints({ heightsM: [1, 2, 3, 4] }),
    });
    await pressButton(/^2 kilometres/);
    await enterText('Distance from start', '4');
  });

  async function confirmMove() {
    await pressCheckbox(/^Move/);
    await pressButton('Save');
  }

  test('is offered unticked', () => {
    expect(
      screen.getByRole('checkbox', {
        name: 'Move the 2 later waypoints by +2.00 km',
      }),
    ).not.toBeChecked();
  });

  test('keeps their spacing', async () => {
    await confirmMove();

    expect(getWaypointDistances()).toEqual([
      '0.00 km',
      '4.00 km',
      '6.00 km',
      '8.00 km',
    ]);
  });

  test('has one Undo', async () => {
    await confirmMove();

    await pressButton('Undo');

    expect(getWaypointDistances()).toEqual([
      '0.00 km',
      '2.00 km',
      '4.00 km',
      '6.00 km',
    ]);
  });
});

describe('a route without a waypoint at 0', () => {
  const NOTICE = '154.60 km of the length lies before the first waypoint.';

  beforeEach(() =>
    renderRouteDetail({
      waypoints: buildWaypoints({
        heightsM: [1, 2, 3],
        distancesM: [154_600, 162_000, 170_200],
      }),
    }),
  );

  test('says so on Route detail', () => {
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('says so in Log walk', async () => {
    await pressButton('Log walk');

    expect(
      within(screen.getByLabelText('Log walk')).getByText(NOTICE),
    ).toBeOnTheScreen();
  });

  test('can start at its first waypoint', async () => {
    await pressButton('Start at the first waypoint');

    expect(getFigure('Length')).toBe('15.60 km');
  });
});

describe('a leg steeper than 100%', () => {
  beforeEach(async () => {
    await renderRouteDetail({ waypoints: [buildWaypoint({ heightM: 1200 })] });
    await pressButton('Add waypoint');
    await fillWaypoint('0.5', '125');
  });

  test('is pointed out while it is typed', () => {
    expect(
      screen.getByText('That makes a leg of 215%. Check the numbers.'),
    ).toBeOnTheScreen();
  });

  test('is saved, and its row is marked', async () => {
    await pressButton('Save');

    expect(queryButton(/^0.5 kilometres.*very steep/)).toBeOnTheScreen();
  });
});
