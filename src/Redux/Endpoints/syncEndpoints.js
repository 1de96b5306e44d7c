import {
  countUnsyncedRecords,
  SYNCED_TYPES,
} from '../../Controller/SyncController';
import { callController, localApi } from '../localApi';

export const { endpoints: syncEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    countUnsyncedRecords: build.query({
      queryFn: callController(countUnsyncedRecords),
      providesTags: SYNCED_TYPES,
    }),
  }),
});
