// In degrees, about 300 m.
const MIN_SITE_SPAN = 0.003;
const MAX_SITE_GROWTH = 2;

const visitCoordinates = (coordinates, visitPosition) => {
  if (typeof coordinates[0] === 'number') {
    visitPosition(coordinates);
  } else {
    coordinates.forEach(child => visitCoordinates(child, visitPosition));
  }
};

/** Calls visitPosition([lon, lat]) for each vertex of a GeoJSON geometry. */
export const visitGeometry = (geometry, visitPosition) => {
  if (geometry.type === 'GeometryCollection') {
    geometry.geometries.forEach(part => visitGeometry(part, visitPosition));
  } else {
    visitCoordinates(geometry.coordinates, visitPosition);
  }
};

/** Returns the bounds around every entry of boundsList that is not null, or null if none is left. */
export const mergeBounds = boundsList =>
  boundsList.reduce(
    (merged, bounds) =>
      merged && bounds
        ? [
            Math.min(merged[0], bounds[0]),
            Math.min(merged[1], bounds[1]),
            Math.max(merged[2], bounds[2]),
            Math.max(merged[3], bounds[3]),
          ]
        : merged ?? bounds ?? null,
    null,
  );

/** Returns the bounds of positions, each { lat, lon }, or null if there are none. */
export const calculatePositionBounds = positions =>
  mergeBounds(positions.map(({ lat, lon }) => [lon, lat, lon, lat]));

/** Returns the bounds of GeoJSON features, or null if there are none. */
export const calculateFeatureBounds = features => {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  const extendBounds = position => {
    west = Math.min(west, position[0]);
    south = Math.min(south, position[1]);
    east = Math.max(east, position[0]);
    north = Math.max(north, position[1]);
  };
  features.forEach(feature => visitGeometry(feature.geometry, extendBounds));
  return features.length > 0 ? [west, south, east, north] : null;
};

export const containsPosition = (bounds, { lat, lon }) =>
  lon >= bounds[0] && lat >= bounds[1] && lon <= bounds[2] && lat <= bounds[3];

const measureSpan = ([west, south, east, north]) =>
  Math.max(east - west, north - south);

/**
 * Returns the bounds of a project's surveys, widened to each layer that is not much larger, such as
 * a study area but not a county's parcels. Without surveys, returns the bounds of all the layers.
 */
export const chooseSiteBounds = (surveyBounds, layerBoundsList) => {
  if (!surveyBounds) {
    return mergeBounds(layerBoundsList);
  }
  const maxSpan =
    MAX_SITE_GROWTH * Math.max(MIN_SITE_SPAN, measureSpan(surveyBounds));
  return mergeBounds([
    surveyBounds,
    ...layerBoundsList.filter(
      bounds => measureSpan(mergeBounds([surveyBounds, bounds])) <= maxSpan,
    ),
  ]);
};
