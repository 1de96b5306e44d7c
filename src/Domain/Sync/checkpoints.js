/**
 * Tracks the checkpoints that a request must present, so that the server can tell if it has lost
 * any. A response's checkpoint replaces only those that its own request presented: a backup may
 * have been restored between two concurrent requests.
 */
export const createCheckpointTracker = storedCheckpoints => {
  let checkpoints = storedCheckpoints;
  return {
    getCheckpoints: () => checkpoints,
    /** Returns the response of sendRequest(checkpoints). */
    trackRequest: async sendRequest => {
      const presented = checkpoints;
      const response = await sendRequest(presented);
      const remaining = checkpoints.filter(item => !presented.includes(item));
      checkpoints = [...new Set([...remaining, response.checkpoint])];
      return response;
    },
  };
};
