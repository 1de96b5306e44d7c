import { UserError } from '../../Utils/errors';
import { isGeometryType } from './convertFeatures';
import { checkFeatureCount, checkLayerSize } from './layerLimits';

const WEB_PAGE_PATTERN = /^(<!doctype html|<html)/i;

const describeInvalidJson = (text, syntaxError) => {
  if (text === '') {
    return 'It is empty.';
  }
  if (WEB_PAGE_PATTERN.test(text)) {
    return 'It is a web page, not GeoJSON. Use the link that downloads the file itself.';
  }
  if (text.includes('\0')) {
    return 'It is not UTF-8 text. Save it as GeoJSON in UTF-8, KML or KMZ.';
  }
  return text.startsWith('{')
    ? `Its JSON is damaged or cut short (${syntaxError.message}).`
    : 'It is not GeoJSON, KML or KMZ.';
};

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UserError(describeInvalidJson(text, error));
  }
};

/** Parses JSON text. Throws UserError if it is invalid, or an error body such as ArcGIS sends. */
export const parseLayerJson = text => {
  // trim also removes a byte-order mark.
  const json = parseJson(text.trim()) ?? {};
  if (json.error && !json.features) {
    const { code, message = JSON.stringify(json.error) } = json.error;
    throw new UserError(
      `The server answered: ${message}${code ? ` (error ${code})` : ''}.`,
    );
  }
  return json;
};

/** Returns whether json is an ArcGIS response that holds only some of the requested features. */
export const isPartialResponse = json =>
  Boolean(json.exceededTransferLimit || json.properties?.exceededTransferLimit);

export const isEsriJson = json => Array.isArray(json.features) && !json.type;

const listSourceFeatures = json => {
  if (json.type === 'FeatureCollection' && Array.isArray(json.features)) {
    return json.features;
  }
  if (json.type === 'Feature') {
    return [json];
  }
  if (isGeometryType(json.type)) {
    return [{ geometry: json }];
  }
  throw new UserError(
    isEsriJson(json) && json.geometryType
      ? 'It is Esri JSON, not GeoJSON. Use the link of the ArcGIS layer itself, which ends like /FeatureServer/0.'
      : 'It is JSON, but not GeoJSON.',
  );
};

/** Returns the source { sourceFeatures, crs, isPartial } of GeoJSON text, unconverted. */
export const readGeoJson = text => {
  checkLayerSize(text.length);
  const json = parseLayerJson(text);
  const sourceFeatures = listSourceFeatures(json);
  checkFeatureCount(sourceFeatures.length);
  return { sourceFeatures, crs: json.crs, isPartial: isPartialResponse(json) };
};
