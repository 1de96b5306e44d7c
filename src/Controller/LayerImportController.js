import { mapLayerTable } from '../Database/mapLayerTable';
import {
  LAYER_FAILURE_MESSAGE,
  MAX_LAYER_NAME_LENGTH,
} from '../Domain/Map/layers';
import { nameLayerAfterFile, nameLayerAfterUrl } from '../Domain/Map/layerUrl';
import { checkFileSize } from '../Domain/Media/kinds';
import { createTemporaryPath } from '../Domain/Media/paths';
import { describeError, isExpectedError } from '../Utils/errors';
import { truncateText } from '../Utils/text';
import { yieldToEvents } from '../Utils/timeSlices';
import { inspectImagery } from './ImageryController';
import {
  convertSource,
  downloadSource,
  readSourceFile,
} from './LayerSourceController';
import { deleteLayer, updateLayer } from './MapLayerController';
import { addMedia } from './MediaController';

const MAX_CAUSE_LENGTH = 400;

const toLayerName = text => truncateText(text, MAX_LAYER_NAME_LENGTH);

/** Returns the file that the user picks for a layer of kind, or null. */
export const pickLayerFile = ({ device }, kind) =>
  device.documentPicker.pickFile({
    types: ['any'],
    checkFile: file => checkFileSize(kind, file),
  });

/** Saves and returns a layer that awaits importLayer. It has a url or a file. */
export const createLayer = (
  { database, user },
  { url = '', file, ...fields },
) =>
  database.transact(transaction =>
    mapLayerTable.saveEdit(transaction, {
      ...fields,
      authorId: user.id,
      name: toLayerName(
        file ? nameLayerAfterFile(file.name) : nameLayerAfterUrl(url),
      ),
      url,
      mediaId: null,
      status: 'importing',
      message: null,
      featureCount: 0,
      properties: {},
    }),
  );

const importImagery = async (session, { file }) => {
  const properties = await inspectImagery(session.device, file.path);
  const { mediaId } = await addMedia(session, { kind: 'imagery', file });
  return { mediaId, properties };
};

const importFeatures = async (
  session,
  { layer, file, visibleBounds },
  task,
) => {
  const { device } = session;
  const source = file
    ? await readSourceFile(device, file, task)
    : await downloadSource(
        device,
        {
          link: layer.url,
          visibleBounds: layer.properties.area ?? visibleBounds,
        },
        task,
      );
  const { text, featureCount, skippedCount, bounds } = await convertSource(
    source,
    task,
  );
  task.onProgress({ fraction: 1, detail: 'Saving' });
  const path = createTemporaryPath('geojson');
  await device.files.writeText(path, text);
  const { mediaId } = await addMedia(session, {
    kind: 'layer',
    file: { path, name: `${layer.name}.geojson` },
  });
  const takesSourceName =
    source.name?.trim() && layer.name === nameLayerAfterUrl(layer.url);
  return {
    ...(takesSourceName && { name: toLayerName(source.name) }),
    mediaId,
    featureCount,
    properties: {
      bounds,
      skippedCount,
      area: source.area ?? null,
      isPartial: Boolean(source.isPartial),
    },
  };
};

/**
 * Reads request.layer from request.file or its own url, and saves it as ready or failed. A failure
 * keeps the layer's earlier file. Aborting task.signal deletes a new layer and leaves any other as
 * it was. task.onProgress receives { fraction, detail }.
 */
export const importLayer = async (session, request, task) => {
  const { id, kind, status, authorId } = request.layer;
  const importContent = kind === 'imagery' ? importImagery : importFeatures;
  try {
    const { properties, ...changes } = await importContent(
      session,
      request,
      task,
    );
    await yieldToEvents(task.signal);
    await updateLayer(session, {
      id,
      ...changes,
      remotePath: null,
      status: 'ready',
      message: null,
      properties: {
        ...properties,
        cause: null,
        importedAt: new Date().toISOString(),
      },
    });
  } catch (error) {
    if (task.signal.aborted) {
      if (status === 'importing' && authorId === session.user.id) {
        await deleteLayer(session, id);
      }
      return;
    }
    if (!isExpectedError(error)) {
      session.device.crashReporter.recordError(error);
    }
    await updateLayer(session, {
      id,
      status: 'failed',
      message: LAYER_FAILURE_MESSAGE,
      properties: {
        cause: truncateText(describeError(error), MAX_CAUSE_LENGTH),
      },
    });
  }
};
