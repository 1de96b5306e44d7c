/** An expected failure. Its message is written for the user, and it is not a crash. */
export class UserError extends Error {}

const STORAGE_FULL_MESSAGE = 'Storage full, not saved';

// SQLite, Android and iOS each word this failure differently.
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

export const isStorageFull = error => STORAGE_FULL_PATTERN.test(error.message);

export const isExpectedError = error =>
  error instanceof UserError || isStorageFull(error);

/** Returns the sentence that tells the user why an operation failed. */
export const describeError = error => {
  if (error instanceof UserError) {
    return error.message;
  }
  return isStorageFull(error)
    ? STORAGE_FULL_MESSAGE
    : `Something went wrong on this phone (${error.message})`;
};
