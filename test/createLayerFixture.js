import {
  createLayer,
  importLayer,
  pickLayerFile,
} from '../src/Controller/LayerImportController';
import { listLayers } from '../src/Controller/MapLayerController';
import { getMediaPath } from '../src/Controller/MediaController';
import { createId } from '../src/Utils/ids';
import { createTestOrg } from './createTestOrg';
import { createHttpAdapter } from './fakeServer/httpAdapter';

export const LAYER_HOST = 'https://gis.example.com';
export const VISIBLE_BOUNDS = [-121.5, 38.4, -121.2, 38.6];

export const readFeatures = async (session, layer) =>
  JSON.parse(
    await session.device.files.readText(await getMediaPath(session, layer)),
  ).features;

/** Returns an org, its technician's session, and functions that import layers in that session. */
export const createLayerFixture = async () => {
  const org = createTestOrg();
  const session = await org.createSession(org.technician);
  const requests = [];

  /** Answers the requests to LAYER_HOST with handleRequest, and records them. */
  const serveLayer = handleRequest => {
    const { httpAdapter } = session.device;
    const layerAdapter = createHttpAdapter(request => {
      requests.push(request);
      return handleRequest(request);
    });
    session.device.httpAdapter = config =>
      config.url.startsWith(LAYER_HOST)
        ? layerAdapter(config)
        : httpAdapter(config);
  };

  /** Imports layer and returns it as it is then stored. */
  const runImport = async (
    layer,
    { file, signal = new AbortController().signal, onProgress = () => {} } = {},
  ) => {
    await importLayer(
      session,
      { layer, file, visibleBounds: VISIBLE_BOUNDS },
      { signal, onProgress },
    );
    return (await listLayers(session, org.project.id)).find(
      ({ id }) => id === layer.id,
    );
  };

  const addLayer = async (fields, options) => {
    const layer = await createLayer(session, {
      id: createId(),
      projectId: org.project.id,
      kind: 'layer',
      color: '#C8611A',
      ...fields,
    });
    return runImport(layer, { file: fields.file, ...options });
  };

  const importFile = async (name, content, kind = 'layer') => {
    session.device.documentPicker.nextFile = { name, content };
    return addLayer({ kind, file: await pickLayerFile(session, kind) });
  };

  return {
    org,
    session,
    requests,
    serveLayer,
    runImport,
    addLayer,
    importFile,
  };
};
