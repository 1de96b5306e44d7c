import { createSlice } from '@reduxjs/toolkit';
import { writeSettings } from '../Controller/SettingsController';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    serverUrl: null,
    email: '',
    theme: 'system',
    gnssSource: 'device',
    gnssDatum: 'WGS84',
  },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = state => state.settings;

export const updateSettings =
  changes =>
  (dispatch, getState, { device }) => {
    dispatch(settingsChanged(changes));
    return writeSettings(device, selectSettings(getState()));
  };
