import { convertFeatures } from './convertFeatures';
import { createPositionConverter } from './coordinateSystems';
import { readGeoJson } from './readGeoJson';

/**
 * Returns { features, skippedCount } for GeoJSON text, in longitude and latitude, or throws a
 * UserError with the cause. It runs in one pass the steps that an import runs in cancelable slices.
 */
export const parseLayer = text => {
  const { sourceFeatures, crs } = readGeoJson(text);
  const features = convertFeatures(
    sourceFeatures,
    createPositionConverter(crs),
  );
  return { features, skippedCount: sourceFeatures.length - features.length };
};
