import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppNavigator } from './src/AppNavigator';
import { AppShell } from './src/Component/Startup/AppShell';
import { DeviceContext } from './src/Context/DeviceContext';
import { localApi } from './src/Redux/localApi';
import { createStore } from './src/Redux/store';

export const App = ({ device }) => {
  const [store] = useState(() => createStore(device));
  // The cache's removal timers would otherwise keep the store alive for minutes after unmounting.
  useEffect(() => () => store.dispatch(localApi.util.resetApiState()), [store]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <Provider store={store}>
              <AppShell>
                <AppNavigator />
              </AppShell>
            </Provider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
