import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AppServices } from '../services/AppServices';
import { createDatabaseSession, type DatabaseSession } from './databaseSession';
import { recordsSlice } from './recordsSlice';
import { restoreSlice } from './restoreSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';
import { undoSlice } from './undoSlice';

const reducer = combineSlices(
  recordsSlice,
  restoreSlice,
  sessionSlice,
  settingsSlice,
  toastSlice,
  undoSlice,
);

export interface ThunkContext {
  services: AppServices;
  databaseSession: DatabaseSession;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: AppServices): AppStore {
  const context: ThunkContext = {
    services,
    databaseSession: createDatabaseSession(services),
  };
  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks traverse every row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
