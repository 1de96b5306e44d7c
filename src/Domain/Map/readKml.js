import { kml } from '@tmcw/togeojson';
import { DOMParser, ParseError } from '@xmldom/xmldom';
import { DecodeUTF8, Unzip, UnzipInflate } from 'fflate';
import { UserError } from '../../Utils/errors';
import { checkFeatureCount, checkLayerSize } from './layerLimits';

const KML_ROOT_PATTERN = /^\s*<[^]{0,2000}?\bkml[\s>]/;
const PLACEMARK_START = '<Placemark';
const PLACEMARK_END = '</Placemark>';
// togeojson would add these to a placemark's properties, over its data of the same names.
const STYLE_TAG_NAMES = ['Style', 'styleUrl', 'visibility'];
const CDATA_OR_COMMENT_PATTERN = /(<!\[CDATA\[[^]*?]]>)|<!--[^]*?-->/g;
const COORDINATES_PATTERN = /<coordinates>[^<]*/g;
const DAMAGED_KML_MESSAGE = 'Its KML is damaged or cut short.';

export const isKmlText = text => KML_ROOT_PATTERN.test(text);

/** Returns whether the name or URL is that of a zip archive, which must be read as bytes. */
export const isArchiveName = name => /\.(kmz|zip)($|[?#])/i.test(name);

const parseXml = (text, xmlns) => {
  try {
    // A fatal error still throws. The default handler would log every lesser one.
    return new DOMParser({ xmlns, onError: () => {} }).parseFromString(
      text,
      'text/xml',
    );
  } catch (error) {
    throw error instanceof ParseError
      ? new UserError(DAMAGED_KML_MESSAGE)
      : error;
  }
};

const unwrapHtmlProperties = feature => ({
  ...feature,
  properties: Object.fromEntries(
    Object.entries(feature.properties).map(([key, value]) => [
      key,
      value?.['@type'] === 'html' ? value.value : value,
    ]),
  ),
});

/** Rewrites what Google Earth accepts and togeojson misreads. */
const normalizePlacemarks = text =>
  text
    // It would read "-121.4, 38.5" as two vertices.
    .replace(COORDINATES_PATTERN, match => match.replace(/\s*,\s+|\s+,/g, ','))
    // It would turn data of this exact name into a boolean.
    .replaceAll('name="visibility"', 'name="Visibility"');

const parsePlacemarks = (placemarks, namespaces) => {
  const xmlDocument = parseXml(
    `<kml>${normalizePlacemarks(placemarks.join(''))}</kml>`,
    namespaces,
  );
  STYLE_TAG_NAMES.flatMap(name =>
    Array.from(xmlDocument.getElementsByTagName(name)),
  ).forEach(element => element.parentNode.removeChild(element));
  const { features } = kml(xmlDocument);
  // A track would otherwise list the time of each vertex among its attributes.
  features.forEach(({ properties }) => delete properties.coordinateProperties);
  return features.map(unwrapHtmlProperties);
};

const splitPlacemarks = text => {
  const parts = text
    .replace(CDATA_OR_COMMENT_PATTERN, '$1')
    .split(PLACEMARK_END);
  if (!parts.pop().includes('kml>')) {
    throw new UserError(DAMAGED_KML_MESSAGE);
  }
  return parts.map(
    part => part.slice(part.lastIndexOf(PLACEMARK_START)) + PLACEMARK_END,
  );
};

const listNamespaces = text =>
  [...text.matchAll(/xmlns:([\w.-]+)\s*=\s*["']([^"']*)/g)].map(
    ([, prefix, uri]) => [prefix, uri],
  );

/**
 * Returns the source of one or more KML documents. Parsing a large one whole would block for a
 * minute, so sourceFeatures are XML texts, and parseBatch turns some of them into GeoJSON features.
 */
export const readKml = texts => {
  const sourceFeatures = texts.flatMap(splitPlacemarks);
  checkFeatureCount(sourceFeatures.length);
  const namespaces = Object.fromEntries(texts.flatMap(listNamespaces));
  return {
    sourceFeatures,
    parseBatch: placemarks => parsePlacemarks(placemarks, namespaces),
  };
};

/** Returns a reader that takes a KMZ archive in chunks and collects the text of each KML file. */
export const createKmzReader = () => {
  const texts = [];
  let byteCount = 0;

  const archive = new Unzip(file => {
    if (!/\.kml$/i.test(file.name) || file.name.startsWith('__MACOSX/')) {
      return;
    }
    const parts = [];
    const decoder = new DecodeUTF8(part => parts.push(part));
    file.ondata = (error, bytes, isLast) => {
      if (error) {
        throw error;
      }
      byteCount += bytes.length;
      checkLayerSize(byteCount);
      decoder.push(bytes, isLast);
      if (isLast) {
        texts.push(parts.join(''));
      }
    };
    file.start();
  });
  archive.register(UnzipInflate);

  const addChunk = (bytes, isLast = false) => {
    try {
      archive.push(bytes, isLast);
    } catch (error) {
      throw error instanceof UserError
        ? error
        : new UserError('The archive is damaged or cut short.');
    }
  };

  return {
    addChunk,
    /** Ends the archive and returns the texts. */
    finishArchive: () => {
      addChunk(new Uint8Array(0), true);
      if (texts.length === 0) {
        throw new UserError(
          'It holds no KML. If it is a shapefile, export it as GeoJSON or KML first.',
        );
      }
      return texts;
    },
  };
};
