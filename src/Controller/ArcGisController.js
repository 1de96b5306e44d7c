import { createArcGisClient } from '../API/ArcGisAPI';
import { checkFeatureCount, checkLayerSize } from '../Domain/Map/layerLimits';
import { splitIntoChunks } from '../Utils/collections';
import { UserError } from '../Utils/errors';
import { formatCount, formatNumber } from '../Utils/format';

// A layer with more features is bounded to the visible area.
const MAX_UNBOUNDED_FEATURE_COUNT = 10000;
const DEFAULT_PAGE_SIZE = 1000;
const MAX_PAGE_SIZE = 2000;
const MAX_EMPTY_PAGE_COUNT = 50;
// This many ids keep a request within the 2,048 characters that IIS allows in a query string.
const MAX_IDS_PER_REQUEST = 150;
const MAX_LISTED_LAYER_COUNT = 5;

/** Returns the id of the only layer of a service whose root link was given. */
const findOnlyLayerId = async client => {
  const layers = await client.fetchLayerList();
  if (layers.length === 1) {
    return layers[0].id;
  }
  const endings = layers
    .slice(0, MAX_LISTED_LAYER_COUNT)
    .map(({ id, name }) => `/${id} for ${name}`);
  throw new UserError(
    layers.length === 0
      ? 'This ArcGIS service has no layers.'
      : `This ArcGIS service has ${
          layers.length
        } layers. End the link with the number of one: ${endings.join(', ')}.`,
  );
};

/** Returns { area, count }: the bounds to import, or null for the whole layer, and its feature count. */
const chooseArea = async (client, layer, visibleBounds) => {
  // A nationwide layer may fail or time out when asked to count all of its features.
  const totalCount = await client.fetchCount(layer, null).catch(() => Infinity);
  if (totalCount <= MAX_UNBOUNDED_FEATURE_COUNT) {
    return { area: null, count: totalCount };
  }
  const count = await client.fetchCount(layer, visibleBounds);
  if (count === 0) {
    throw new UserError(
      'It has no features in the visible area. Move the map to the site and try again.',
    );
  }
  checkFeatureCount(count, 'Zoom the map in to the site and try again.');
  return { area: visibleBounds, count };
};

/** Collects the features of pages, each feature once. */
const createCollector = (layer, expectedCount, onProgress) => {
  const featuresById = new Map();
  let crs;
  let byteCount = 0;
  return {
    /** Returns the number of features that page added. */
    addPage: page => {
      const previousCount = featuresById.size;
      for (const feature of page.sourceFeatures) {
        const json = JSON.stringify(feature);
        const id = feature.properties?.[layer.idField] ?? feature.id ?? json;
        byteCount += featuresById.has(id) ? 0 : json.length;
        featuresById.set(id, feature);
      }
      checkLayerSize(byteCount);
      crs ??= page.crs;
      onProgress({
        fraction: featuresById.size / Math.max(1, expectedCount),
        detail: `${formatNumber(featuresById.size)} of ${formatCount(
          expectedCount,
          'feature',
        )}`,
      });
      return featuresById.size - previousCount;
    },
    hasFeature: id => featuresById.has(id),
    isComplete: () => featuresById.size >= expectedCount,
    getSource: () => ({ sourceFeatures: [...featuresById.values()], crs }),
  };
};

const getPageSize = layer =>
  Math.min(layer.maxRecordCount || DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE);

const collectByOffset = async ({ client, layer, area, collector }) => {
  const pageSize = getPageSize(layer);
  let resultOffset = 0;
  let emptyPageCount = 0;
  while (emptyPageCount < MAX_EMPTY_PAGE_COUNT) {
    const page = await client.fetchPage(layer, area, {
      resultOffset,
      resultRecordCount: pageSize,
      orderByFields: layer.idField,
    });
    const addedCount = collector.addPage(page);
    const receivedCount = page.sourceFeatures.length;
    const isOffsetIgnored = receivedCount > 0 && addedCount === 0;
    if (!page.hasMore || isOffsetIgnored) {
      return;
    }
    // The server applies an area filter after it cuts a page, so more can follow an empty one.
    emptyPageCount += receivedCount === 0 ? 1 : 0;
    resultOffset += receivedCount || pageSize;
  }
};

const collectByIds = async ({ client, layer, area, collector }) => {
  const missingIds = (await client.fetchObjectIds(layer, area)).filter(
    id => !collector.hasFeature(id),
  );
  const chunkSize = Math.min(getPageSize(layer), MAX_IDS_PER_REQUEST);
  for (const ids of splitIntoChunks(missingIds, chunkSize)) {
    const page = await client.fetchPage(layer, null, {
      objectIds: ids.join(','),
    });
    if (collector.addPage(page) === 0) {
      return;
    }
  }
};

/**
 * Returns the source { sourceFeatures, crs, name, area } of the ArcGIS layer that parseLayerUrl
 * found. Throws UserError unless the server sends as many features as it counted.
 */
export const downloadArcGisLayer = async (
  device,
  arcGis,
  { visibleBounds, signal, onProgress },
) => {
  const client = createArcGisClient(device, arcGis, signal);
  const layer = await client.fetchLayer(
    arcGis.layerId ?? (await findOnlyLayerId(client)),
  );
  const { area, count } = await chooseArea(client, layer, visibleBounds);
  const collector = createCollector(layer, count, onProgress);
  if (layer.supportsPaging) {
    await collectByOffset({ client, layer, area, collector });
  }
  if (!collector.isComplete()) {
    await collectByIds({ client, layer, area, collector });
  }
  const source = collector.getSource();
  if (!collector.isComplete()) {
    throw new UserError(
      `The server sent only ${formatNumber(
        source.sourceFeatures.length,
      )} of its ${formatCount(count, 'feature')}.`,
    );
  }
  return { ...source, name: layer.name, area };
};
