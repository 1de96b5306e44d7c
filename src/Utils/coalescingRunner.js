/**
 * Runs one task at a time. Requests made while a task is running share a single later run, so
 * every caller's promise settles after a run that started after its request.
 */
export const createCoalescingRunner = () => {
  let lastRun = Promise.resolve();
  let queuedRun = null;
  return {
    request: task => {
      if (!queuedRun) {
        queuedRun = lastRun.then(() => {
          queuedRun = null;
          return task();
        });
        lastRun = queuedRun.catch(() => {});
      }
      return queuedRun;
    },
  };
};
