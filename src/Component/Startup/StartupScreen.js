import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorState } from '../../Control/EmptyState';
import { Header } from '../../Control/Header';
import { Mark } from '../../Control/Mark';
import { Screen } from '../../Control/Screen';
import { selectSession } from '../../Redux/sessionSlice';
import { startApp } from '../../Redux/sessionThunks';
import { createStyles } from '../../Themes/theme';

/** Continues the native launch screen until the cached session has opened or failed to. */
export const StartupScreen = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { error } = useSelector(selectSession);
  if (error) {
    return (
      <Screen>
        <Header title="Tussock" />
        <ErrorState
          title="Tussock could not start"
          message={error.message}
          onRetry={() => dispatch(startApp())}
        />
      </Screen>
    );
  }
  return (
    <View style={styles.launchScreen}>
      <Mark size={96} />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  launchScreen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
