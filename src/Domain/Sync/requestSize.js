const INITIAL_FRACTION = 1 / 8;
const FAST_REQUEST_MS = 5000;

/**
 * Sizes the requests of one sync. They start small enough to finish within their timeout on a very
 * slow link, and double after each fast one, up to maxSize.
 */
export const createRequestSizer = maxSize => {
  let size = maxSize * INITIAL_FRACTION;
  return {
    getSize: () => size,
    measureRequest: async request => {
      const startedAt = Date.now();
      const response = await request;
      if (Date.now() - startedAt < FAST_REQUEST_MS) {
        size = Math.min(maxSize, size * 2);
      }
      return response;
    },
  };
};
