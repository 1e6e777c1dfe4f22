import { screen } from '@testing-library/react-native';
import { buildWalk, buildWaypoints } from '../support/factories';
import {
  getTexts,
  getWaypointRows,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import {
  enterText,
  performAccessibilityAction,
  pressButton,
  pressCheckbox,
  pressElement,
} from '../support/userActions';
import { buildWalkedRidgeLoop, renderRouteDetail } from '../support/userFlows';

const NOTICE = 'Route changed since some walks were logged';

/** Its last waypoint is 50 m lower than when the two walks were logged, which changes only descent. */
function renderChangedRoute() {
  return renderRouteDetail({
    ...buildWalkedRidgeLoop(),
    waypoints: buildWaypoints({ heightsM: [120, 400, 200, 500, 50] }),
  });
}

async function openReview() {
  const services = await renderChangedRoute();
  await pressButton('Review');
  return services;
}

function getDescentsM(database) {
  return database.getDataSet().walks.map(walk => walk.routeDescentM);
}

describe('the notice', () => {
  test('appears after an edit that changes only descent', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());
    await pressButton(/^8 kilometres, height/);
    await enterText('Height', '50');

    await pressButton('Save');

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('clears when the edit is undone', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());
    await performAccessibilityAction(getWaypointRows()[4], 'delete');

    await pressButton('Undo');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('offers no Review on a route without a profile', async () => {
    await renderRouteDetail({ waypoints: [], walks: [buildWalk()] });

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(queryButton('Review')).toBeNull();
  });
});

describe('the toast after editing a waypoint', () => {
  async function editLastWaypoint(fieldLabel, text) {
    await renderRouteDetail(buildWalkedRidgeLoop());
    await pressButton(/^8 kilometres, height/);
    await enterText(fieldLabel, text);
    await pressButton('Save');
  }

  test('opens Review', async () => {
    await editLastWaypoint('Height', '50');

    await pressButton('Review walks');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('closes when its message is tapped', async () => {
    await editLastWaypoint('Height', '50');

    await pressElement(screen.getByRole('alert'));

    expect(queryButton('Review walks')).toBeNull();
  });

  test('does not appear when no figure changed', async () => {
    await editLastWaypoint('Name (optional)', 'Bus stop');

    expect(queryButton('Review walks')).toBeNull();
  });

  test('is not offered over another form', async () => {
    await editLastWaypoint('Height', '50');

    await pressButton('Log walk');

    expect(queryButton('Review walks')).toBeNull();
  });
});

describe('Review', () => {
  test('lists the walks with their old and new figures', async () => {
    await openReview();

    expect(screen.getAllByRole('checkbox').map(getTexts)).toEqual([
      ['2 Apr · 1:55', 'Descent', '600 m', '650 m'],
      ['10 Mar · 2:10', 'Descent', '600 m', '650 m'],
    ]);
  });

  test('starts with no walk ticked', async () => {
    await openReview();

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
    expect(queryButton('Update walks')).toBeDisabled();
  });

  test('updates only the ticked walk', async () => {
    const { database } = await openReview();
    await pressCheckbox(/^2 Apr/);

    await pressButton('Update 1 walk');

    expect(getDescentsM(database)).toEqual([600, 650]);
  });

  test('updating all walks clears the notice', async () => {
    await openReview();
    await pressButton('Select all');

    await pressButton('Update 2 walks');

    expect(queryHeading('Ridge loop')).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('Undo returns the old figures', async () => {
    const { database } = await openReview();
    await pressButton('Select all');
    await pressButton('Update 2 walks');

    await pressButton('Undo');

    expect(getDescentsM(database)).toEqual([600, 600]);
  });
});
