import { useCallback, useRef } from 'react';
import { showErrorToast } from '../Utils/toast';

/**
 * Returns [runCommand, isRunning] for a mutation endpoint. runCommand(argument, onSuccess) shows a
 * failure as a toast, and ignores a second tap while the first is running.
 */
export const useCommand = endpoint => {
  const [trigger, { isLoading }] = endpoint.useMutation();
  const isRunningRef = useRef(false);

  const runCommand = useCallback(
    async (argument, onSuccess) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      const { data, error } = await trigger(argument);
      isRunningRef.current = false;
      if (error) {
        showErrorToast(error.message);
      } else {
        onSuccess?.(data);
      }
    },
    [trigger],
  );

  return [runCommand, isLoading];
};
