import Toast from 'react-native-toast-message';

const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 7000;

/** action is an optional { label, onPress }, such as Undo. */
export const showToast = (message, action) =>
  Toast.show({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime: action ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });

export const showErrorToast = message =>
  Toast.show({
    type: 'error',
    text1: message,
    props: {},
    visibilityTime: LONG_VISIBILITY_MS,
  });

export const hideToast = () => Toast.hide();
