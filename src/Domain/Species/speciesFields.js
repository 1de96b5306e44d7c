import { hasRows } from '../Form/fieldTypes';
import { getOptions } from '../Form/options';
import { findRegion } from '../Wetland/regions';
import { listRegionStrata } from '../Wetland/Vegetation/strata';

export const hasCover = field => field.hasCover !== false;

export const hasColumns = field => field.columns?.length > 0;

/** A field without its own strata is a wetland plot, unless it records no plant cover. */
export const isWetlandPlot = field =>
  !field.strata && hasCover(field) && !field.isFreeText && field.maxRows !== 1;

/**
 * Returns a species field's strata as [{ key, title, storedValues }]. A field without strata has
 * one that stores null. Those of a plot with worksheets also have their totals and rows.
 */
export const listFieldStrata = (field, { region, worksheets }) => {
  if (isWetlandPlot(field)) {
    const strata =
      worksheets?.strata ?? listRegionStrata(findRegion(region)?.code);
    return strata.map(stratum => ({
      ...stratum,
      title: `${stratum.label} stratum`,
    }));
  }
  const options = getOptions({ options: field.strata ?? [] });
  return options.length > 0
    ? options.map(({ value, label }) => ({
        key: value,
        title: label,
        storedValues: [value],
      }))
    : [{ key: field.key, title: field.label, storedValues: [null] }];
};

/** Returns values with mapEntry(entry, field) in place of each species entry, at any depth. */
export const mapSpeciesEntries = (fields, values, mapEntry) => {
  const mappedValues = { ...values };
  for (const field of fields) {
    if (hasRows(field) && values[field.key]) {
      mappedValues[field.key] = values[field.key].map(row =>
        mapSpeciesEntries(
          field.columns ?? [],
          field.type === 'species' ? mapEntry(row, field) : row,
          mapEntry,
        ),
      );
    }
  }
  return mappedValues;
};

/** Returns the entries of the free-text species fields, or else those of the plant fields. */
export const listSpeciesEntries = (fields, values, isFreeText) => {
  const entries = [];
  mapSpeciesEntries(fields, values, (entry, field) => {
    if (Boolean(field.isFreeText) === isFreeText) {
      entries.push(entry);
    }
    return entry;
  });
  return entries;
};
