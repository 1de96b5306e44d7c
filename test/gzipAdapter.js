/**
 * Returns an axios adapter that does what React Native's networking does on both platforms: it
 * gzips a text body whose Content-Encoding is gzip. gzipText(text) returns or resolves to bytes.
 */
export const createGzipAdapter = (adapter, gzipText) => async config =>
  config.headers['Content-Encoding'] === 'gzip'
    ? adapter({ ...config, data: await gzipText(config.data) })
    : adapter(config);
