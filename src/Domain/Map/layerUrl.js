import { UserError } from '../../Utils/errors';

// React Native's URL class accepts any text, so it cannot validate an address.
const URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*(?::\d+)?)(\/[^?#]*)?(\?[^#]*)?(?:#.*)?$/i;
const ARCGIS_PATH_PATTERN =
  /^(.*\/([^/]+)\/(?:Feature|Map)Server)(?:\/(\d+)(?:\/query)?)?\/?$/i;

const decodeComponent = text => {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
};

const parseQuery = query =>
  Object.fromEntries(
    [...query.matchAll(/[?&]([^=&]+)=([^&]+)/g)].map(([, name, value]) => [
      // ArcGIS ignores the case of a parameter name.
      name.toLowerCase(),
      decodeComponent(value.replaceAll('+', ' ')),
    ]),
  );

const splitUrl = text => {
  const [, scheme, host, path = '', query = ''] =
    URL_PATTERN.exec(text.trim()) ?? [];
  return host && (scheme || host.includes('.'))
    ? {
        origin: `${scheme ?? 'https'}://${host}`.toLowerCase(),
        host,
        path,
        query,
      }
    : null;
};

const encodeSpaces = text => text.replaceAll(' ', '%20');

/**
 * Returns { url, arcGis } for a link as a user pastes it, or throws UserError. For an ArcGIS
 * service, arcGis is { serviceUrl, layerId, parameters }; layerId is undefined for its root.
 */
export const parseLayerUrl = text => {
  const parts = splitUrl(text);
  if (!parts) {
    throw new UserError(
      'The link is not a web address. It should start with https://.',
    );
  }
  const { origin, path, query } = parts;
  const [, servicePath, , layerId] = ARCGIS_PATH_PATTERN.exec(path) ?? [];
  return {
    url: origin + encodeSpaces(path + query),
    arcGis: servicePath
      ? {
          serviceUrl: origin + encodeSpaces(servicePath),
          layerId,
          parameters: parseQuery(query),
        }
      : null,
  };
};

export const getUrlHost = text => splitUrl(text)?.host ?? '';

export const nameLayerAfterFile = fileName =>
  fileName
    .replace(/\.[a-z]+$/i, '')
    .replace(/_+/g, ' ')
    .trim() || 'Layer';

export const nameLayerAfterUrl = text => {
  const parts = splitUrl(text);
  if (!parts) {
    return text.trim();
  }
  const segment =
    ARCGIS_PATH_PATTERN.exec(parts.path)?.[2] ??
    parts.path.split('/').filter(Boolean).pop();
  return segment ? nameLayerAfterFile(decodeComponent(segment)) : parts.host;
};
