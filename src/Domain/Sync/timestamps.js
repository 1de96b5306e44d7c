export const EPOCH = '1970-01-01T00:00:00.000Z';

const MAX_CLOCK_OFFSET_MS = 10 * 60 * 1000;

/** Returns an edit's updatedAt, which is later than previousUpdatedAt even on a slow clock. */
export const calculateUpdatedAt = (
  previousUpdatedAt = EPOCH,
  now = Date.now(),
) => new Date(Math.max(now, Date.parse(previousUpdatedAt) + 1)).toISOString();

export const isClockWrong = clockOffsetMs =>
  Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS;
