import { arcgisToGeoJSON } from '@terraformer/arcgis';
import {
  isEsriJson,
  isPartialResponse,
  parseLayerJson,
} from '../Domain/Map/readGeoJson';
import { UserError } from '../Utils/errors';
import { fetchLayerContent } from './LayerAPI';

const QUERY_TIMEOUT_MS = 120000;
const SUMMARY_TIMEOUT_MS = 30000;
const NO_QUERIES_MESSAGE = 'This ArcGIS layer does not give out its features.';

/** Returns the query parameters that keep only the features in bounds, which may be null. */
const buildAreaFilter = bounds =>
  bounds && {
    geometry: bounds.join(','),
    geometryType: 'esriGeometryEnvelope',
    inSR: 4326,
  };

const convertEsriPage = ({ features, spatialReference }) => ({
  sourceFeatures: features.map(({ attributes, geometry }) => ({
    properties: attributes,
    geometry: geometry && arcgisToGeoJSON(geometry),
  })),
  crs:
    spatialReference &&
    `EPSG:${spatialReference.latestWkid ?? spatialReference.wkid}`,
});

/** Returns the requests of an ArcGIS service. The second argument is parseLayerUrl's arcGis. */
export const createArcGisClient = (
  device,
  { serviceUrl, parameters },
  signal,
) => {
  const fetchJson = async (path, params, timeout) =>
    parseLayerJson(
      await fetchLayerContent(device, serviceUrl + path, {
        params: { f: 'json', token: parameters.token, ...params },
        timeout,
        signal,
      }),
    );

  const queryLayer = (layer, params, timeout = QUERY_TIMEOUT_MS) =>
    fetchJson(
      `/${layer.id}/query`,
      { where: parameters.where ?? '1=1', ...params },
      timeout,
    );

  return {
    /** Returns the service's layers as [{ id, name }]. */
    fetchLayerList: async () =>
      (await fetchJson('', {}, SUMMARY_TIMEOUT_MS)).layers ?? [],

    /** Returns the description that the other requests take as layer. */
    fetchLayer: async id => {
      const metadata = await fetchJson(`/${id}`, {}, SUMMARY_TIMEOUT_MS);
      if (!metadata.geometryType) {
        throw new UserError(
          'This ArcGIS layer has no shapes. It may be an image, a table or a group of layers.',
        );
      }
      return {
        id,
        name: metadata.name,
        idField:
          metadata.objectIdField ??
          metadata.fields?.find(field => field.type === 'esriFieldTypeOID')
            ?.name,
        maxRecordCount: metadata.maxRecordCount,
        format: /geojson/i.test(metadata.supportedQueryFormats)
          ? 'geojson'
          : 'json',
        supportsPaging: Boolean(
          metadata.advancedQueryCapabilities?.supportsPagination,
        ),
      };
    },

    fetchCount: async (layer, bounds) => {
      const params = { ...buildAreaFilter(bounds), returnCountOnly: true };
      const { count } = await queryLayer(layer, params, SUMMARY_TIMEOUT_MS);
      if (!Number.isInteger(count)) {
        throw new UserError(NO_QUERIES_MESSAGE);
      }
      return count;
    },

    fetchObjectIds: async (layer, bounds) =>
      (
        await queryLayer(layer, {
          ...buildAreaFilter(bounds),
          returnIdsOnly: true,
        })
      ).objectIds ?? [],

    /** Returns { sourceFeatures, crs, hasMore }, in GeoJSON whichever format the server sends. */
    fetchPage: async (layer, bounds, pageParams) => {
      const json = await queryLayer(layer, {
        ...buildAreaFilter(bounds),
        ...pageParams,
        outFields: '*',
        outSR: 4326,
        f: layer.format,
      });
      if (!Array.isArray(json.features)) {
        throw new UserError(NO_QUERIES_MESSAGE);
      }
      const page = isEsriJson(json)
        ? convertEsriPage(json)
        : { sourceFeatures: json.features, crs: json.crs };
      return { ...page, hasMore: isPartialResponse(json) };
    },
  };
};
