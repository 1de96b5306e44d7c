import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // status is 'starting', 'signedIn', 'signedOut' or 'failed'. user outlives a sign-out, because
  // the screens that read it unmount only afterward.
  initialState: {
    status: 'starting',
    user: null,
    isExpired: false,
    error: null,
  },
  reducers: {
    sessionStarted: (state, { payload: user }) => ({
      status: 'signedIn',
      user,
      isExpired: false,
      error: null,
    }),
    sessionEnded: (state, { payload }) => ({
      ...state,
      status: 'signedOut',
      isExpired: payload.isExpired,
    }),
    startupFailed: (state, { payload: error }) => ({
      ...state,
      status: 'failed',
      error,
    }),
    userChanged: (state, { payload: user }) => {
      state.user = user;
    },
  },
});

export const { sessionStarted, sessionEnded, startupFailed, userChanged } =
  sessionSlice.actions;

export const selectSession = state => state.session;
export const selectUser = state => state.session.user;
