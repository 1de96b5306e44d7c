import moment from 'moment';
import { createId } from '../../Utils/ids';
import { TEMPORAL_FORMATS } from './fieldTypes';
import { isEmptyValue, OTHER_SUFFIX } from './values';

const DEFAULT_SOURCES = {
  'project.name': ({ project }) => project.name,
  'project.client': ({ project }) => project.client,
  'project.state': ({ project }) => project.state,
  'user.displayName': ({ user }) => user.displayName,
  now: ({ now }, field) =>
    moment(now).format(TEMPORAL_FORMATS[field.type]?.stored),
  previousSurvey: ({ previousValues }, field) => previousValues?.[field.key],
  previousRow: ({ previousRow }, field) =>
    previousRow?.[field.default.field ?? field.key],
};

const getDefaultValue = (field, sources) => {
  const sourceName = field.default?.from;
  return sourceName
    ? DEFAULT_SOURCES[sourceName]?.(sources, field) ?? field.default.fallback
    : field.default;
};

/** Returns the default values of fields. sources is { project, user, now?, previousValues? }. */
export const createDefaultValues = (fields, sources) => {
  const values = {};
  for (const field of fields) {
    const value = getDefaultValue(field, sources);
    if (!isEmptyValue(value)) {
      values[field.key] = value;
    }
    const otherKey = field.key + OTHER_SUFFIX;
    if (
      field.default?.from === 'previousSurvey' &&
      sources.previousValues?.[otherKey]
    ) {
      values[otherKey] = sources.previousValues[otherKey];
    }
  }
  return values;
};

/** Returns a new row of a table field, to follow rows. */
export const createRow = (field, rows, sources) => ({
  ...createDefaultValues(field.columns, {
    ...sources,
    previousRow: rows.at(-1),
  }),
  id: createId(),
});
