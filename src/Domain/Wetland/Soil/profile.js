import { parseNotation } from '../../Munsell/notation';
import { getContrast } from './contrast';
import { roundMeasurement } from './depths';

// Sandy ends at loamy fine sand, so loamy very fine sand and sandy loam are loamy.
const TEXTURES_BY_MATERIAL = {
  organic: ['peat', 'muckyPeat', 'muck'],
  sandy: ['sandy', 'muckySand', 'sand', 'loamySand', 'loamyFineSand'],
  loamy: [
    'loamyClayey',
    'muckyLoamClay',
    'loamyVeryFineSand',
    'sandyLoam',
    'loam',
    'siltLoam',
    'silt',
    'sandyClayLoam',
    'clayLoam',
    'siltyClayLoam',
    'sandyClay',
    'siltyClay',
    'clay',
  ],
};

const findMaterial = texture =>
  Object.keys(TEXTURES_BY_MATERIAL).find(material =>
    TEXTURES_BY_MATERIAL[material].includes(texture),
  );

const parseFeature = (
  { color: notation, pct, type, location },
  matrixColor,
) => {
  const color = parseNotation(notation);
  return color && type && Number.isFinite(pct)
    ? { color, pct, type, location, contrast: getContrast(matrixColor, color) }
    : null;
};

const parseLayer = (row, index) => {
  const matrices = [
    { color: parseNotation(row.matrixColor), pct: row.matrixPct },
    { color: parseNotation(row.secondMatrixColor), pct: row.secondMatrixPct },
  ]
    .filter(({ color, pct }) => color && Number.isFinite(pct))
    .sort((first, second) => second.pct - first.pct);
  const material = findMaterial(row.texture);
  const hasThickness = row.bottomIn > row.topIn;
  if (!hasThickness || !material || matrices.length === 0) {
    return null;
  }
  const { color } = matrices[0];
  const features = (row.redox ?? []).map(feature =>
    parseFeature(feature, color),
  );
  return {
    number: index + 1,
    topIn: row.topIn,
    bottomIn: row.bottomIn,
    texture: row.texture,
    horizon: row.horizon,
    maskedPct: row.maskedPct,
    material,
    color,
    matrices,
    features: features.filter(Boolean),
    isComplete: features.every(Boolean),
  };
};

/**
 * Returns the layers, top down, of the rows that have depths, a texture and a matrix. A layer's
 * color is its dominant matrix color, and its number is its position in the form.
 */
export const parseProfile = (rows = []) =>
  rows
    .map(parseLayer)
    .filter(Boolean)
    .sort(
      (first, second) =>
        first.topIn - second.topIn || first.bottomIn - second.bottomIn,
    );

export const getThickness = ({ topIn, bottomIn }) =>
  roundMeasurement(bottomIn - topIn);

export const findLayerAt = (layers, depthIn) =>
  layers.find(layer => layer.topIn <= depthIn && depthIn < layer.bottomIn);

/** Returns [{ topIn, bottomIn, layers }] for each run of adjacent layers that pass isMatch. */
export const listRuns = (layers, isMatch) => {
  const runs = [];
  for (const layer of layers.filter(isMatch)) {
    const run = runs.at(-1);
    if (run && layer.topIn <= run.bottomIn) {
      run.bottomIn = Math.max(run.bottomIn, layer.bottomIn);
      run.layers.push(layer);
    } else {
      runs.push({
        topIn: layer.topIn,
        bottomIn: layer.bottomIn,
        layers: [layer],
      });
    }
  }
  return runs;
};
