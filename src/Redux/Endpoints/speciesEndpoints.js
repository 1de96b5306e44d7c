import {
  listFavoriteIds,
  listProjectSpecies,
  setFavorite,
} from '../../Controller/SpeciesController';
import { callController, localApi } from '../localApi';

export const { endpoints: speciesEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listFavoriteIds: build.query({
      queryFn: callController(listFavoriteIds),
      providesTags: ['favorite'],
    }),
    // Without a tag, so that adding a species does not read the project's surveys again.
    listProjectSpecies: build.query({
      queryFn: callController(listProjectSpecies),
    }),
    setFavorite: build.mutation({ queryFn: callController(setFavorite) }),
  }),
});
