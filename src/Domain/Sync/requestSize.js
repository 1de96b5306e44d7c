const TARGET_REQUEST_MS = 5000;
const MAX_CONCURRENCY = 3;

/**
 * Sizes the requests of one sync. initialSize must finish within the timeout on a very slow link.
 * The size grows to what the link carries in TARGET_REQUEST_MS, and once that is maxSize, several
 * requests can be in flight.
 */
export const createRequestSizer = ({ initialSize, maxSize }) => {
  let size = initialSize;
  return {
    getSize: () => size,
    getConcurrency: () => (size === maxSize ? MAX_CONCURRENCY : 1),
    /** Records a request of requestSize that began at the time startedAt and has just finished. */
    recordRequest: (requestSize, startedAt) => {
      const durationMs = Math.max(1, Date.now() - startedAt);
      const fittingSize = Math.floor(
        (requestSize * TARGET_REQUEST_MS) / durationMs,
      );
      size = Math.min(maxSize, Math.max(size, fittingSize));
    },
  };
};
