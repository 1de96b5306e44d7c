import Supercluster from 'supercluster';
import {
  getVisibleBounds,
  locatePosition,
  MAX_ZOOM,
  MIN_ZOOM,
  TILE_SIZE,
} from './camera';

// A few dozen points stay apart until they touch. More need room for the counts of their clusters.
const CROWDED_MARKER_COUNT = 100;
const CLUSTER_RADII = { sparse: 24, crowded: 64 };

/** Clusters markers, each { id, lat, lon } and any other keys. */
export const createMarkerIndex = markers => {
  const clusters = new Supercluster({
    extent: TILE_SIZE,
    radius:
      markers.length < CROWDED_MARKER_COUNT
        ? CLUSTER_RADII.sparse
        : CLUSTER_RADII.crowded,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
  }).load(
    markers.map(marker => ({
      type: 'Feature',
      properties: { marker },
      geometry: { type: 'Point', coordinates: [marker.lon, marker.lat] },
    })),
  );

  return {
    /** Returns each symbol in viewport: { key, position, x, y } with marker, or clusterId and count. */
    listSymbols: viewport =>
      clusters
        .getClusters(getVisibleBounds(viewport), Math.round(viewport.zoom))
        .map(({ geometry: { coordinates }, properties }) => {
          const position = { lat: coordinates[1], lon: coordinates[0] };
          const { x, y } = locatePosition(viewport, position);
          const {
            marker,
            cluster_id: clusterId,
            point_count: count,
          } = properties;
          return {
            key: marker?.id ?? clusterId,
            position,
            x,
            y,
            marker,
            clusterId,
            count,
          };
        }),

    /** Returns the zoom at which a cluster splits. It exceeds MAX_ZOOM if its markers coincide. */
    getExpansionZoom: clusterId => clusters.getClusterExpansionZoom(clusterId),

    /** Returns a cluster's markers by name. */
    listClusterMarkers: clusterId =>
      clusters
        .getLeaves(clusterId, Infinity)
        .map(leaf => leaf.properties.marker)
        .sort((first, second) => first.name.localeCompare(second.name)),
  };
};
