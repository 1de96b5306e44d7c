import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';
import { UserError } from '../../Utils/errors';
import { checkFeatureCount, checkLayerSize } from './layerLimits';

const KML_ROOT_PATTERN = /^\s*<[^]{0,2000}?\bkml[\s>]/;
// togeojson adds a placemark's style to its properties.
const STYLE_KEY_PATTERN =
  /^(stroke|fill|icon)(-\w+)*$|^label-|^styleUrl$|^visibility$|^coordinateProperties$/;

export const isKmlText = text => KML_ROOT_PATTERN.test(text);

/** Returns whether the name or URL is that of a zip archive, which must be read as bytes. */
export const isArchiveName = name => /\.(kmz|zip)($|[?#])/i.test(name);

const parseXml = text => {
  try {
    // A fatal error still throws. The default handler would log every lesser one.
    return new DOMParser({ onError: () => {} }).parseFromString(
      text.trim(),
      'text/xml',
    );
  } catch {
    throw new UserError('Its KML is damaged or cut short.');
  }
};

const removeStyle = feature => ({
  ...feature,
  properties: Object.fromEntries(
    Object.entries(feature.properties)
      .filter(([key]) => !STYLE_KEY_PATTERN.test(key))
      .map(([key, value]) => [
        key,
        value?.['@type'] === 'html' ? value.value : value,
      ]),
  ),
});

const listPlacemarks = text => kml(parseXml(text)).features.map(removeStyle);

const readDocuments = texts => {
  const sourceFeatures = texts.flatMap(listPlacemarks);
  checkFeatureCount(sourceFeatures.length);
  return { sourceFeatures };
};

/** Returns the source { sourceFeatures } of KML text. */
export const readKml = text => readDocuments([text]);

const extractKmlFiles = bytes => {
  let byteCount = 0;
  const isKmlFile = ({ name, originalSize }) => {
    const isKml = /\.kml$/i.test(name) && !name.startsWith('__MACOSX/');
    byteCount += isKml ? originalSize : 0;
    checkLayerSize(byteCount);
    return isKml;
  };
  try {
    return Object.values(unzipSync(bytes, { filter: isKmlFile }));
  } catch (error) {
    throw error instanceof UserError
      ? error
      : new UserError('It is not a KMZ file, or it is damaged.');
  }
};

/** Returns the source { sourceFeatures } of every KML file in a KMZ archive. */
export const readKmz = bytes => {
  const files = extractKmlFiles(bytes);
  if (files.length === 0) {
    throw new UserError(
      'The archive holds no KML. Export a shapefile as GeoJSON or KML first.',
    );
  }
  return readDocuments(files.map(file => strFromU8(file)));
};
