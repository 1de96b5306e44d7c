import {
  closeSession,
  openSession,
  requestCredentials,
} from '../Controller/SessionController';
import {
  readLastSyncTime,
  readSettings,
} from '../Controller/SettingsController';
import { handleError } from './handleError';
import { localApi } from './localApi';
import { flushOpenSurvey, refreshOpenSurvey } from './openSurveyThunks';
import { sessionEnded, sessionStarted, startupFailed } from './sessionSlice';
import {
  selectSettings,
  settingsChanged,
  updateSettings,
} from './settingsSlice';
import { lastSyncTimeLoaded } from './syncSlice';
import { cancelScheduledSync, scheduleSync } from './syncThunks';

/** Ends the session. Unsynced work stays in the user's database. */
export const signOut =
  ({ isExpired = false } = {}) =>
  async (dispatch, getState, services) => {
    await dispatch(flushOpenSurvey());
    const { session } = services;
    if (!session) {
      return;
    }
    dispatch(cancelScheduledSync());
    dispatch(sessionEnded({ isExpired }));
    services.session = null;
    await closeSession(session);
  };

const startSession = credentials => async (dispatch, getState, services) => {
  const session = await openSession(services.device, credentials, () => {
    if (services.session === session) {
      dispatch(signOut({ isExpired: true }));
    }
  });
  session.database.subscribe(({ tables, hasLocalEdit }) => {
    if (services.session !== session) {
      return;
    }
    dispatch(localApi.util.invalidateTags([...tables]));
    if (hasLocalEdit) {
      dispatch(scheduleSync());
    } else {
      dispatch(refreshOpenSurvey(tables));
    }
  });
  services.session = session;
  // On iOS the credentials outlive a reinstall, and the settings do not.
  dispatch(
    settingsChanged({
      serverUrl: session.serverUrl,
      email: session.user.email,
    }),
  );
  dispatch(localApi.util.resetApiState());
  dispatch(lastSyncTimeLoaded(await readLastSyncTime(session)));
  dispatch(sessionStarted(session.user));
};

/** Loads the settings and resumes the cached session, without the network. */
export const startApp =
  () =>
  async (dispatch, getState, { device }) => {
    try {
      dispatch(
        settingsChanged({
          serverUrl: device.defaultServerUrl,
          ...(await readSettings(device)),
        }),
      );
      const credentials = await device.keychain.readCredentials();
      await dispatch(
        credentials
          ? startSession(credentials)
          : sessionEnded({ isExpired: false }),
      );
    } catch (error) {
      dispatch(startupFailed(handleError(device, error)));
    }
  };

/** Resolves to { error }, which is null on success. */
export const signIn =
  ({ email, password }) =>
  async (dispatch, getState, { device }) => {
    try {
      const { serverUrl } = selectSettings(getState());
      const credentials = await requestCredentials(device, {
        serverUrl,
        email,
        password,
      });
      await dispatch(updateSettings({ email: credentials.user.email }));
      await dispatch(startSession(credentials));
      return { error: null };
    } catch (error) {
      return { error: handleError(device, error) };
    }
  };
