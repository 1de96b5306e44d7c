import { getPullPage } from '../API/SyncAPI';
import { createRequestSizer } from '../Domain/Sync/requestSize';

const PAGE_RECORD_COUNTS = { initialSize: 200, maxSize: 1000 };

/**
 * Returns a function that resolves to the page of query that starts at the cursor since. It also
 * requests the following pages, so that they arrive while the caller stores this one.
 */
export const createPageReader = ({ client }, query, checkpointTracker) => {
  const sizer = createRequestSizer(PAGE_RECORD_COUNTS);
  const requestsBySince = new Map();
  let laterCursors = [];

  const requestPage = async (since, until) => {
    const params = { ...query, since, until, limit: sizer.getSize() };
    const startedAt = Date.now();
    const page = await checkpointTracker.trackRequest(checkpoint =>
      getPullPage(client, { ...params, checkpoint }),
    );
    sizer.recordRequest(page.records.length, startedAt);
    return { ...page, since };
  };

  const prefetchPage = (since, until) => {
    if (!requestsBySince.has(since)) {
      const request = requestPage(since, until);
      // Its error is thrown when the page is read.
      request.catch(() => {});
      requestsBySince.set(since, request);
    }
  };

  const prefetchFollowingPages = page => {
    laterCursors = [...laterCursors, ...(page.laterCursors ?? [])].filter(
      cursor => cursor > page.nextSince,
    );
    prefetchPage(page.nextSince, laterCursors[0]);
    // A record that changes during the pull moves past the last cursor. The page that starts there
    // is therefore requested only when every earlier one has arrived.
    const cursors = laterCursors.slice(0, sizer.getConcurrency());
    for (let index = 1; index < cursors.length; index += 1) {
      prefetchPage(cursors[index - 1], cursors[index]);
    }
  };

  return async since => {
    const page = await (requestsBySince.get(since) ?? requestPage(since));
    requestsBySince.delete(since);
    if (page.hasMore) {
      prefetchFollowingPages(page);
    }
    return page;
  };
};
