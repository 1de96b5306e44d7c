import Toast from 'react-native-toast-message';

const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 7000;

let actionExpiresAt = 0;

/** Returns whether a toast is offering an action, which a toast for background work must not hide. */
export const isToastActionPending = () => Date.now() < actionExpiresAt;

/** action is an optional { label, onPress }, such as Undo. */
export const showToast = (message, action) => {
  actionExpiresAt = action ? Date.now() + LONG_VISIBILITY_MS : 0;
  Toast.show({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime: action ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
};

export const showErrorToast = message =>
  Toast.show({
    type: 'error',
    text1: message,
    props: {},
    visibilityTime: LONG_VISIBILITY_MS,
  });
