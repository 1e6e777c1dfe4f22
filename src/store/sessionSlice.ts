import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../domain/entities';

export type DatabaseStatus = 'opening' | 'ready' | 'failed' | 'newerSchema';

/** State that lasts until the app quits. */
interface SessionState {
  areSettingsLoaded: boolean;
  /** The result of the latest finished attempt: a retry does not return it to `opening`. */
  databaseStatus: DatabaseStatus;
  openFailureCount: number;
  today: LocalDate;
  /** The waypoint editor's km | m switch. */
  isDistanceTypedInMetres: boolean;
}

const initialState: SessionState = {
  areSettingsLoaded: false,
  databaseStatus: 'opening',
  openFailureCount: 0,
  today: '',
  isDistanceTypedInMetres: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    settingsLoaded(state) {
      state.areSettingsLoaded = true;
    },
    databaseOpenFinished(
      state,
      { payload: status }: PayloadAction<DatabaseStatus>,
    ) {
      state.databaseStatus = status;
      state.openFailureCount =
        status === 'failed' ? state.openFailureCount + 1 : 0;
    },
    clockRead(state, { payload: today }: PayloadAction<LocalDate>) {
      state.today = today;
    },
    distanceInputUnitChanged(
      state,
      { payload: isInMetres }: PayloadAction<boolean>,
    ) {
      state.isDistanceTypedInMetres = isInMetres;
    },
  },
});

export const {
  settingsLoaded,
  databaseOpenFinished,
  clockRead,
  distanceInputUnitChanged,
} = sessionSlice.actions;
