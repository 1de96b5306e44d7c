import { sumBy } from '../../../Utils/collections';
import { clampNumber } from '../../../Utils/numbers';

// The rules compare covers as integer thousandths of a percent, so that 0.1 + 0.2 equals 0.3.
const THOUSANDTHS_PER_PERCENT = 1000;

/** Returns 0 for a coverPct that is empty, unreadable or negative. Validation reports those. */
export const toThousandths = coverPct =>
  typeof coverPct === 'number' && coverPct > 0
    ? Math.round(coverPct * THOUSANDTHS_PER_PERCENT)
    : 0;

export const toPercent = thousandths => thousandths / THOUSANDTHS_PER_PERCENT;

export const sumCover = rows => sumBy(rows, row => row.cover);

export const calculateTotalCoverPct = entries =>
  toPercent(sumBy(entries, entry => toThousandths(entry.coverPct)));

/** Returns the next cover in direction, 1 or -1: by ones up to 10%, then by fives up to 100%. */
export const stepCover = (coverPct, direction) => {
  const current = toPercent(toThousandths(coverPct));
  const step = current + direction > 10 ? 5 : 1;
  const round = direction > 0 ? Math.floor : Math.ceil;
  const next = (round(current / step) + direction) * step;
  return clampNumber(next, 0, 100);
};
