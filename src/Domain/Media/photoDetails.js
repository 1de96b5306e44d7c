import moment from 'moment';
import { moveItem } from '../../Utils/collections';
import { TEMPORAL_FORMATS } from '../Form/fieldTypes';
import { validateNumber } from '../Form/validateField';
import { isEmptyValue } from '../Form/values';
import {
  COMPASS_DIRECTIONS,
  SECTOR_DEGREES,
  toCompassDirection,
} from '../Position/compass';
import { formatCoordinates } from '../Position/coordinates';

export const MAX_CAPTION_LENGTH = 1000;

const BEARING_RULES = { label: 'Bearing', min: 0, max: 360, isInteger: true };

export const DIRECTION_OPTIONS = COMPASS_DIRECTIONS.map((label, index) => ({
  label,
  value: index * SECTOR_DEGREES,
}));

/** Returns the option of DIRECTION_OPTIONS nearest to bearingDeg, or null for no bearing. */
export const findDirection = bearingDeg =>
  DIRECTION_OPTIONS.find(
    ({ label }) => label === toCompassDirection(bearingDeg),
  ) ?? null;

/** Returns { bearingDeg, error } for the value of a number input. 360 is stored as 0. */
export const parseBearing = value => {
  const error = value === null ? null : validateNumber(BEARING_RULES, value);
  return { bearingDeg: value === null || error ? null : value % 360, error };
};

export const formatDirection = ({ bearingDeg }) =>
  isEmptyValue(bearingDeg)
    ? null
    : `Facing ${toCompassDirection(bearingDeg)} (${bearingDeg}°)`;

// parseZone keeps the clock time at which the photo was taken, wherever it is read.
export const formatTakenAt = ({ takenAt }) =>
  takenAt
    ? moment.parseZone(takenAt).format(TEMPORAL_FORMATS.dateTime.displayed)
    : 'No time recorded';

export const formatPhotoPosition = photo =>
  isEmptyValue(photo.lat) ? 'No position recorded' : formatCoordinates(photo);

/** Returns ids with id moved by offset. */
export const moveId = (ids, id, offset) =>
  moveItem(ids, ids.indexOf(id), ids.indexOf(id) + offset);
