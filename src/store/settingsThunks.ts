import {
  getDefaultSettings,
  parseSettings,
  SETTING_KEYS,
  type Settings,
} from '../domain/settings';
import type { WriteThunk } from './commitWrite';
import { settingsLoaded } from './sessionSlice';
import { settingsChanged } from './settingsSlice';
import type { AppThunk } from './store';
import { showWriteFailure } from './toastSlice';

export function loadSettings(): AppThunk<Promise<void>> {
  return async (
    dispatch,
    _getState,
    { services: { settingsStorage, locale, logError } },
  ) => {
    const entries = await Promise.all(
      SETTING_KEYS.map(async key => [
        key,
        await settingsStorage
          .getItem(key)
          .catch(error => logError('loadSettings', error)),
      ]),
    );
    dispatch(
      settingsChanged(
        parseSettings(
          Object.fromEntries(entries),
          getDefaultSettings(locale.usesMetricSystem),
        ),
      ),
    );
    dispatch(settingsLoaded());
  };
}

export function saveSettings(changes: Partial<Settings>): WriteThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      for (const [key, value] of Object.entries(changes)) {
        await services.settingsStorage.setItem(key, value);
        dispatch(settingsChanged({ [key]: value }));
      }
      return true;
    } catch (error) {
      services.logError('saveSettings', error);
      dispatch(showWriteFailure());
      return false;
    }
  };
}

/** Rejects when the storage does. */
export function resetSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await Promise.all(
      SETTING_KEYS.map(key => services.settingsStorage.removeItem(key)),
    );
    await dispatch(loadSettings());
  };
}
