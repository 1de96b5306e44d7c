import moment from 'moment';
import { TEMPORAL_FORMATS } from '../Form/fieldTypes';
import { roundOutput } from './rounding';

const DATE_FORMAT = TEMPORAL_FORMATS.date.stored;
const MINUTES_PER_DAY = 24 * 60;

/**
 * Reads the site-local day of a stored date or date-time. The result is in UTC, so that neither the
 * phone's time zone nor daylight saving time can move it. A missing value gives an invalid moment.
 */
export const parseDay = value =>
  moment.utc((value ?? '').slice(0, DATE_FORMAT.length), DATE_FORMAT, true);

/** Returns day as a stored date, or null if it is invalid. */
export const toStoredDate = day =>
  day.isValid() ? day.format(DATE_FORMAT) : null;

/** Returns the stored date that is duration, such as { days: 7 }, after date. */
export const addToDate = (date, duration) =>
  duration ? toStoredDate(parseDay(date).add(duration)) : null;

const parseTime = time =>
  moment.utc(time ?? '', TEMPORAL_FORMATS.time.stored, true);

/** An endTime before startTime is on the next day. */
const calculateDurationHours = ({ startTime, endTime }) => {
  const minuteCount = parseTime(endTime).diff(parseTime(startTime), 'minutes');
  return {
    hours: roundOutput(
      ((minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY) / 60,
      2,
    ),
  };
};

const calculateExpirationDate = ({ startDate, validDays }) => ({
  expirationDate: Number.isInteger(validDays)
    ? addToDate(startDate, { days: validDays })
    : null,
});

export const CALENDAR_FORMULAS = {
  durationHours: {
    label: 'Hours between two times',
    inputs: [
      { key: 'startTime', label: 'Start time', type: 'time' },
      { key: 'endTime', label: 'End time', type: 'time' },
    ],
    outputs: [{ key: 'hours', label: 'Hours', type: 'number', unit: 'h' }],
    calculate: calculateDurationHours,
  },
  expirationDate: {
    label: 'Expiration date',
    inputs: [
      { key: 'startDate', label: 'Start date', type: 'date' },
      { key: 'validDays', label: 'Days valid', type: 'number' },
    ],
    outputs: [
      { key: 'expirationDate', label: 'Expiration date', type: 'date' },
    ],
    calculate: calculateExpirationDate,
  },
};
