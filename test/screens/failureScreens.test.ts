import { screen } from '@testing-library/react-native';
import { NewerSchemaError } from '../../src/database/Repository';
import { advanceTime, launchApp } from '../support/renderApp';
import {
  getAlerts,
  getLabel,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import { createFakeServices } from '../support/fakeServices';
import { enterText, pressButton } from '../support/userActions';
import { buildRidgeLoop, openRoute } from '../support/userFlows';

const OPEN_FAILURE = "Couldn't open your routes";

async function renderFailedOpen() {
  const services = createFakeServices(buildRidgeLoop());
  services.database.failures.open = true;
  await launchApp(services);
  return services;
}

async function renderWithOpenResult(openRepository) {
  const services = createFakeServices();
  services.database.openRepository = openRepository;
  await launchApp(services);
}

describe('a database that fails to open', () => {
  test('blocks the app and offers only a retry', async () => {
    await renderFailedOpen();

    expect(queryHeading(OPEN_FAILURE)).toBeOnTheScreen();
    expect(screen.getAllByRole('button').map(getLabel)).toEqual(['Try again']);
    expect(screen.queryByLabelText('Routes')).toBeNull();
  });

  test('Try again opens the stored routes', async () => {
    const { database } = await renderFailedOpen();
    database.failures.open = false;

    await pressButton('Try again');

    expect(screen.getByText('Ridge loop')).toBeOnTheScreen();
  });

  test('a failed retry says so', async () => {
    await renderFailedOpen();

    await pressButton('Try again');

    expect(getAlerts()).toEqual(["Your routes still won't open"]);
  });
});

describe('Start over', () => {
  async function openStartOver() {
    const services = await renderFailedOpen();
    await pressButton('Try again');
    await pressButton('Start over');
    return services;
  }

  test('is disabled until DELETE is typed', async () => {
    await openStartOver();

    expect(queryButton('Start with no routes')).toBeDisabled();
  });

  test('opens an empty app and keeps the old database', async () => {
    const { database } = await openStartOver();
    database.failures.open = false;
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressButton('Start with no routes');

    expect(queryHeading('No routes yet')).toBeOnTheScreen();
    expect(database.getArchivedDataSets()).toMatchObject([
      { routes: [{ name: 'Ridge loop' }] },
    ]);
  });

  test('says so when the new database fails too', async () => {
    await openStartOver();
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressButton('Start with no routes');

    expect(getAlerts()).toEqual([
      "Couldn't start over — free some storage and try again",
    ]);
  });
});

test('a database from a newer version asks for an update, never for Start over', async () => {
  await renderWithOpenResult(() => Promise.reject(new NewerSchemaError(2, 1)));

  await pressButton('Try again');

  expect(queryHeading('Update Ridgebook')).toBeOnTheScreen();
  expect(queryButton('Start over')).toBeNull();
});

test('an open that never settles times out to the retry screen', async () => {
  await renderWithOpenResult(() => new Promise(() => undefined));
  expect(screen.getByLabelText('Opening your routes')).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(queryHeading(OPEN_FAILURE)).toBeOnTheScreen();
});

describe('a render error', () => {
  const renderError = new Error('The date picker failed to render');

  async function causeRenderError() {
    const services = createFakeServices(buildRidgeLoop());
    await launchApp({
      ...services,
      DatePicker: () => {
        throw renderError;
      },
    });
    await openRoute();
    await pressButton('Log walk');
    // React logs the error that the boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await pressButton(/^Date, /);
    const loggedCalls = consoleError.mock.calls;
    consoleError.mockRestore();
    expect(loggedCalls).toEqual([expect.arrayContaining([renderError])]);
    return services;
  }

  test('is logged', async () => {
    const { logError } = await causeRenderError();

    expect(logError.mock.calls).toEqual([['render', renderError]]);
  });

  test('shows the error screen', async () => {
    await causeRenderError();

    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('Back to routes returns to the stored routes', async () => {
    await causeRenderError();

    await pressButton('Back to routes');

    expect(queryButton(/^Ridge loop, /)).toBeOnTheScreen();
  });
});
