import { toWarning } from '../Form/issues';
import { findRegion } from './regions';

// Matches the symbol in "149B", "MLRA 149 b", "004A" and "136 Southern Piedmont".
const MLRA_PATTERN = /^\D*0*(\d{1,3})(?!\d)\s*([A-F]\b)?/;

const parseMlra = text =>
  MLRA_PATTERN.exec(text.toUpperCase())?.slice(1).join('') ?? null;

/**
 * Returns the facts that decide which indicators apply at a sampling point. The survey stores them,
 * so a submitted sheet keeps its region when the project's changes.
 */
export const calculateWetlandSite = ({
  region: regionNumber,
  lrr = null,
  lrrOptions = [],
  mlra: mlraText = '',
  isRiverine = false,
  isTilled = false,
}) => {
  const region = findRegion(regionNumber);
  const mlra = parseMlra(mlraText);
  const lrrRegions = lrrOptions.find(option => option.value === lrr)?.regions;
  const messages = [
    !region &&
      'The project has no wetland region, so no indicator applies. A manager can set it in the project.',
    region &&
      lrrRegions &&
      !lrrRegions.includes(region.code) &&
      `LRR ${lrr} is not usually in the ${region.name} region.`,
    mlraText.trim() &&
      !mlra &&
      `“${mlraText}” is not an MLRA. Type its symbol, such as 147 or 149B.`,
  ];
  return {
    regionCode: region?.code ?? null,
    regionName: region?.name ?? null,
    lrr,
    mlra,
    isRiverine,
    isTilled,
    issues: messages.filter(Boolean).map(toWarning),
  };
};
