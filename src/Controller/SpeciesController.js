import {
  favoriteTable,
  selectFavoriteSpeciesIds,
} from '../Database/favoriteTable';
import { selectSurveysWithSpecies } from '../Database/speciesTable';
import { refreshRating } from '../Domain/Species/ratings';
import {
  listSpeciesEntries,
  mapSpeciesEntries,
} from '../Domain/Species/speciesFields';
import { createId } from '../Utils/ids';
import { loadPlantList } from './PlantListController';
import { loadSurveyTemplates } from './TemplateController';

// Bounds the survey values that opening the species picker reads.
const RECENT_SURVEY_COUNT = 100;

/** Returns values with each species entry's rating current for the project's region. */
export const refreshSpeciesRatings = async (
  session,
  { template, project, values },
) => {
  const entries = listSpeciesEntries(template.fields, values, false);
  if (entries.length === 0) {
    return values;
  }
  const region = project.wetlandRegion ?? null;
  const { edition, species } = await loadPlantList(session, {
    region,
    speciesIds: entries.map(entry => entry.speciesId),
  });
  const speciesById = new Map(species.map(item => [item.id, item]));
  return mapSpeciesEntries(template.fields, values, (entry, field) =>
    field.isFreeText
      ? entry
      : refreshRating(entry, speciesById.get(entry.speciesId), {
          region,
          edition,
        }),
  );
};

/** Returns the latest entry of each species in the project's recent surveys. */
export const listProjectSpecies = async (
  { database },
  { projectId, isFreeText },
) => {
  const surveys = projectId
    ? await selectSurveysWithSpecies(database, projectId, RECENT_SURVEY_COUNT)
    : [];
  const templates = await loadSurveyTemplates(database, surveys);
  const entries = surveys
    .reverse()
    .flatMap(({ templateId, values }) =>
      listSpeciesEntries(
        templates[templateId]?.fields ?? [],
        values,
        isFreeText,
      ),
    );
  return [...new Map(entries.map(entry => [entry.speciesId, entry])).values()];
};

export const listFavoriteIds = ({ database }) =>
  selectFavoriteSpeciesIds(database);

export const setFavorite = ({ database, user }, { speciesId, isFavorite }) =>
  database.transact(async transaction => {
    // Starring a species on two offline phones leaves two records.
    const favorites = await favoriteTable.selectRecords(
      transaction,
      'speciesId = ? AND deleted = 0',
      [speciesId],
    );
    if (!isFavorite) {
      for (const favorite of favorites) {
        await favoriteTable.saveEdit(transaction, {
          ...favorite,
          deleted: true,
        });
      }
    } else if (favorites.length === 0) {
      await favoriteTable.saveEdit(transaction, {
        id: createId(),
        userId: user.id,
        speciesId,
      });
    }
  });
