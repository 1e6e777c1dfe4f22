import {
  getAlert,
  getButton,
  getHeading,
  openApp,
  openTab,
  tapButton,
} from './support/navigation';
import { addRoute, getRouteCard, openSampleRoute } from './support/routes';
import { typeConfirmation } from './support/settings';
import { expect, test } from './support/test';
import { dragBy } from './support/touch';
import { fillWalk } from './support/walks';
import {
  fillWaypoint,
  getDistanceField,
  getHeightField,
  getWaypointRow,
} from './support/waypoints';

const WRITE_FAILURE_MESSAGE = "Couldn't save — try again";

test.describe('when a write fails', () => {
  test.beforeEach(({ page }) =>
    openSampleRoute(page, 'Ridge loop', { fail: 'write' }),
  );

  test('the waypoint editor shows the toast and keeps its values', async ({
    page,
  }) => {
    await tapButton(page, 'Add waypoint');
    await fillWaypoint(page, ['9', '250']);

    await tapButton(page, 'Save');

    await expect(getAlert(page, WRITE_FAILURE_MESSAGE)).toBeInViewport();
    await expect(getDistanceField(page)).toHaveValue('9');
    await expect(getHeightField(page)).toHaveValue('250');
  });

  test('the walk sheet shows the toast and keeps its values', async ({
    page,
  }) => {
    await tapButton(page, 'Log walk');
    await fillWalk(page, { hours: 2, minutes: 10, weather: 'Fog' });

    await tapButton(page, 'Save');

    await expect(getAlert(page, WRITE_FAILURE_MESSAGE)).toBeInViewport();
    await expect(page.getByRole('combobox', { name: 'Minutes' })).toHaveValue(
      '10 min',
    );
    await expect(page.getByRole('combobox', { name: 'Weather' })).toHaveValue(
      'Fog',
    );
  });

  test('a swiped row returns', async ({ page }) => {
    const row = getWaypointRow(page, '4.00 km');

    await dragBy(row, { x: -140 });

    await expect(getAlert(page, WRITE_FAILURE_MESSAGE)).toBeVisible();
    await expect(row).toBeInViewport({ ratio: 0.99 });
  });
});

test.describe('when the database does not open', () => {
  test('Start over is offered only after a failed retry', async ({ page }) => {
    await openApp(page, { fail: 'open' });
    await expect(getHeading(page, "Couldn't open your routes")).toBeVisible();
    await expect(getButton(page, 'Start over')).toBeHidden();

    await tapButton(page, 'Try again');

    await expect(getButton(page, 'Start over')).toBeVisible();
  });

  test('a failed retry leaves the stored routes intact', async ({ page }) => {
    await openApp(page);
    await addRoute(page, 'Ridge loop');
    await openApp(page, { fail: 'open' });
    await tapButton(page, 'Try again');
    await expect(getButton(page, 'Start over')).toBeVisible();

    await openApp(page);

    await expect(getRouteCard(page, 'Ridge loop')).toBeVisible();
  });

  test('Start over, confirmed by typing DELETE, opens an empty database', async ({
    page,
  }) => {
    await openApp(page);
    await addRoute(page, 'Ridge loop');
    await openApp(page, { fail: 'open' });
    await tapButton(page, 'Try again');
    await tapButton(page, 'Start over');
    await expect(getButton(page, 'Start with no routes')).toBeDisabled();

    await typeConfirmation(page);
    await tapButton(page, 'Start with no routes');

    await expect(getHeading(page, 'No routes yet')).toBeVisible();
  });

  test('a newer schema asks for an update and never offers Start over', async ({
    page,
  }) => {
    await openApp(page, { fail: 'newerSchema' });

    await tapButton(page, 'Try again');

    await expect(getButton(page, 'Try again')).toHaveAttribute(
      'aria-busy',
      'false',
    );
    await expect(getHeading(page, 'Update Ridgebook')).toBeVisible();
    await expect(getButton(page, 'Start over')).toBeHidden();
  });
});

test('a failed export shows a message', async ({ page }) => {
  await openApp(page, { data: 'sample', fail: 'export' });
  await openTab(page, 'Settings');

  await tapButton(page, /^Export all data/);

  await expect(getAlert(page, "Couldn't export — try again")).toBeVisible();
});

test.describe('when a component throws', () => {
  test.use({ allowsConsoleErrors: true });

  test('the error screen leads back to the routes', async ({ page }) => {
    await openSampleRoute(page, 'Ridge loop', { fail: 'render' });
    await tapButton(page, 'Log walk');
    await tapButton(page, /^Date, /);
    await expect(getHeading(page, 'Something went wrong')).toBeVisible();

    await tapButton(page, 'Back to routes');

    await expect(getRouteCard(page, 'Ridge loop')).toBeVisible();
  });
});
