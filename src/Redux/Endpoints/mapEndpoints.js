import { readImageryTiles } from '../../Controller/ImageryController';
import { pickLayerFile } from '../../Controller/LayerImportController';
import {
  deleteLayer,
  listLayers,
  openLayer,
  setLayerVisibility,
  updateLayer,
} from '../../Controller/MapLayerController';
import { findPoint, listMarkers } from '../../Controller/MarkerController';
import { callController, localApi } from '../localApi';

// Indexing a large layer takes seconds, so it outlasts a visit to another tab.
const LAYER_RETENTION_SECONDS = 300;

export const { endpoints: mapEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listMarkers: build.query({
      queryFn: callController(listMarkers),
      providesTags: ['survey', 'point', 'template'],
    }),
    // For a map inside an open survey, where each autosave would reload every marker.
    listMarkersOnce: build.query({ queryFn: callController(listMarkers) }),
    findPoint: build.query({
      queryFn: callController(findPoint),
      providesTags: ['point'],
    }),
    listLayers: build.query({
      queryFn: callController(listLayers),
      providesTags: ['mapLayer', 'keyValue'],
    }),
    // The content of a mediaId never changes, so these two have no tags.
    openLayer: build.query({
      queryFn: callController(openLayer),
      serializeQueryArgs: ({ queryArgs: { mediaId } }) => ({ mediaId }),
      keepUnusedDataFor: LAYER_RETENTION_SECONDS,
    }),
    readImageryTiles: build.query({
      queryFn: callController(readImageryTiles),
    }),
    pickLayerFile: build.mutation({ queryFn: callController(pickLayerFile) }),
    setLayerVisibility: build.mutation({
      queryFn: callController(setLayerVisibility),
    }),
    updateLayer: build.mutation({ queryFn: callController(updateLayer) }),
    deleteLayer: build.mutation({ queryFn: callController(deleteLayer) }),
  }),
});
