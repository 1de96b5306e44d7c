import { formatNotation } from '../../Munsell/notation';
import {
  getConcentrationPct,
  getDepletionPct,
  listConcentrations,
} from './layerPredicates';
import { getThickness } from './profile';

const describeColors = layer => {
  const matrixText = layer.matrices
    .map(({ color, pct }) => `${pct}% ${formatNotation(color)}`)
    .join(' and ');
  const contrasts = [
    ...new Set(listConcentrations(layer).map(({ contrast }) => contrast)),
  ].sort();
  const featureText = [
    contrasts.length > 0 &&
      `${getConcentrationPct(layer)}% ${contrasts.join(' or ')} concentrations`,
    getDepletionPct(layer) > 0 && `${getDepletionPct(layer)}% depletions`,
  ]
    .filter(Boolean)
    .join(' and ');
  return featureText ? `${matrixText} with ${featureText}` : matrixText;
};

const describeStart = ({ startIn, originIn }) => {
  if (originIn > 0 && startIn >= 0) {
    return `${startIn} in below the organic surface layer`;
  }
  return startIn + originIn === 0
    ? 'at the surface'
    : `at ${startIn + originIn} in`;
};

/** Returns the sentence that shows how run meets rule. */
export const describeRun = (rule, run) => {
  const numbers = run.layers.map(layer => layer.number).join(' and ');
  const thickness = `${getThickness(run)} in thick`;
  const start = describeStart(run);
  const clause =
    run.layers.length === 1
      ? `Layer ${numbers} is ${thickness}, starts ${start}, and has`
      : `Layers ${numbers} are ${thickness}, start ${start}, and have`;
  return `${clause} ${rule.feature}: ${run.layers
    .map(describeColors)
    .join('; ')}.`;
};

const describeLimit = ({ minThicknessIn, maxStartIn }) =>
  [
    minThicknessIn > 0 && `at least ${minThicknessIn} in thick`,
    maxStartIn === 0 && 'starting at the surface',
    maxStartIn > 0 &&
      maxStartIn < Infinity &&
      `starting within ${maxStartIn} in`,
  ]
    .filter(Boolean)
    .join(' and ');

export const describeRequirement = rule =>
  `${rule.feature}, ${rule.limits.map(describeLimit).join(', or ')}`;
