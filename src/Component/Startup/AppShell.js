import { ThemeProvider } from '@rneui/themed';
import { useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../../Context/DeviceContext';
import { ToastHost } from '../../Control/ToastHost';
import { startApp } from '../../Redux/sessionThunks';
import { selectSettings } from '../../Redux/settingsSlice';
import { connectionChanged } from '../../Redux/syncSlice';
import { THEMES } from '../../Themes/theme';
import { ErrorBoundary } from './ErrorBoundary';

/** Starts the app, follows the network state, and applies the theme to children. */
export const AppShell = ({ children }) => {
  const dispatch = useDispatch();
  const { network, crashReporter } = useDevice();
  const systemMode = useColorScheme();
  const themeSetting = useSelector(state => selectSettings(state).theme);

  useEffect(
    () => network.subscribe(isOnline => dispatch(connectionChanged(isOnline))),
    [dispatch, network],
  );

  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);

  return (
    <ThemeProvider
      theme={THEMES[themeSetting] ?? THEMES[systemMode] ?? THEMES.light}
    >
      <StatusBar barStyle="light-content" />
      <ErrorBoundary onError={crashReporter.recordError}>
        {children}
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
};
