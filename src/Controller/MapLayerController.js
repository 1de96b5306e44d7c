import { readValue, writeValue } from '../Database/keyValueTable';
import { mapLayerTable, selectProjectLayers } from '../Database/mapLayerTable';
import { setIncluded } from '../Utils/collections';
import { UserError } from '../Utils/errors';
import { indexLayerText } from './LayerSourceController';
import { getMediaPath } from './MediaController';

// Each member chooses which layers to show, so this is not synced.
const HIDDEN_IDS_KEY = 'hiddenLayerIds';

const readHiddenIds = async executor =>
  (await readValue(executor, HIDDEN_IDS_KEY)) ?? [];

/** Returns the project's layers and imagery, each with isVisible. */
export const listLayers = async ({ database }, projectId) => {
  const hiddenIds = await readHiddenIds(database);
  const layers = await selectProjectLayers(database, projectId);
  return layers.map(layer => ({
    ...layer,
    isVisible: !hiddenIds.includes(layer.id),
  }));
};

export const setLayerVisibility = ({ database }, { id, isVisible }) =>
  database.transact(async transaction =>
    writeValue(
      transaction,
      HIDDEN_IDS_KEY,
      setIncluded(await readHiddenIds(transaction), id, !isVisible),
    ),
  );

/** Saves changes to a layer and returns it. properties are merged with the stored ones. */
export const updateLayer = ({ database }, { id, properties, ...changes }) =>
  database.transact(async transaction => {
    const layer = await mapLayerTable.findRecord(transaction, id);
    if (!layer) {
      throw new UserError('This layer has been deleted.');
    }
    return mapLayerTable.saveEdit(transaction, {
      ...layer,
      ...changes,
      properties: { ...layer.properties, ...properties },
    });
  });

export const deleteLayer = (session, id) =>
  updateLayer(session, { id, deleted: true });

/** Downloads layer's file if needed. Returns { path } for imagery, and { index } for a layer. */
export const openLayer = async (session, layer) => {
  const path = await getMediaPath(session, layer);
  return layer.kind === 'imagery'
    ? { path }
    : {
        index: await indexLayerText(await session.device.files.readText(path)),
      };
};
