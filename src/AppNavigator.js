import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { screensEnabled } from 'react-native-screens';
import { useSelector } from 'react-redux';
import { CAPTURE_SCREENS } from './Component/Capture/screens';
import { MAP_SCREENS } from './Component/Map/screens';
import { PROJECT_SCREENS } from './Component/Project/screens';
import { REPORT_SCREENS } from './Component/Report/screens';
import { SETTINGS_SCREENS } from './Component/Settings/screens';
import { SignInScreen } from './Component/SignIn/SignInScreen';
import { SPECIES_SCREENS } from './Component/Species/screens';
import { BackgroundTasks } from './Component/Startup/BackgroundTasks';
import { StartupScreen } from './Component/Startup/StartupScreen';
import { SURVEY_SCREENS } from './Component/Survey/screens';
import { SYNC_SCREENS } from './Component/Sync/screens';
import { TEMPLATE_SCREENS } from './Component/Template/screens';
import { WETLAND_SCREENS } from './Component/Wetland/screens';
import { selectSession } from './Redux/sessionSlice';
import { useColorMode, useColors } from './Themes/theme';

const Stack = createStackNavigator();

// In any other headerMode, each card has a header container and is laid out again when it is covered.
const SCREEN_OPTIONS = { headerShown: false, headerMode: 'float' };
const DOCUMENT_TITLE = { enabled: false };

// Each value returns the screen's component, so that its modules load when it first opens.
const SCREENS = {
  ...PROJECT_SCREENS,
  ...SURVEY_SCREENS,
  ...CAPTURE_SCREENS,
  ...SPECIES_SCREENS,
  ...WETLAND_SCREENS,
  ...MAP_SCREENS,
  ...TEMPLATE_SCREENS,
  ...REPORT_SCREENS,
  ...SYNC_SCREENS,
  ...SETTINGS_SCREENS,
};

const SignedInStack = () => {
  const { background } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useColorMode() === 'dark',
    colors: { ...DefaultTheme.colors, background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      <BackgroundTasks />
      <Stack.Navigator
        initialRouteName="Projects"
        detachInactiveScreens={screensEnabled()}
        screenOptions={SCREEN_OPTIONS}
      >
        {Object.entries(SCREENS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export const AppNavigator = () => {
  const { status } = useSelector(selectSession);
  if (status === 'signedIn') {
    return <SignedInStack />;
  }
  return status === 'signedOut' ? <SignInScreen /> : <StartupScreen />;
};
