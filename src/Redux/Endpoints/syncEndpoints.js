import { MEDIA_TABLE_NAMES } from '../../Controller/MediaController';
import { loadOfflineStatus } from '../../Controller/OfflineController';
import {
  countUnsyncedRecords,
  SYNCED_TYPES,
} from '../../Controller/SyncController';
import {
  discardRejectedChange,
  listUnsyncedItems,
  moveUnsyncedWork,
} from '../../Controller/UnsyncedController';
import { callController, localApi } from '../localApi';

export const { endpoints: syncEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    countUnsyncedRecords: build.query({
      queryFn: callController(countUnsyncedRecords),
      providesTags: SYNCED_TYPES,
    }),
    listUnsyncedItems: build.query({
      queryFn: callController(listUnsyncedItems),
      providesTags: [...SYNCED_TYPES, 'projectAccess'],
    }),
    loadOfflineStatus: build.query({
      queryFn: callController(loadOfflineStatus),
      providesTags: [
        ...MEDIA_TABLE_NAMES,
        'project',
        'projectAccess',
        'survey',
      ],
    }),
    discardRejectedChange: build.mutation({
      queryFn: callController(discardRejectedChange),
    }),
    moveUnsyncedWork: build.mutation({
      queryFn: callController(moveUnsyncedWork),
    }),
  }),
});
