import { normalizeMinusSign } from '../Form/parseNumber';

export const AXES = {
  lat: { label: 'Latitude', max: 90, hemispheres: 'NS', example: '38.5' },
  lon: { label: 'Longitude', max: 180, hemispheres: 'EW', example: '-121.4' },
};

const MIN_DECIMAL_COUNT = 6;
const MAX_DECIMAL_COUNT = 9;

const HEMISPHERE_NAME_PATTERN = /NORTH|SOUTH|EAST|WEST/g;
const COORDINATE_PATTERN = /^([NSEW]?)\s*([+-]?)\s*([\d.][^A-Z]*)([NSEW]?)$/;
// Keyboards substitute curly quotes for primes, and other rings for the degree sign.
const SEPARATOR_PATTERN = /[\s°º˚*'’‘′´`"”“″:]+|\b-\b/;
const COMPONENTS_PATTERN = /^(\d+ ){0,2}(\d+[.,]?\d*|\.\d+)$/;

export const roundDegrees = degrees =>
  Number(degrees.toFixed(MAX_DECIMAL_COUNT));

/**
 * Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds, with a sign or a
 * hemisphere. axis is 'lat' or 'lon'. Returns { value } or { error }.
 */
export const parseCoordinate = (typedText, axis) => {
  const { label, max, hemispheres, example } = AXES[axis];
  const text = normalizeMinusSign(typedText)
    .trim()
    .toUpperCase()
    .replace(HEMISPHERE_NAME_PATTERN, name => name[0]);
  if (text === '') {
    return { error: `${label} is required` };
  }
  const [, prefix, sign, body = '', suffix] =
    COORDINATE_PATTERN.exec(text) ?? [];
  const components = body.split(SEPARATOR_PATTERN).filter(Boolean);
  if (!COMPONENTS_PATTERN.test(components.join(' ')) || (prefix && suffix)) {
    return {
      error: `Type decimal degrees, such as ${example}, or degrees, minutes and seconds`,
    };
  }
  const [positive, negative] = hemispheres;
  const hemisphere = prefix || suffix;
  if (!hemispheres.includes(hemisphere)) {
    return {
      error: `${label} is ${positive} or ${negative}, not ${hemisphere}`,
    };
  }
  if (sign && hemisphere === (sign === '-' ? positive : negative)) {
    return { error: `${sign} and ${hemisphere} disagree. Remove one` };
  }
  const [degrees, minutes = 0, seconds = 0] = components.map(component =>
    Number(component.replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60) {
    return { error: 'Minutes and seconds must be under 60' };
  }
  const magnitude =
    components.length > 1
      ? roundDegrees(degrees + minutes / 60 + seconds / 3600)
      : degrees;
  if (magnitude > max) {
    return { error: `${label} must be between -${max} and ${max}` };
  }
  const isNegative = sign === '-' || hemisphere === negative;
  return { value: isNegative ? -magnitude : magnitude };
};

/** Returns { lat, lon } as texts if pastedText, as copied from a map, holds both. Otherwise null. */
export const splitCoordinatePair = pastedText => {
  const text = pastedText.replace(/[()]/g, '');
  // "78 30 W" is one longitude, although it also splits into 78 and "30 W".
  if (Object.keys(AXES).some(axis => !parseCoordinate(text, axis).error)) {
    return null;
  }
  const pairs = [...text.matchAll(/[\s,;]+/g)]
    .map(match => ({
      lat: text.slice(0, match.index).trim(),
      lon: text.slice(match.index + match[0].length).trim(),
    }))
    .filter(
      ({ lat, lon }) =>
        !parseCoordinate(lat, 'lat').error &&
        !parseCoordinate(lon, 'lon').error,
    );
  return pairs.length === 1 ? pairs[0] : null;
};

/** Shows six decimals, or up to nine for a typed or receiver position, where they are significant. */
export const formatDegrees = (degrees, source) => {
  const isPrecise = source === 'external' || source === 'manual';
  const text = isPrecise
    ? degrees.toFixed(MAX_DECIMAL_COUNT).replace(/0{1,3}$/, '')
    : degrees.toFixed(MIN_DECIMAL_COUNT);
  return text.replace('-', '\u2212');
};

export const formatCoordinates = ({ lat, lon, source }) =>
  `${formatDegrees(lat, source)}, ${formatDegrees(lon, source)}`;

/** Returns lon, shifted by whole turns to within 180 degrees of referenceLon. */
export const unwrapLongitude = (lon, referenceLon) =>
  lon - 360 * Math.round((lon - referenceLon) / 360);
