import { postFile } from './MediaAPI';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PlantListContent']>} */
export const getPlantList = async (client, plantListId) =>
  (await client.get(`/plant-lists/${plantListId}`)).data;

/** @returns {Promise<Schemas['PlantListImportResult']>} */
export const postPlantList = (session, { path, name }) =>
  postFile(session, { urlPath: '/plant-lists', path, name });
