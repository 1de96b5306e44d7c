import { formatCount, joinDetails } from '../../Utils/format';
import { findRegion, WETLAND_REGIONS } from '../Wetland/regions';
import bundledPlantList from './data/bundledPlantList.json';

export const getBundledPlantList = () => bundledPlantList;

/** Returns the imported list that serves region, if any. Without a region the largest serves. */
export const selectPlantList = (plantLists, region) =>
  plantLists
    .filter(plantList => !region || plantList.regions.includes(region))
    .sort((first, second) => second.speciesCount - first.speciesCount)[0];

const getPlantListName = ({ isStarter, edition }) =>
  isStarter ? 'Starter list' : `${edition} edition`;

export const describePlantList = plantList =>
  joinDetails(
    getPlantListName(plantList),
    formatCount(plantList.speciesCount, 'species', 'species'),
  );

const joinRegionNames = regions =>
  regions.map(region => region.name).join('; ');

export const describeRegions = regionNumbers => {
  const otherRegions = WETLAND_REGIONS.filter(
    region => !regionNumbers.includes(region.number),
  );
  if (otherRegions.length === 0) {
    return 'All ten regions';
  }
  return otherRegions.length < regionNumbers.length
    ? `All regions except ${joinRegionNames(otherRegions)}`
    : joinRegionNames(regionNumbers.map(findRegion));
};
