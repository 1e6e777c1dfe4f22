import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../domain/entities';
import { changeCommitted } from './recordsSlice';

export type DatabaseStatus = 'opening' | 'ready' | 'failed' | 'newerSchema';

/** The waypoint editor's two switches. */
export interface DistanceInput {
  isInMetres: boolean;
  isFromPrevious: boolean;
}

export const DEFAULT_DISTANCE_INPUT: DistanceInput = {
  isInMetres: false,
  isFromPrevious: false,
};

/** State that lasts until the app quits. */
interface SessionState {
  areSettingsLoaded: boolean;
  /** The result of the latest finished attempt: a retry does not return it to `opening`. */
  databaseStatus: DatabaseStatus;
  openFailureCount: number;
  today: LocalDate;
  distanceInput: DistanceInput;
  /** The exports in the app's cache. */
  cachedExportNames: string[];
  /** Counts the writes that added or changed a route. */
  routeWriteCount: number;
}

const initialState: SessionState = {
  areSettingsLoaded: false,
  databaseStatus: 'opening',
  openFailureCount: 0,
  today: '',
  distanceInput: DEFAULT_DISTANCE_INPUT,
  cachedExportNames: [],
  routeWriteCount: 0,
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
    cachedExportsFound(state, { payload: names }: PayloadAction<string[]>) {
      state.cachedExportNames = Array.from(
        new Set([...state.cachedExportNames, ...names]),
      );
    },
    cachedExportDeleted(state, { payload: name }: PayloadAction<string>) {
      state.cachedExportNames = state.cachedExportNames.filter(
        other => other !== name,
      );
    },
    distanceInputChanged(
      state,
      { payload }: PayloadAction<Partial<DistanceInput>>,
    ) {
      Object.assign(state.distanceInput, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(changeCommitted, (state, { payload }) => {
      if (payload.added?.routes?.length) {
        state.routeWriteCount += 1;
      }
    }),
});

export const {
  settingsLoaded,
  databaseOpenFinished,
  clockRead,
  cachedExportsFound,
  cachedExportDeleted,
  distanceInputChanged,
} = sessionSlice.actions;
