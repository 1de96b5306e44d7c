import { containsPosition } from '../src/Domain/Map/bounds';
import { buildFeature } from './layerFixtures';

const PAGE_SIZE = 2000;

const formatPage = (points, format, hasMore) =>
  format === 'geojson'
    ? {
        type: 'FeatureCollection',
        properties: { exceededTransferLimit: hasMore },
        features: points.map(({ id, lat, lon }) =>
          buildFeature('Point', [lon, lat], { OBJECTID: id }),
        ),
      }
    : {
        geometryType: 'esriGeometryPoint',
        spatialReference: { wkid: 4326 },
        exceededTransferLimit: hasMore,
        features: points.map(({ id, lat, lon }) => ({
          attributes: { OBJECTID: id },
          geometry: { x: lon, y: lat },
        })),
      };

/**
 * Returns a request handler for an ArcGIS service whose layer 0 has featureCount points. They run
 * east from longitude -122 along latitude 38.5, 10,000 to a degree. The other options are the
 * ways in which real servers differ.
 */
export const createFakeArcGis = ({
  featureCount,
  layerNames = ['Parcels'],
  supportsGeoJson = true,
  supportsPaging = true,
  ignoresOffset = false,
  ignoresObjectIds = false,
  filtersAfterPaging = false,
}) => {
  const points = Array.from({ length: featureCount }, (_, index) => ({
    id: index + 1,
    lat: 38.5,
    lon: -122 + (index + 0.5) / 10000,
  }));

  const answerQuery = ({
    f,
    geometry,
    objectIds,
    resultOffset,
    returnCountOnly,
    returnIdsOnly,
  }) => {
    const bounds = geometry?.split(',').map(Number);
    const isInArea = point => !bounds || containsPosition(bounds, point);
    const matches = points.filter(isInArea);
    if (returnCountOnly || returnIdsOnly) {
      return returnCountOnly
        ? { count: matches.length }
        : { objectIds: matches.map(point => point.id) };
    }
    if (f === 'geojson' && !supportsGeoJson) {
      return { error: { code: 400, message: 'Output format not supported' } };
    }
    if (objectIds && !ignoresObjectIds) {
      return formatPage(
        objectIds.split(',').map(id => points[id - 1]),
        f,
        false,
      );
    }
    const rows = filtersAfterPaging ? points : matches;
    const start = ignoresOffset ? 0 : resultOffset ?? 0;
    const end = start + PAGE_SIZE;
    return formatPage(
      rows.slice(start, end).filter(isInArea),
      f,
      end < rows.length,
    );
  };

  return ({ path, params }) => {
    if (path.endsWith('/query')) {
      return answerQuery(params);
    }
    if (path.endsWith('Server')) {
      return { layers: layerNames.map((name, id) => ({ id, name })) };
    }
    return {
      name: layerNames[0],
      geometryType: 'esriGeometryPoint',
      fields: [{ name: 'OBJECTID', type: 'esriFieldTypeOID' }],
      maxRecordCount: PAGE_SIZE,
      supportedQueryFormats: supportsGeoJson ? 'JSON, geoJSON' : 'JSON, AMF',
      advancedQueryCapabilities: { supportsPagination: supportsPaging },
    };
  };
};
