import { groupBy } from '../../Utils/collections';
import SOIL_COLORS from './data/soilColors.json';
import { parseNotation } from './notation';

const DEFAULT_PAGE_LABEL = '10YR';
const INTERMEDIATE_CHROMAS = { 1: 1.5, 2: 2.5, 3: 3.5, 4: 5, 6: 7 };

const getRowKey = ({ hue, value }) => `${hue} ${value}`;
const CHIPS_BY_ROW = groupBy(
  [...SOIL_COLORS.chips].sort((first, second) => first.chroma - second.chroma),
  getRowKey,
);
const listRowChips = color => CHIPS_BY_ROW.get(getRowKey(color)) ?? [];

/** The pages of the soil color book: [{ label, values, columns: [{ hue, chroma }] }]. */
export const MUNSELL_PAGES = SOIL_COLORS.pages;

/** Returns the chip { hue, value, chroma, hex, name } of color, or undefined if the book has none. */
export const findChip = color =>
  listRowChips(color).find(chip => chip.chroma === color.chroma);

/** Returns the chip that shows notation. An intermediate chroma takes the chip before it. */
export const findNearestChip = notation => {
  const color = parseNotation(notation);
  return color
    ? listRowChips(color).findLast(chip => chip.chroma <= color.chroma)
    : undefined;
};

/** Returns the first page that holds chip or, with no chip, the page that most soils match. */
export const findPage = chip =>
  MUNSELL_PAGES.find(page =>
    chip
      ? page.values.includes(chip.value) &&
        page.columns.some(
          ({ hue, chroma }) => hue === chip.hue && chroma === chip.chroma,
        )
      : page.label === DEFAULT_PAGE_LABEL,
  );

/** Returns the chroma halfway to the next column, or undefined for neutral and for chroma 8. */
export const getIntermediateChroma = chip => INTERMEDIATE_CHROMAS[chip.chroma];
