import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Keeps the screen open while isBusy, because closing the camera aborts a capture. It then leaves
 * as the user asked, unless hasFailed, so that they see the error.
 */
export const useDeferredExit = ({ isBusy, hasFailed }) => {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState(null);

  usePreventRemove(isBusy, ({ data }) => setDeferredAction(data.action));

  useEffect(() => {
    if (deferredAction && !isBusy) {
      setDeferredAction(null);
      if (!hasFailed) {
        navigation.dispatch(deferredAction);
      }
    }
  }, [deferredAction, hasFailed, isBusy, navigation]);
};
