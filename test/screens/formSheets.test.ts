import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  getAlerts,
  getFieldValue,
  getWaypointDistances,
  queryHeading,
} from '../support/screenQueries';
import {
  enterText,
  performPan,
  pressButton,
  pressElement,
  pressHardwareBack,
} from '../support/userActions';
import {
  fillWalk,
  fillWaypoint,
  renderRouteDetail,
} from '../support/userFlows';

const PROMPT = 'Discard changes?';

function renderEmptyRoute() {
  return renderRouteDetail({ waypoints: [] });
}

async function typeRoute() {
  const services = await renderApp();
  await pressButton('New route');
  await enterText('Name', '400');
  return services;
}

async function typeWaypoint() {
  const services = await renderEmptyRoute();
  await pressButton('Add waypoint');
  await fillWaypoint('2', '400');
  return services;
}

async function typeWalk() {
  const services = await renderEmptyRoute();
  await pressButton('Log walk');
  await fillWalk();
  await enterText('Note', '400');
  return services;
}

/** The second press arrives before the first one's write has finished. */
async function pressTwice(name: string) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  await pressElement(button);
}

describe.each([
  { title: 'New route', fillForm: typeRoute, field: 'Name', table: 'routes' },
  {
    title: 'Add waypoint',
    fillForm: typeWaypoint,
    field: 'Height',
    table: 'waypoints',
  },
  { title: 'Log walk', fillForm: typeWalk, field: 'Note', table: 'walks' },
])('$title', ({ title, fillForm, field, table }) => {
  test('a failed write keeps the values and shows the toast inside the sheet', async () => {
    const { database } = await fillForm();
    database.failures.write = true;

    await pressButton('Save');

    expect(getFieldValue(field)).toBe('400');
    expect(
      within(screen.getByLabelText(title)).getByRole('alert'),
    ).toHaveTextContent("Couldn't save — try again");
  });

  test('a double tap on Save writes one row', async () => {
    const { database } = await fillForm();

    await pressTwice('Save');

    expect(database.getDataSet()[table]).toHaveLength(1);
    expect(getAlerts()).toEqual(
      table === 'walks' ? ['Walk on 15 Apr saved'] : [],
    );
  });

  test('Close asks before it discards typing', async () => {
    await fillForm();

    await pressButton('Close');

    expect(queryHeading(PROMPT)).toBeOnTheScreen();
  });
});

test('Save works again after a failed write, and clears the toast', async () => {
  const { database } = await typeWaypoint();
  database.failures.write = true;
  await pressButton('Save');
  database.failures.write = false;

  await pressButton('Save');

  expect(getWaypointDistances()).toEqual(['2.00 km']);
  expect(getAlerts()).toEqual([]);
});

test('a double tap on Save and add next writes one row', async () => {
  const { database } = await typeWaypoint();

  await pressTwice('Save and add next');

  expect(database.getDataSet().waypoints).toHaveLength(1);
  expect(getAlerts()).toEqual([]);
});

test('Save closes the emptied form after Save and add next', async () => {
  await typeWaypoint();
  await pressButton('Save and add next');

  await pressButton('Save');

  expect(queryHeading('Ridge loop')).toBeOnTheScreen();
});

test('a later tap on Save and add next shows no errors on the emptied form', async () => {
  await typeWaypoint();
  await pressButton('Save and add next');

  await pressButton('Save and add next');

  expect(getAlerts()).toEqual([]);
});

describe('while the write of Save and add next is pending', () => {
  async function typeDuringWrite() {
    const { database } = await typeWaypoint();
    const resumeWrites = database.suspendWrites();
    await pressButton('Save and add next');
    await enterText('Distance from start', '3');
    return { database, resumeWrites };
  }

  test('typing is kept', async () => {
    const { resumeWrites } = await typeDuringWrite();

    resumeWrites();
    await advanceTime();

    expect(getFieldValue('Distance from start')).toBe('3');
  });

  test('a failure returns its values, and the later typing follows them', async () => {
    const { database, resumeWrites } = await typeDuringWrite();
    database.failures.write = true;
    resumeWrites();
    await advanceTime();
    expect(getFieldValue('Distance from start')).toBe('2');
    database.failures.write = false;

    await pressButton('Save and add next');

    expect(getFieldValue('Distance from start')).toBe('3');
  });
});

describe('closing', () => {
  test('an untouched sheet closes without asking', async () => {
    await renderEmptyRoute();
    await pressButton('Add waypoint');

    await pressButton('Close');

    expect(queryHeading('Ridge loop')).toBeOnTheScreen();
  });

  test('a second tap on Close before the sheet has unmounted leaves only the sheet', async () => {
    await renderEmptyRoute();
    await pressButton('Add waypoint');
    const closeButton = screen.getByRole('button', { name: 'Close' });

    await act(async () => {
      fireEvent.press(closeButton);
      fireEvent.press(closeButton);
    });

    expect(queryHeading('Ridge loop')).toBeOnTheScreen();
    expect(queryHeading('Routes')).toBeNull();
  });

  test.each([
    [
      'tapping the backdrop',
      () =>
        pressElement(
          screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }),
        ),
    ],
    [
      'dragging the sheet down',
      () => performPan('sheet-drag', { translationY: 120 }),
    ],
  ])('%s asks first', async (_gesture, closeSheet) => {
    await typeRoute();

    await closeSheet();

    expect(queryHeading(PROMPT)).toBeOnTheScreen();
  });

  test('Keep editing returns to the typed values', async () => {
    await typeRoute();
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(getFieldValue('Name')).toBe('400');
  });

  test('Discard closes the sheet and writes nothing', async () => {
    await typeRoute();
    await pressButton('Close');

    await pressButton('Discard');

    expect(queryHeading('No routes yet')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('hardware back', () => {
    test('closes an untouched sheet and no more', async () => {
      await renderEmptyRoute();
      await pressButton('Log walk');

      await pressHardwareBack();

      expect(queryHeading('Ridge loop')).toBeOnTheScreen();
    });

    test('asks before it discards typing', async () => {
      await typeRoute();

      await pressHardwareBack();

      expect(queryHeading(PROMPT)).toBeOnTheScreen();
    });

    test('a second press cancels the prompt', async () => {
      await typeRoute();
      await pressHardwareBack();

      await pressHardwareBack();

      expect(getFieldValue('Name')).toBe('400');
    });

    test('returns from a new route to Routes, not to its sheet', async () => {
      await typeRoute();
      await pressButton('Save');

      await pressHardwareBack();

      expect(queryHeading('Routes')).toBeOnTheScreen();
    });
  });
}
