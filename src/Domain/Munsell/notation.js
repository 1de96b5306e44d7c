export const NEUTRAL_HUE = 'N';

const HUE_FAMILIES = ['R', 'YR', 'Y', 'GY', 'G', 'BG', 'B', 'PB', 'P', 'RP'];
const HUE_CIRCLE = HUE_FAMILIES.flatMap(family =>
  [2.5, 5, 7.5, 10].map(step => step + family),
);
const NOTATION_PATTERN = /^([\d.]+[A-Z]+|N)([\d.]+)(?:\/([\d.]*)(\+)?)?$/;

/** Returns the hue's position on the circle of 40 steps, from 2.5R through yellow to 10RP. */
export const getHueIndex = hue => HUE_CIRCLE.indexOf(hue);

/** Returns the steps between two hues, the short way around. Neutral is one step from any hue. */
export const countHueSteps = (firstHue, secondHue) => {
  if (firstHue === secondHue) {
    return 0;
  }
  if (firstHue === NEUTRAL_HUE || secondHue === NEUTRAL_HUE) {
    return 1;
  }
  const stepCount = Math.abs(getHueIndex(firstHue) - getHueIndex(secondHue));
  return Math.min(stepCount, HUE_CIRCLE.length - stepCount);
};

/** Returns { hue, value, chroma }, or null if notation is unreadable. Chroma "2+" is 2.5. */
export const parseNotation = notation => {
  const match = NOTATION_PATTERN.exec(
    (notation ?? '').replace(/\s/g, '').toUpperCase(),
  );
  if (!match) {
    return null;
  }
  const [, hue, valueText, chromaText, plusSign] = match;
  const value = Number(valueText);
  const isNeutral = hue === NEUTRAL_HUE;
  const chroma = isNeutral ? 0 : parseFloat(chromaText) + (plusSign ? 0.5 : 0);
  const isValid =
    (isNeutral || getHueIndex(hue) >= 0) && value <= 10 && chroma >= 0;
  return isValid ? { hue, value, chroma } : null;
};

/** Writes a chroma between two whole numbers as soil scientists do: 2.5 is "2+". */
export const formatChroma = chroma =>
  Number.isInteger(chroma) ? String(chroma) : `${Math.floor(chroma)}+`;

export const formatNotation = ({ hue, value, chroma }) =>
  `${hue} ${value}/${hue === NEUTRAL_HUE ? '' : formatChroma(chroma)}`;
