import NetInfo from '@react-native-community/netinfo';

// On iOS the reachability probe would request a Google URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls listener(isOnline) now and on each change. An unknown state counts as online. */
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
