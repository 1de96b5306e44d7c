import { createId } from '../../src/Utils/ids';
import { HttpError } from './httpAdapter';

export const createPlantRoutes = () => ({
  'POST /plant-lists': () => {
    throw new HttpError(501, 'Only the real server can read a workbook.');
  },
});

/** Announces and serves a plant list on a fake server, as an import does. Returns its record. */
export const publishPlantList = ({ store, routes }, content) => {
  const updatedAt = new Date().toISOString();
  for (const plantList of store.listRecords('plantList')) {
    const regions = plantList.regions.filter(
      region => !content.regions.includes(region),
    );
    const deleted = regions.length === 0;
    store.putRecord({ ...plantList, regions, deleted, updatedAt });
  }
  const record = {
    type: 'plantList',
    id: createId(),
    updatedAt,
    deleted: false,
    edition: content.edition,
    regions: content.regions,
    speciesCount: content.species.length,
  };
  store.putRecord(record);
  routes[`GET /plant-lists/${record.id}`] = () => content;
  return record;
};
