import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const isForeground = () => AppState.currentState !== 'background';

export const useIsForeground = () =>
  useSyncExternalStore(subscribeToAppState, isForeground);
