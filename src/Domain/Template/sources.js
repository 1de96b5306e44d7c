import { hasRows } from '../Form/fieldTypes';
import { getOptions } from '../Form/options';
import { FORMULAS } from '../Formula/formulas';
import { hasCover } from '../Species/speciesFields';
import { findFieldEntry } from './fieldScopes';
import { getFieldLabel } from './labels';

// A source is a value that a rule or formula can read:
// { reference, label, type, unit, options, isMultiple, isList }.

const POINT_SOURCES = [
  { reference: 'lat', label: 'Latitude', type: 'number', unit: '°' },
  { reference: 'lon', label: 'Longitude', type: 'number', unit: '°' },
  { reference: 'datum', label: 'Datum', type: 'text' },
];
const COVER_SOURCE = {
  reference: 'coverPct',
  label: 'Cover',
  type: 'number',
  unit: '%',
};

const COMPATIBLE_TYPES = {
  date: ['date', 'dateTime'],
  table: ['table', 'checklist', 'species'],
};

const toSource = definition => ({
  reference: definition.key,
  label: getFieldLabel(definition),
  type: definition.type,
  unit: definition.unit,
  isMultiple: definition.isMultiple,
  isList: definition.isList,
  options: getOptions(definition),
});

const listCoverSources = field =>
  field?.type === 'species' && hasCover(field) ? [COVER_SOURCE] : [];

const listPartSources = field => {
  if (field.type === 'point') {
    return POINT_SOURCES;
  }
  if (field.type === 'computed') {
    return (FORMULAS[field.formula]?.outputs ?? []).map(toSource);
  }
  return hasRows(field)
    ? [
        ...listCoverSources(field),
        ...(field.columns ?? []).flatMap(listFieldSources),
      ].map(source => ({
        ...source,
        isList: true,
      }))
    : [];
};

const listFieldSources = field => [
  toSource(field),
  ...listPartSources(field).map(part => ({
    ...part,
    reference: `${field.key}.${part.reference}`,
    label: `${getFieldLabel(field)}: ${part.label}`,
  })),
];

const listRowSources = scope =>
  listCoverSources(scope.owner).map(source => ({
    ...source,
    reference: `$row.${source.reference}`,
  }));

/** Returns what can be read in scope, nearest first, except from excludedField and the enclosing tables. */
export const listSources = (scope, excludedField) => {
  const sources = listRowSources(scope);
  for (
    let outer = scope, excluded = excludedField;
    outer;
    excluded = outer.owner, outer = outer.parent
  ) {
    for (const field of outer.fields) {
      const isShadowed =
        outer !== scope && findFieldEntry(scope, field.key).field !== field;
      if (field !== excluded && !isShadowed) {
        sources.push(...listFieldSources(field));
      }
    }
  }
  return sources;
};

/** Returns the source that reference names, or undefined. */
export const findSource = (scope, reference) => {
  const entry = findFieldEntry(scope, reference.split('.')[0]);
  const sources = entry ? listFieldSources(entry.field) : listRowSources(scope);
  return sources.find(source => source.reference === reference);
};

/** Returns whether a formula's input can take source, alone or as an item of a list. */
export const canBindSource = (input, source) =>
  (COMPATIBLE_TYPES[input.type] ?? [input.type]).includes(source.type) &&
  (!source.isList || input.isList === true) &&
  (!source.isMultiple || input.isMultiple === true);

export const toSourceOption = ({ reference, label }) => ({
  value: reference,
  label,
});
