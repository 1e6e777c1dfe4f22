import { loadSettings, saveSettings } from '../../src/store/settingsThunks';
import { createTestStore, startTestStore } from './testStore';

test.each([
  [true, 'metric'],
  [false, 'imperial'],
])(
  'with usesMetricSystem %s, units default to %s',
  async (usesMetricSystem, units) => {
    const { getState } = await startTestStore({ usesMetricSystem });

    expect(getState().settings).toEqual({
      units,
      routeSort: 'lastWalked',
      appearance: 'system',
    });
  },
);

test('stored settings override the defaults', async () => {
  const settings = { units: 'metric', routeSort: 'name', appearance: 'dark' };

  const { getState } = await startTestStore({
    settings,
    usesMetricSystem: false,
  });

  expect(getState().settings).toEqual(settings);
});

test('an unreadable value takes its default and leaves the others', async () => {
  const { getState } = await startTestStore({
    settings: { units: '{"', appearance: 'dark' },
    usesMetricSystem: false,
  });

  expect(getState().settings).toMatchObject({
    units: 'imperial',
    appearance: 'dark',
  });
});

test('storage that cannot be read gives the defaults', async () => {
  const { dispatch, getState, services } = createTestStore({
    usesMetricSystem: false,
  });
  jest
    .spyOn(services.settingsStorage, 'getItem')
    .mockRejectedValue(new Error('EIO'));

  await dispatch(loadSettings());

  expect(getState()).toMatchObject({
    settings: { units: 'imperial' },
    session: { areSettingsLoaded: true },
  });
});

test('a change is applied and stored', async () => {
  const { dispatch, getState, storedSettings } = await startTestStore();

  await dispatch(saveSettings({ units: 'imperial' }));

  expect(getState().settings.units).toBe('imperial');
  expect(Object.fromEntries(storedSettings)).toEqual({ units: 'imperial' });
});

test('a change that cannot be stored is reported and not applied', async () => {
  const { dispatch, getState, services } = await startTestStore();
  jest
    .spyOn(services.settingsStorage, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));

  await dispatch(saveSettings({ units: 'imperial' }));

  expect(getState()).toMatchObject({
    settings: { units: 'metric' },
    toast: { message: "Couldn't save — try again" },
  });
});
