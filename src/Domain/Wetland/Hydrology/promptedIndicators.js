import {
  isConcentration,
  isMuck,
  sumPercentages,
} from '../Soil/layerPredicates';
import { listRuns, parseProfile } from '../Soil/profile';
import { MAX_DRY_SEASON_DEPTH_IN } from './derivedIndicators';

const MAX_REDOX_DEPTH_IN = 12;
const MIN_CONCENTRATION_PCT = 2;
const MAX_THIN_MUCK_IN = 1;
const SPARSE_COVER_PCT = 5;
const MAX_AQUITARD_DEPTH_IN = 24;
const MAX_ALASKA_ORGANIC_DEPTH_IN = 40;
const ORGANIC_SOIL_CODES = ['A1', 'A2', 'A3'];

const isPoreLining = feature =>
  isConcentration(feature) && ['PL', 'PL/M'].includes(feature.location);

/** Returns [{ codes, explanation, condition }] for the indicators that the rest of the sheet points to. */
export const listPromptedIndicators = ({
  site,
  layers: rows,
  soilCodes = [],
  localRelief,
  worksheets,
  restrictiveLayerDepthIn,
  waterTableDepthIn,
}) => {
  const layers = parseProfile(rows).filter(
    layer => layer.topIn < MAX_REDOX_DEPTH_IN,
  );
  const findLayerWith = isFeature =>
    layers.find(
      layer =>
        sumPercentages(layer.features.filter(isFeature)) >=
        MIN_CONCENTRATION_PCT,
    );
  const poreLiningLayer = findLayerWith(isPoreLining);
  const tilledLayer = site.isTilled && findLayerWith(isConcentration);
  const reducedLayer = layers.find(layer =>
    layer.features.some(({ type }) => type === 'RM'),
  );
  const [muckRun] = listRuns(layers, isMuck);
  const herbCoverPct = worksheets?.strata?.find(
    ({ key }) => key === 'herb',
  )?.totalCoverPct;
  const isDeepAlaskaWaterTable =
    site.regionCode === 'AK' &&
    soilCodes.some(code => ORGANIC_SOIL_CODES.includes(code)) &&
    waterTableDepthIn > MAX_DRY_SEASON_DEPTH_IN &&
    waterTableDepthIn <= MAX_ALASKA_ORGANIC_DEPTH_IN;

  return [
    localRelief === 'Concave' &&
      herbCoverPct < SPARSE_COVER_PCT && {
        codes: ['B8'],
        explanation: `The surface is concave, and the recorded herb cover is ${herbCoverPct}%.`,
        condition: 'Only if ponding keeps the ground bare.',
      },
    soilCodes.includes('A4') && {
      codes: ['C1'],
      explanation: 'The soil indicator A4 Hydrogen Sulfide is checked.',
    },
    isDeepAlaskaWaterTable && {
      codes: ['C2'],
      explanation: `The water table is at ${waterTableDepthIn} in. In Alaska’s organic soils it can count down to ${MAX_ALASKA_ORGANIC_DEPTH_IN} in.`,
      condition: 'Only in organic soil, during the dry season or a dry year.',
    },
    poreLiningLayer && {
      codes: ['C3'],
      explanation: `Soil layer ${poreLiningLayer.number} has ${MIN_CONCENTRATION_PCT}% or more concentrations in pore linings.`,
      condition: 'Only if they surround living roots.',
    },
    reducedLayer && {
      codes: ['C4'],
      explanation: `Soil layer ${reducedLayer.number} has a reduced matrix.`,
    },
    tilledLayer && {
      codes: ['C6'],
      explanation: `The soil is tilled, and layer ${tilledLayer.number} has ${MIN_CONCENTRATION_PCT}% or more concentrations.`,
      condition:
        'Only if they formed in the tilled layer since it was last tilled.',
    },
    muckRun?.topIn === 0 &&
      muckRun.bottomIn <= MAX_THIN_MUCK_IN && {
        codes: ['C7'],
        explanation: `The surface is ${muckRun.bottomIn} in of muck.`,
      },
    restrictiveLayerDepthIn <= MAX_AQUITARD_DEPTH_IN && {
      codes: ['D3'],
      explanation: `There is a restrictive layer at ${restrictiveLayerDepthIn} in.`,
      condition: 'Only if it can perch water within 12 in of the surface.',
    },
  ].filter(Boolean);
};
