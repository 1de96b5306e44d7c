// React Native's URL class accepts any text, so it cannot validate an address.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*(?::\d+)?)(\/[^\s?#]*)?$/i;

/** Returns the base URL for an address as a user types it, or null if it is not one. */
export const parseServerUrl = text => {
  const match = SERVER_URL_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https', host, path = ''] = match;
  return `${scheme}://${host}`.toLowerCase() + path.replace(/\/+$/, '');
};

export const formatServerUrl = serverUrl =>
  serverUrl.replace(/^https?:\/\//, '');
