import { isStorageFull, UserError } from '../Utils/errors';

/** Returns the error to throw for a picked file that the system did not deliver. */
export const toUnreadableFileError = (name, error) =>
  isStorageFull(error)
    ? error
    : new UserError(
        `${name} could not be read. If it is in cloud storage, download it to this phone first.`,
      );
