import { screen } from '@testing-library/react-native';
import { buildRoute } from '../support/factories';
import { advanceTime } from '../support/renderApp';
import { getAlerts, getFigure, queryButton } from '../support/screenQueries';
import {
  enterText,
  performAccessibilityAction,
  pressButton,
} from '../support/userActions';
import {
  addWaypoints,
  buildWalkedRidgeLoop,
  logWalk,
  openRoute,
  renderRouteDetail,
  selectMenuItem,
} from '../support/userFlows';

async function deleteWalk(date: RegExp) {
  await pressButton(date);
  await pressButton('Delete walk');
}

async function editHeight(distance: RegExp, height: string) {
  await pressButton(distance);
  await enterText('Height', height);
  await pressButton('Save');
}

describe('Undo', () => {
  test('names a single deletion', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());

    await deleteWalk(/^2 Apr/);

    expect(getAlerts()).toEqual(['Walk on 2 Apr deleted']);
  });

  test('returns two deletions at once', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());
    await deleteWalk(/^2 Apr/);
    await deleteWalk(/^10 Mar/);
    expect(getAlerts()).toEqual(['2 walks deleted']);

    await pressButton('Undo');

    expect(getFigure('Walked')).toBe('2 times');
  });

  test('lasts ten seconds from the latest deletion', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());
    await deleteWalk(/^2 Apr/);
    await advanceTime(8000);
    await deleteWalk(/^10 Mar/);

    await advanceTime(8000);

    expect(queryButton('Undo')).toBeOnTheScreen();
  });

  test('stays beside another message', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());
    await deleteWalk(/^2 Apr/);

    await logWalk({ hours: '3 h' });

    expect(getAlerts()).toEqual([
      'Walk on 15 Apr saved',
      'Walk on 2 Apr deleted',
    ]);
  });

  test('returns a deleted route with its walks', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());
    await selectMenuItem('Delete route');
    await pressButton('Delete route');

    await pressButton('Undo');

    expect(queryButton(/^Ridge loop, Walked 2 times/)).toBeOnTheScreen();
  });
});

describe('Review walks', () => {
  test('is offered after a second correction', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());
    await editHeight(/^2 kilometres/, '410');
    await advanceTime(10_000);

    await editHeight(/^4 kilometres/, '220');

    expect(queryButton('Review walks')).toBeOnTheScreen();
  });

  test('is offered after waypoints are added to a walked route', async () => {
    await renderRouteDetail(buildWalkedRidgeLoop());

    await addWaypoints(['9', '150'], ['10', '170']);

    expect(queryButton('Review walks')).toBeOnTheScreen();
  });

  test('does not follow to another route', async () => {
    await renderRouteDetail({
      ...buildWalkedRidgeLoop(),
      routes: [buildRoute(), buildRoute({ id: 'route-2', name: 'Glen' })],
    });
    await editHeight(/^2 kilometres/, '410');

    await pressButton('Back');
    await openRoute('Glen');

    expect(queryButton('Review walks')).toBeNull();
  });
});

test('Edit distance does not follow to the list of routes', async () => {
  await renderRouteDetail();
  await performAccessibilityAction(
    screen.getByLabelText(/^2 kilometres, height/),
    'move',
  );

  await pressButton('Back');

  expect(queryButton('Edit distance')).toBeNull();
});
