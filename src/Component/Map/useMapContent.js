import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../../Context/DeviceContext';
import {
  calculatePositionBounds,
  chooseSiteBounds,
} from '../../Domain/Map/bounds';
import { createMarkerIndex } from '../../Domain/Map/markerIndex';
import {
  createBoundaryIndex,
  listMarkerPositions,
} from '../../Domain/Map/surveyMarkers';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { mapEndpoints } from '../../Redux/Endpoints/mapEndpoints';
import { selectIsOnline } from '../../Redux/syncSlice';
import { useMapColors } from '../../Themes/mapColors';

const CONTIGUOUS_US_BOUNDS = [-124.8, 24.5, -66.9, 49.4];
const NO_RECORDS = { markers: [], layers: [] };

/** Returns a query whose data is the project's { markers, layers }. A preview's project has no id. */
export const useMapRecords = (
  projectId,
  markersEndpoint = mapEndpoints.listMarkers,
) => {
  const markersQuery = useScreenQuery(markersEndpoint, projectId ?? skipToken);
  const layersQuery = useScreenQuery(
    mapEndpoints.listLayers,
    projectId ?? skipToken,
  );
  if (!projectId) {
    return { data: NO_RECORDS };
  }
  const { error, refetch } = markersQuery.error ? markersQuery : layersQuery;
  const data = markersQuery.data &&
    layersQuery.data && {
      markers: markersQuery.data,
      layers: layersQuery.data,
    };
  return { data, error, refetch };
};

/** Returns { layer, data, error } for each visible layer that has a file. data is openLayer's. */
const useOpenLayers = layers => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const shownLayers = useMemo(
    () => layers.filter(layer => layer.isVisible && layer.mediaId),
    [layers],
  );

  // Subscribing again retries a failed download, after a reconnection or once the file is uploaded.
  useEffect(() => {
    const subscriptions = shownLayers.map(layer =>
      dispatch(mapEndpoints.openLayer.initiate(layer)),
    );
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch, shownLayers, isOnline]);

  const selectors = useMemo(
    () => shownLayers.map(layer => mapEndpoints.openLayer.select(layer)),
    [shownLayers],
  );
  const results = useSelector(
    state => selectors.map(selectResult => selectResult(state)),
    shallowEqual,
  );
  return useMemo(
    () =>
      results.map(({ data, error }, index) => ({
        layer: shownLayers[index],
        data,
        error,
      })),
    [results, shownLayers],
  );
};

/**
 * Returns what a MapView draws for the data of useMapRecords: overlays, imagery and markerIndex.
 * bounds are those of the site, or else of the state. pendingLayers are the
 * { layer, error } that are still loading or failed to.
 */
export const useMapContent = ({ markers, layers }, stateCode) => {
  const { baseTiles } = useDevice();
  const boundaryColor = useMapColors().boundary;
  const openLayers = useOpenLayers(layers);
  const markerIndex = useMemo(() => createMarkerIndex(markers), [markers]);
  const boundaryIndex = useMemo(() => createBoundaryIndex(markers), [markers]);
  const markerBounds = useMemo(
    () => calculatePositionBounds(markers.flatMap(listMarkerPositions)),
    [markers],
  );

  const overlays = useMemo(
    () => [
      ...openLayers
        .filter(({ data }) => data?.index)
        .map(({ layer: { id, name, color, properties }, data: { index } }) => ({
          id,
          name,
          color,
          index,
          isOutlined: properties.isOutlined,
        })),
      {
        id: 'boundaries',
        holdsBoundaries: true,
        color: boundaryColor,
        index: boundaryIndex,
      },
    ],
    [openLayers, boundaryColor, boundaryIndex],
  );

  return {
    overlays,
    markerIndex,
    imagery: openLayers
      .filter(({ data }) => data?.path)
      .map(({ layer, data }) => ({
        name: layer.name,
        path: data.path,
        levels: layer.properties.levels,
      })),
    pendingLayers: openLayers.filter(({ data }) => !data),
    bounds:
      chooseSiteBounds(
        markerBounds,
        openLayers.map(({ layer }) => layer.properties.bounds),
      ) ??
      baseTiles.getStateBounds(stateCode) ??
      CONTIGUOUS_US_BOUNDS,
  };
};
