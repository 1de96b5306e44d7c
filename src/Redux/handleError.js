import { describeError, isExpectedError } from '../Utils/errors';

/** Reports an unexpected error, and returns { message, status } for a screen to show. */
export const handleError = (device, error) => {
  if (!isExpectedError(error)) {
    device.crashReporter.recordError(error);
  }
  return { message: describeError(error), status: error.status ?? null };
};
