export const COMPASS_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
export const SECTOR_DEGREES = 360 / COMPASS_DIRECTIONS.length;

/** Returns the one of COMPASS_DIRECTIONS nearest to bearingDeg, or null for no bearing. */
export const toCompassDirection = bearingDeg =>
  Number.isFinite(bearingDeg)
    ? COMPASS_DIRECTIONS.at(
        Math.round(bearingDeg / SECTOR_DEGREES) % COMPASS_DIRECTIONS.length,
      )
    : null;
