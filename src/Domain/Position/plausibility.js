import { getDistance } from 'geolib';
import { formatNumber } from '../../Utils/format';
import { clampNumber } from '../../Utils/numbers';
import { STATE_NAMES } from '../Project/states';
import { unwrapLongitude } from './coordinates';
import { STATE_BOUNDS } from './stateBounds';

// A project can cross a state line.
const MAX_DISTANCE_KM = 50;

const calculateDistanceKm = ({ lat, lon }, [west, south, east, north]) => {
  const nearest = {
    lat: clampNumber(lat, south, north),
    lon: unwrapLongitude(
      clampNumber(unwrapLongitude(lon, west), west, east),
      0,
    ),
  };
  return Math.round(getDistance({ lat, lon }, nearest) / 1000);
};

/**
 * Returns null if position is in or near the state. Otherwise { message, suggestedLon }, where
 * suggestedLon is the longitude with its sign changed, or null if that would not help.
 */
export const checkDistanceFromState = (position, state) => {
  const bounds = STATE_BOUNDS[state];
  const distanceKm = bounds ? calculateDistanceKm(position, bounds) : 0;
  if (distanceKm <= MAX_DISTANCE_KM) {
    return null;
  }
  const mirrored = { lat: position.lat, lon: -position.lon };
  const isSignWrong = calculateDistanceKm(mirrored, bounds) <= MAX_DISTANCE_KM;
  const distance = `${formatNumber(distanceKm)} km`;
  return {
    message: `This is far from the project, about ${distance} outside ${STATE_NAMES[state]}.`,
    suggestedLon: isSignWrong ? mirrored.lon : null,
  };
};
