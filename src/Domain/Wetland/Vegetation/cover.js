import { sumBy } from '../../../Utils/collections';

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
