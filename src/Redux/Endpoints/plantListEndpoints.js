import {
  downloadPlantLists,
  getPlantListStatus,
  importPlantList,
  loadPlantList,
} from '../../Controller/PlantListController';
import { callController, localApi } from '../localApi';

export const { endpoints: plantListEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    loadPlantList: build.query({
      queryFn: callController(loadPlantList),
      providesTags: ['species'],
      // The list and its search index are built once a session, not each time the picker opens.
      keepUnusedDataFor: Infinity,
      structuralSharing: false,
    }),
    getPlantListStatus: build.query({
      queryFn: callController(getPlantListStatus),
      providesTags: ['plantList', 'species'],
    }),
    downloadPlantLists: build.mutation({
      queryFn: callController(downloadPlantLists),
    }),
    importPlantList: build.mutation({
      queryFn: callController(importPlantList),
    }),
  }),
});
