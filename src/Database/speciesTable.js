import { splitIntoChunks } from '../Utils/collections';
import { readValue, writeValue } from './keyValueTable';
import { buildPlaceholders, replaceRows } from './sql';
import { surveyTable } from './surveyTable';

const DOWNLOADED_LISTS_KEY = 'downloadedPlantLists';
const ID_CHUNK_SIZE = 500;
// A JSON array of many species loads faster than a row for each. Android limits a row to 2 MB.
const SPECIES_PER_ROW = 3000;

const parseRow = row => JSON.parse(row.data);

/** Returns [{ id, edition, regions, speciesCount }] for the lists whose species are on this phone. */
export const selectDownloadedLists = async executor =>
  (await readValue(executor, DOWNLOADED_LISTS_KEY)) ?? [];

/** Makes plantLists the downloaded lists. newSpeciesByListId has the species of the new ones. */
export const replaceDownloadedLists = async (
  transaction,
  plantLists,
  newSpeciesByListId,
) => {
  const listIds = plantLists.map(plantList => plantList.id);
  await transaction.execute(
    `DELETE FROM species
     WHERE plantListId NOT IN (${buildPlaceholders(listIds)})`,
    listIds,
  );
  for (const [listId, species] of Object.entries(newSpeciesByListId)) {
    await replaceRows(
      transaction,
      'species',
      ['plantListId', 'id', 'data'],
      species.map(item => [listId, item.id, JSON.stringify(item)]),
    );
  }
  await writeValue(transaction, DOWNLOADED_LISTS_KEY, plantLists);
  transaction.markChanged('species');
};

/** Returns a list's species in the order of their ids. */
export const selectAllSpecies = async (executor, plantListId) => {
  let species = [];
  let page;
  do {
    const [row] = await executor.execute(
      `SELECT '[' || IFNULL(group_concat(data), '') || ']' AS data FROM (
         SELECT data FROM species WHERE plantListId = ? AND id > ?
         ORDER BY id LIMIT ${SPECIES_PER_ROW}
       )`,
      [plantListId, species.at(-1)?.id ?? ''],
    );
    page = parseRow(row);
    species = species.concat(page);
  } while (page.length === SPECIES_PER_ROW);
  return species;
};

export const selectSpeciesByIds = async (executor, plantListId, ids) => {
  const rows = [];
  for (const chunk of splitIntoChunks(ids, ID_CHUNK_SIZE)) {
    rows.push(
      ...(await executor.execute(
        `SELECT data FROM species
       WHERE plantListId = ? AND id IN (${buildPlaceholders(chunk)})`,
        [plantListId, ...chunk],
      )),
    );
  }
  return rows.map(parseRow);
};

/** Returns the project's surveys that record a species, newest first. */
export const selectSurveysWithSpecies = (executor, projectId, limit) =>
  surveyTable.selectRecords(
    executor,
    `projectId = ? AND deleted = 0 AND data LIKE '%"speciesId"%'
     ORDER BY createdAt DESC LIMIT CAST(? AS INTEGER)`,
    [projectId, limit],
  );
