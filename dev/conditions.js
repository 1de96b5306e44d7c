/** The simulated phone's conditions. The panel and the end-to-end tests set them; stand-ins read them. */

const STORAGE_KEY = 'previewConditions';
const CHANGE_EVENTS = ['storage', 'online', 'offline'];

export const CONDITION_CONTROLS = {
  isOffline: { label: 'Offline', initialValue: false },
  isStorageFull: { label: 'Storage full', initialValue: false },
  isDatabaseFailing: { label: 'Database failing', initialValue: false },
  isCameraDenied: { label: 'Camera denied', initialValue: false },
  isPhotoLibraryDenied: { label: 'Photo library denied', initialValue: false },
  isLocationDenied: { label: 'Location denied', initialValue: false },
  isSearching: { label: 'No fix yet', initialValue: false },
  isReceiverConnected: { label: 'External receiver', initialValue: false },
  lat: { label: 'Latitude', initialValue: 38.412706 },
  lon: { label: 'Longitude', initialValue: -121.384519 },
  accuracyM: { label: 'Accuracy (m)', initialValue: 2.4 },
  fixAgeSeconds: { label: 'Fix age (s)', initialValue: 0 },
};

export const getConditions = () => ({
  ...Object.fromEntries(
    Object.entries(CONDITION_CONTROLS).map(([name, control]) => [
      name,
      control.initialValue,
    ]),
  ),
  ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
});

export const setConditions = changes => {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...getConditions(), ...changes }),
  );
  // The browser sends this event only to other documents.
  window.dispatchEvent(new Event('storage'));
};

export const subscribeToConditions = listener => {
  CHANGE_EVENTS.forEach(name => window.addEventListener(name, listener));
  return () =>
    CHANGE_EVENTS.forEach(name => window.removeEventListener(name, listener));
};
