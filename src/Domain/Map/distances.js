import {
  getCompassDirection,
  getGreatCircleBearing,
  getDistance,
} from 'geolib';
import { formatNumber } from '../../Utils/format';
import { METERS_PER_FOOT } from '../../Utils/units';

const FEET_PER_MILE = 5280;
const MAX_SCALE_BAR_WIDTH = 110;
const SCALE_STEPS = [5, 2, 1];
// Each system's units, largest first.
const UNIT_SYSTEMS = [
  [
    { symbol: 'km', meters: 1000 },
    { symbol: 'm', meters: 1 },
  ],
  [
    { symbol: 'mi', meters: FEET_PER_MILE * METERS_PER_FOOT },
    { symbol: 'ft', meters: METERS_PER_FOOT },
  ],
];

const chooseUnit = (units, meters) =>
  units.find(unit => meters >= unit.meters) ?? units.at(-1);

/** Returns the metric and the US scale bar, each { label, width }, for a round distance. */
export const calculateScaleBars = metersPerPoint =>
  UNIT_SYSTEMS.map(units => {
    const maxMeters = MAX_SCALE_BAR_WIDTH * metersPerPoint;
    const unit = chooseUnit(units, maxMeters);
    const maxLength = maxMeters / unit.meters;
    const magnitude = 10 ** Math.floor(Math.log10(maxLength));
    const length =
      magnitude *
      (SCALE_STEPS.find(step => step * magnitude <= maxLength) ?? 1);
    return {
      label: `${formatNumber(length)} ${unit.symbol}`,
      width: (length * unit.meters) / metersPerPoint,
    };
  });

/** Returns, for example, "142 m away · 48° NE". The bearing is from true north. */
export const describeCourse = (origin, destination) => {
  const meters = getDistance(origin, destination, 0.1);
  if (meters === 0) {
    return 'At your position';
  }
  const unit = chooseUnit(UNIT_SYSTEMS[0], meters);
  const length = meters / unit.meters;
  const roundedLength = Number(length.toFixed(length < 10 ? 1 : 0));
  const bearing = Math.round(getGreatCircleBearing(origin, destination)) % 360;
  const direction = getCompassDirection(
    origin,
    destination,
    getGreatCircleBearing,
  );
  return `${formatNumber(roundedLength)} ${
    unit.symbol
  } away · ${bearing}° ${direction}`;
};
