/**
 * Reads layers. A source is { sourceFeatures, crs } as it arrived, or readKml's result. A task is
 * { signal, onProgress }, and onProgress receives { fraction, detail }.
 */
import { fetchLayerContent } from '../API/LayerAPI';
import { calculateFeatureBounds, mergeBounds } from '../Domain/Map/bounds';
import { convertFeatures } from '../Domain/Map/convertFeatures';
import { createPositionConverter } from '../Domain/Map/coordinateSystems';
import { createFeatureIndex } from '../Domain/Map/featureIndex';
import { parseLayerUrl } from '../Domain/Map/layerUrl';
import { readGeoJson } from '../Domain/Map/readGeoJson';
import {
  createKmzReader,
  isArchiveName,
  isKmlText,
  readKml,
} from '../Domain/Map/readKml';
import { splitIntoChunks } from '../Utils/collections';
import { UserError } from '../Utils/errors';
import { formatBytes, formatCount } from '../Utils/format';
import { processInSlices } from '../Utils/timeSlices';
import { downloadArcGisLayer } from './ArcGisController';

// The part of an import's progress that downloading or unpacking stands for.
const DOWNLOAD_SHARE = 0.6;
const ARCHIVE_CHUNK_BYTES = 32 * 1024;
const CONVERSION_BATCH_SIZE = 20;
const INDEX_BATCH_SIZE = 2500;

const readLayerText = text =>
  isKmlText(text) ? readKml([text]) : readGeoJson(text);

const readKmz = async (bytes, { signal, onProgress }) => {
  const reader = createKmzReader();
  await processInSlices(
    splitIntoChunks(new Uint8Array(bytes), ARCHIVE_CHUNK_BYTES),
    reader.addChunk,
    {
      signal,
      onProgress: fraction =>
        onProgress({
          fraction: fraction * DOWNLOAD_SHARE,
          detail: 'Unpacking',
        }),
    },
  );
  return readKml(reader.finishArchive());
};

/** Returns the source at link. A large ArcGIS layer is cut to visibleBounds. */
export const downloadSource = async (
  device,
  { link, visibleBounds },
  { signal, onProgress },
) => {
  const reportProgress = ({ fraction, detail }) =>
    onProgress({
      fraction: Math.min(1, fraction) * DOWNLOAD_SHARE,
      detail: `Downloaded ${detail}`,
    });
  const { url, arcGis } = parseLayerUrl(link);
  if (arcGis) {
    return downloadArcGisLayer(device, arcGis, {
      visibleBounds,
      signal,
      onProgress: reportProgress,
    });
  }
  const isArchive = isArchiveName(url);
  const content = await fetchLayerContent(device, url, {
    responseType: isArchive ? 'arraybuffer' : 'text',
    signal,
    onProgress: ({ loaded, total }) =>
      reportProgress({
        fraction: total > 0 ? loaded / total : 0,
        detail: formatBytes(loaded),
      }),
  });
  return isArchive
    ? readKmz(content, { signal, onProgress })
    : readLayerText(content);
};

/** Returns the source in a GeoJSON, KML or KMZ file. */
export const readSourceFile = async ({ files }, { path, name }, task) =>
  isArchiveName(name)
    ? readKmz(await files.readBytes(path), task)
    : readLayerText(await files.readText(path));

/** Returns { text, featureCount, skippedCount, bounds }. text is GeoJSON in longitude and latitude. */
export const convertSource = async (
  { sourceFeatures, crs, parseBatch = batch => batch },
  { signal, onProgress },
) => {
  const toLonLat = createPositionConverter(crs);
  const featureTexts = [];
  let bounds = null;
  const convertBatch = batch => {
    const features = convertFeatures(parseBatch(batch), toLonLat);
    featureTexts.push(...features.map(feature => JSON.stringify(feature)));
    bounds = mergeBounds([bounds, calculateFeatureBounds(features)]);
  };
  const detail = `Reading ${formatCount(sourceFeatures.length, 'feature')}`;
  await processInSlices(
    splitIntoChunks(sourceFeatures, CONVERSION_BATCH_SIZE),
    convertBatch,
    {
      signal,
      onProgress: fraction =>
        onProgress({
          fraction: DOWNLOAD_SHARE + fraction * (1 - DOWNLOAD_SHARE),
          detail,
        }),
    },
  );
  if (featureTexts.length === 0) {
    throw new UserError('It has no points, lines or areas to draw.');
  }
  return {
    text: `{"type":"FeatureCollection","features":[${featureTexts.join(',')}]}`,
    featureCount: featureTexts.length,
    skippedCount: sourceFeatures.length - featureTexts.length,
    bounds,
  };
};

/** Returns a feature index, ready to draw, of the text that convertSource made. */
export const indexLayerText = async text => {
  const index = createFeatureIndex();
  await processInSlices(
    splitIntoChunks(JSON.parse(text).features, INDEX_BATCH_SIZE),
    index.addFeatures,
  );
  await processInSlices(index.listDenseTiles(), index.prepareTile);
  return index;
};
