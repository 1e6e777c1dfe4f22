import { screen } from '@testing-library/react-native';
import { buildWalk } from '../support/factories';
import {
  getAlerts,
  getFieldValue,
  getSelectedOption,
  getTexts,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import {
  enterText,
  pressButton,
  resumeApp,
  selectOption,
} from '../support/userActions';
import { fillWalk, renderRouteDetail } from '../support/userFlows';

const NEXT_MORNING = new Date(2026, 3, 16, 0, 30);

async function openNewWalk(options = {}) {
  const services = await renderRouteDetail(options);
  await pressButton('Log walk');
  return services;
}

async function openStoredWalk(walk = buildWalk()) {
  const services = await renderRouteDetail({ walks: [walk] });
  await pressButton(/, Sunny$/);
  return services;
}

function getDateText() {
  return getTexts(screen.getByLabelText(/^Date, /))[0];
}

describe('logging', () => {
  test("Save stores the fields with the route's three snapshots", async () => {
    const { database } = await openNewWalk();
    await fillWalk({ hours: '28 h', minutes: '29 min', weather: 'Fog' });
    await enterText('Weather note', 'Cleared at noon');
    await enterText('Note', 'With Sam');

    await pressButton('Save');

    expect(database.getDataSet().walks).toMatchObject([
      {
        date: '2026-04-15',
        durationS: 102_540,
        weather: 'fog',
        weatherNote: 'Cleared at noon',
        note: 'With Sam',
        routeLengthM: 8000,
        routeAscentM: 580,
        routeDescentM: 600,
      },
    ]);
  });

  test('an untouched form asks for the time and the weather', async () => {
    await openNewWalk();

    await pressButton('Save');

    expect(getAlerts()).toEqual([
      'Choose a time from 0:01 to 72:00',
      'Choose the weather',
    ]);
  });

  test('72:01 is rejected', async () => {
    await openNewWalk();
    await fillWalk({ hours: '72 h', minutes: '01 min' });

    await pressButton('Save');

    expect(getAlerts()).toEqual(['Choose a time from 0:01 to 72:00']);
  });

  test('Save and log another keeps only the date', async () => {
    await openNewWalk();
    await fillWalk({ date: '2025-12-28' });
    await enterText('Note', 'Icy');

    await pressButton('Save and log another');

    expect(getAlerts()).toEqual(['Walk on 28 Dec 2025 saved']);
    expect(getDateText()).toBe('Sun 28 Dec 2025');
    expect(['Hours', 'Minutes', 'Weather'].map(getSelectedOption)).toEqual([
      '0 h',
      '00 min',
      'Choose',
    ]);
    expect(getFieldValue('Note')).toBe('');
  });

  test('Save closes the emptied form after Save and log another', async () => {
    await openNewWalk();
    await fillWalk();
    await pressButton('Save and log another');

    await pressButton('Save');

    expect(queryHeading('Log walk')).toBeNull();
  });

  test('a route without a profile says that the walk counts for time only', async () => {
    await openNewWalk({ waypoints: [] });

    expect(
      screen.getByText(
        'Ridge loop has no profile yet, so this walk will count for time only.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('the date', () => {
  test('Previous day steps back', async () => {
    await openNewWalk();

    await pressButton('Previous day');

    expect(getDateText()).toBe('Tue 14 Apr');
  });

  test('after midnight, Next day reaches the new today', async () => {
    const { getCurrentTime } = await renderRouteDetail();
    await pressButton('Log walk');
    getCurrentTime.mockReturnValue(new Date(2026, 3, 16, 0, 5));

    await pressButton('Next day');

    expect(queryButton('Date, Today, 16 Apr')).toBeOnTheScreen();
    expect(getAlerts()).toEqual([]);
  });

  test('the picker stops at today', async () => {
    await openNewWalk();

    await pressButton(/^Date, /);

    expect(screen.getByLabelText('Calendar')).toHaveProp(
      'accessibilityHint',
      'Up to 2026-04-15',
    );
  });

  test('the clock is read when the sheet opens', async () => {
    const { getCurrentTime } = await renderRouteDetail();
    getCurrentTime.mockReturnValue(NEXT_MORNING);

    await pressButton('Log walk');

    expect(getDateText()).toBe('Today, 16 Apr');
  });

  test('the clock is read on Save', async () => {
    const { database, getCurrentTime } = await openNewWalk();
    await fillWalk();
    await pressButton('Next day');
    getCurrentTime.mockReturnValue(NEXT_MORNING);

    await pressButton('Save');

    expect(database.getDataSet().walks).toMatchObject([{ date: '2026-04-16' }]);
  });

  test('the clock is read when the app resumes', async () => {
    const { getCurrentTime } = await openNewWalk();
    getCurrentTime.mockReturnValue(NEXT_MORNING);

    await resumeApp();

    expect(getDateText()).toBe('Wed 15 Apr');
  });

  test('a stored date after today blocks no edit', async () => {
    const { database } = await openStoredWalk(
      buildWalk({ date: '2026-04-16' }),
    );
    await enterText('Note', 'Before the flight');

    await pressButton('Save');

    expect(database.getDataSet().walks).toMatchObject([
      { note: 'Before the flight' },
    ]);
  });
});

describe('editing', () => {
  const OLDER_SNAPSHOT = {
    routeLengthM: 6000,
    routeAscentM: 300,
    routeDescentM: 200,
  };

  test("the sheet shows the walk's own snapshots", async () => {
    await openStoredWalk(buildWalk(OLDER_SNAPSHOT));

    expect(
      screen.getByLabelText(
        'Ridge loop, 6 kilometres. Route ascent 300 metres, descent 200 metres',
      ),
    ).toBeOnTheScreen();
  });

  test('Save keeps the snapshots', async () => {
    const walk = buildWalk(OLDER_SNAPSHOT);
    const { database } = await openStoredWalk(walk);
    await selectOption('Hours', '3 h');

    await pressButton('Save');

    expect(database.getDataSet().walks).toEqual([
      { ...walk, durationS: 11_400 },
    ]);
  });

  test('Delete walk closes the sheet and updates the history', async () => {
    await openStoredWalk();

    await pressButton('Delete walk');

    expect(screen.getByText('Not walked yet')).toBeOnTheScreen();
  });

  test('Undo reinserts the identical walk', async () => {
    const walk = buildWalk(OLDER_SNAPSHOT);
    const { database } = await openStoredWalk(walk);
    await pressButton('Delete walk');

    await pressButton('Undo');

    expect(database.getDataSet().walks).toEqual([walk]);
  });
});
