const SETTINGS_KEY = 'settings';

const getLastSyncKey = user => `lastSyncedAt:${user.id}`;

/** Returns the settings stored on this phone, which all of its users share. */
export const readSettings = async device =>
  JSON.parse((await device.storage.getItem(SETTINGS_KEY)) ?? '{}');

export const writeSettings = (device, settings) =>
  device.storage.setItem(SETTINGS_KEY, JSON.stringify(settings));

/** Returns the time of the last complete sync. It is for display; the pull cursor is in SQLite. */
export const readLastSyncTime = ({ device, user }) =>
  device.storage.getItem(getLastSyncKey(user));

export const writeLastSyncTime = ({ device, user }, timestamp) =>
  device.storage.setItem(getLastSyncKey(user), timestamp);
