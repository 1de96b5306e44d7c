import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { createCatalog } from '../../Domain/Species/catalog';
import { useFormSelector } from '../../Hooks/useOpenForm';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { plantListEndpoints } from '../../Redux/Endpoints/plantListEndpoints';
import { speciesEndpoints } from '../../Redux/Endpoints/speciesEndpoints';

const NO_PLANT_LIST = { species: [] };

/** Returns a query of { catalog, favoriteIds } for useSpeciesField's result. */
export const useSpeciesCatalog = ({ field, entries, region }) => {
  const isFreeText = Boolean(field.isFreeText);
  const projectId = useFormSelector(form => form.context.project.id);
  const surveyId = useFormSelector(form => form.survey.id);
  const queries = [
    useScreenQuery(
      plantListEndpoints.loadPlantList,
      isFreeText ? skipToken : { region },
    ),
    useScreenQuery(speciesEndpoints.listProjectSpecies, {
      projectId,
      surveyId,
      isFreeText,
    }),
    useScreenQuery(speciesEndpoints.listFavoriteIds),
  ];
  const [loadedList, projectEntries, favoriteIds] = queries.map(
    query => query.data,
  );
  const plantList = isFreeText ? NO_PLANT_LIST : loadedList;

  // Ranking by the favorites at opening keeps a row under the finger that stars it.
  const [rankedFavoriteIds, setRankedFavoriteIds] = useState(favoriteIds);
  if (favoriteIds && !rankedFavoriteIds) {
    setRankedFavoriteIds(favoriteIds);
  }

  const catalog = useMemo(
    () =>
      plantList &&
      projectEntries &&
      rankedFavoriteIds &&
      createCatalog({
        plantList,
        region,
        usedEntries: [...projectEntries, ...entries],
        favoriteIds: rankedFavoriteIds,
      }),
    [plantList, region, projectEntries, entries, rankedFavoriteIds],
  );
  const failedQuery = queries.find(query => query.error);
  return {
    data: catalog && { catalog, favoriteIds },
    error: failedQuery?.error,
    refetch: failedQuery?.refetch,
  };
};
