import { createLayer, importLayer } from '../Controller/LayerImportController';
import { createId } from '../Utils/ids';
import { showErrorToast } from '../Utils/toast';
import { handleError } from './handleError';
import {
  importFinished,
  importInterrupted,
  importProgressed,
  importStarted,
} from './layerImportSlice';

/** Imports the request that prepareRequest(session) returns. It continues behind any screen. */
const runImport =
  (layerId, prepareRequest) =>
  async (dispatch, getState, { session, device, layerImports }) => {
    if (layerImports.has(layerId)) {
      return;
    }
    const abortController = new AbortController();
    layerImports.set(layerId, abortController);
    dispatch(importStarted(layerId));
    try {
      await importLayer(session, await prepareRequest(session), {
        signal: abortController.signal,
        onProgress: progress =>
          dispatch(importProgressed({ layerId, ...progress })),
      });
      dispatch(importFinished(layerId));
    } catch (error) {
      dispatch(importInterrupted(layerId));
      showErrorToast(handleError(device, error).message);
    } finally {
      layerImports.delete(layerId);
    }
  };

/** fields are { projectId, kind, color } and a url or a file. */
export const addLayer = (fields, visibleBounds) => {
  const id = createId();
  return runImport(id, async session => ({
    layer: await createLayer(session, { id, ...fields }),
    file: fields.file,
    visibleBounds,
  }));
};

/** Imports layer again, from file if given, or else from its url. */
export const refreshLayer = (layer, { file, visibleBounds }) =>
  runImport(layer.id, () => ({ layer, file, visibleBounds }));

export const cancelLayerImport =
  layerId =>
  (dispatch, getState, { layerImports }) =>
    layerImports.get(layerId)?.abort();
