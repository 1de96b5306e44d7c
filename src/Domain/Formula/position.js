import proj4 from 'proj4';
import { COMPASS_DIRECTIONS, toCompassDirection } from '../Position/compass';
import { roundOutput } from './rounding';

const UTM_ZONE_COUNT = 60;
const MIN_UTM_LATITUDE = -80;
const MAX_UTM_LATITUDE = 84;

const NO_UTM_COORDINATES = {
  coordinates: null,
  zone: null,
  hemisphere: null,
  eastingM: null,
  northingM: null,
  datum: null,
};

/** Projects without a datum shift, so the result is in the datum of lat and lon. */
const calculateUtmCoordinates = ({ lat, lon, datum = null }) => {
  if (
    ![lat, lon].every(Number.isFinite) ||
    lat < MIN_UTM_LATITUDE ||
    lat > MAX_UTM_LATITUDE ||
    Math.abs(lon) > 180
  ) {
    return NO_UTM_COORDINATES;
  }
  const zone = Math.min(Math.floor((lon + 180) / 6) + 1, UTM_ZONE_COUNT);
  const hemisphere = lat < 0 ? 'S' : 'N';
  const projection = `+proj=utm +datum=WGS84 +zone=${zone}${
    lat < 0 ? ' +south' : ''
  }`;
  const [eastingM, northingM] = proj4(projection, [lon, lat]).map(meters =>
    roundOutput(meters),
  );
  const coordinates = `Zone ${zone}${hemisphere}, ${eastingM} mE, ${northingM} mN`;
  return { coordinates, zone, hemisphere, eastingM, northingM, datum };
};

const calculateCompassDirection = ({ bearingDeg }) => ({
  direction: toCompassDirection(bearingDeg),
});

export const POSITION_FORMULAS = {
  utmCoordinates: {
    label: 'UTM coordinates',
    isLocation: true,
    inputs: [
      { key: 'lat', label: 'Latitude', type: 'number', unit: '°' },
      { key: 'lon', label: 'Longitude', type: 'number', unit: '°' },
      { key: 'datum', label: 'Datum', type: 'text', isOptional: true },
    ],
    outputs: [
      { key: 'coordinates', label: 'UTM', type: 'text' },
      { key: 'datum', label: 'Datum', type: 'text' },
      { key: 'zone', label: 'Zone', type: 'number' },
      {
        key: 'hemisphere',
        label: 'Hemisphere',
        type: 'choice',
        options: ['N', 'S'],
      },
      { key: 'eastingM', label: 'Easting', type: 'number', unit: 'm' },
      { key: 'northingM', label: 'Northing', type: 'number', unit: 'm' },
    ],
    calculate: calculateUtmCoordinates,
  },
  compassDirection: {
    label: 'Compass direction',
    inputs: [
      { key: 'bearingDeg', label: 'Bearing', type: 'number', unit: '°' },
    ],
    outputs: [
      {
        key: 'direction',
        label: 'Direction',
        type: 'choice',
        options: COMPASS_DIRECTIONS,
      },
    ],
    calculate: calculateCompassDirection,
  },
};
