import moment from 'moment';
import { validateNumber } from '../Form/validateField';
import { isEmptyValue } from '../Form/values';
import { formatCoordinates } from '../Position/coordinates';

export const MAX_CAPTION_LENGTH = 1000;

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const SECTOR_DEGREES = 360 / COMPASS_POINTS.length;
const BEARING_RULES = { label: 'Bearing', min: 0, max: 360, isInteger: true };

export const DIRECTION_OPTIONS = COMPASS_POINTS.map((label, index) => ({
  label,
  value: index * SECTOR_DEGREES,
}));

/** Returns the option of DIRECTION_OPTIONS nearest to bearingDeg, or null for no bearing. */
export const findDirection = bearingDeg =>
  isEmptyValue(bearingDeg)
    ? null
    : DIRECTION_OPTIONS[
        Math.round(bearingDeg / SECTOR_DEGREES) % COMPASS_POINTS.length
      ];

/** Returns { bearingDeg, error } for the value of a number input. 360 is stored as 0. */
export const parseBearing = value => {
  const error = value === null ? null : validateNumber(BEARING_RULES, value);
  return { bearingDeg: value === null || error ? null : value % 360, error };
};

export const formatDirection = ({ bearingDeg }) =>
  isEmptyValue(bearingDeg)
    ? null
    : `Facing ${findDirection(bearingDeg).label} (${bearingDeg}°)`;

// parseZone keeps the clock time at which the photo was taken, wherever it is read.
export const formatTakenAt = ({ takenAt }) =>
  takenAt
    ? moment.parseZone(takenAt).format('MMM D, YYYY, h:mm A')
    : 'No time recorded';

export const formatPhotoPosition = photo =>
  isEmptyValue(photo.lat) ? 'No position recorded' : formatCoordinates(photo);

/** Returns ids with id moved by offset. */
export const moveId = (ids, id, offset) =>
  ids.filter(other => other !== id).toSpliced(ids.indexOf(id) + offset, 0, id);
