import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Disables the iOS swipe-back gesture while the caller is mounted. A drag that starts within 50
 * points of the left edge would otherwise close the screen instead of reaching its content.
 */
export const useDisableSwipeBack = () => {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);
};
