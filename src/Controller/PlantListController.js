import isEqual from 'fast-deep-equal';
import { getPlantList, postPlantList } from '../API/PlantListAPI';
import { selectAnnouncedLists } from '../Database/plantListTable';
import {
  replaceDownloadedLists,
  selectAllSpecies,
  selectDownloadedLists,
  selectSpeciesByIds,
} from '../Database/speciesTable';
import {
  getBundledPlantList,
  selectPlantList,
} from '../Domain/Species/plantLists';
import { UserError } from '../Utils/errors';
import { BYTES_PER_MEGABYTE } from '../Utils/units';

const MAX_WORKBOOK_BYTES = 10 * BYTES_PER_MEGABYTE;

/**
 * Returns the list that rates plants in region, as { edition, isStarter, species }. With
 * speciesIds, the other species may be left out.
 */
export const loadPlantList = async ({ database }, { region, speciesIds }) => {
  const plantList = selectPlantList(
    await selectDownloadedLists(database),
    region,
  );
  if (!plantList) {
    return getBundledPlantList();
  }
  const species = speciesIds
    ? await selectSpeciesByIds(database, plantList.id, speciesIds)
    : await selectAllSpecies(database, plantList.id);
  return { ...plantList, species };
};

/** Returns the lists in use on this phone, and whether one awaits download or import. */
export const getPlantListStatus = async ({ database }) => {
  const downloadedLists = await selectDownloadedLists(database);
  const announcedLists = await selectAnnouncedLists(database);
  const { species, ...bundledList } = getBundledPlantList();
  const bundledRegions = bundledList.regions.filter(
    region => !selectPlantList(downloadedLists, region),
  );
  return {
    plantLists: [
      ...downloadedLists,
      {
        ...bundledList,
        id: 'bundled',
        regions: bundledRegions,
        speciesCount: species.length,
      },
    ].filter(plantList => plantList.regions.length > 0),
    hasPendingDownload: !isEqual(announcedLists, downloadedLists),
    needsImport: Boolean(bundledList.isStarter) && announcedLists.length === 0,
  };
};

/** Downloads the lists that sync announced. The old ones stay in use until all have arrived. */
export const downloadPlantLists = async ({ client, database }) => {
  const announcedLists = await selectAnnouncedLists(database);
  const downloadedLists = await selectDownloadedLists(database);
  if (isEqual(announcedLists, downloadedLists)) {
    return;
  }
  const speciesByListId = {};
  for (const { id } of announcedLists) {
    if (!downloadedLists.some(plantList => plantList.id === id)) {
      speciesByListId[id] = (await getPlantList(client, id)).species;
    }
  }
  await database.transact(transaction =>
    replaceDownloadedLists(transaction, announcedLists, speciesByListId),
  );
};

const checkWorkbookSize = ({ name, sizeBytes }) => {
  if (sizeBytes > MAX_WORKBOOK_BYTES) {
    throw new UserError(
      `${name} is larger than 10 MB, the limit for a plant list.`,
    );
  }
};

/** Has the admin pick a workbook and uploads it. Returns the server's result, or null on cancel. */
export const importPlantList = async session => {
  const { documentPicker, files } = session.device;
  const file = await documentPicker.pickFile({
    types: ['xlsx'],
    checkFile: checkWorkbookSize,
  });
  if (!file) {
    return null;
  }
  try {
    return await postPlantList(session, file);
  } finally {
    await files.deleteFile(file.path);
  }
};
