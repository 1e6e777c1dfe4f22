import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getDefaultSettings, type Settings } from '../domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: getDefaultSettings(true),
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
