import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Screen } from '../../Control/Screen';

/** Replaces a screen whose subject is gone, and goes back once that screen is on top. */
export const ClosingScreen = () => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation]);

  return <Screen />;
};
