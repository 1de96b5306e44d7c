import {
  listFavoriteIds,
  listProjectSpecies,
  setFavorite,
} from '../../Controller/SpeciesController';
import { callController, localApi } from '../localApi';

const PROJECT_SPECIES_RETENTION_SECONDS = 120;

export const { endpoints: speciesEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listFavoriteIds: build.query({
      queryFn: callController(listFavoriteIds),
      providesTags: ['favorite'],
      keepUnusedDataFor: Infinity,
    }),
    // Cached by the argument's surveyId and without a tag, so that a plot reads the project's surveys once.
    listProjectSpecies: build.query({
      queryFn: callController(listProjectSpecies),
      keepUnusedDataFor: PROJECT_SPECIES_RETENTION_SECONDS,
    }),
    setFavorite: build.mutation({ queryFn: callController(setFavorite) }),
  }),
});
