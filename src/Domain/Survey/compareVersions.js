import isEqual from 'fast-deep-equal';
import { indexById } from '../../Utils/collections';
import { hasRows } from '../Form/fieldTypes';
import { getOptionLabel } from '../Form/options';
import { toPathKey } from '../Form/paths';
import { listSections } from '../Form/sections';
import { getRowLabel } from '../Form/summarizeRow';
import { isFieldHidden } from '../Form/values';
import { describeAnswer, describeRow } from './describeAnswer';

const ROOT_LOCATION = { path: [], labels: [] };

const extendLocation = ({ path, labels }, key, label) => ({
  path: [...path, key],
  labels: [...labels, label],
});

const buildComparison = ({ path, labels }, [kept, conflicting]) => ({
  id: toPathKey(path),
  labels,
  keptText: kept?.text ?? '',
  conflictingText: conflicting?.text ?? '',
  isDifferent: !isEqual(kept, conflicting),
});

/** Returns the parts of a value that have an id: table rows, species, photos or flags. */
const listRows = (field, { values, attachments }) => {
  const value = values[field.key];
  if (field.type === 'photo') {
    return (value ?? []).map(id => attachments[id] ?? { id });
  }
  if (field.type === 'geometry') {
    return value?.flags ?? [];
  }
  return hasRows(field) ? value ?? [] : [];
};

const getRowName = (field, row, index) => {
  if (field.type === 'species') {
    return row.scientificName;
  }
  if (field.type === 'checklist') {
    return getOptionLabel({ options: field.items }, row.id);
  }
  const noun =
    { photo: 'Photo', geometry: 'Flag' }[field.type] ?? getRowLabel(field);
  return `${noun} ${index + 1}`;
};

/** Returns one comparison if the rows that both versions have are in a different order. */
const compareRowOrder = (rowLists, rowNames, location) => {
  const isShared = ({ id }) =>
    rowLists.every(rows => rows.some(row => row.id === id));
  const answers = rowLists.map(rows => {
    const ids = rows.filter(isShared).map(row => row.id);
    return { text: ids.map(id => rowNames.get(id)).join(', '), data: ids };
  });
  const comparison = buildComparison(
    extendLocation(location, '$order', 'Order'),
    answers,
  );
  return comparison.isDifferent ? [comparison] : [];
};

/** Matches rows by id, so that a removed row does not make every later one differ. */
const compareRows = (field, versions, location) => {
  const rowLists = versions.map(version => listRows(field, version));
  const uniqueRows = new Map(rowLists.flat().map(row => [row.id, row]));
  const rowNames = new Map(
    [...uniqueRows].map(([id, row], index) => [
      id,
      getRowName(field, row, index),
    ]),
  );
  const rowComparisons = [...rowNames].flatMap(([id, name]) => {
    const rows = rowLists.map(list => list.find(row => row.id === id));
    const rowLocation = extendLocation(location, id, name);
    const rowVersions = versions.map((version, index) => ({
      ...version,
      values: rows[index] ?? {},
    }));
    return [
      {
        ...buildComparison(
          rowLocation,
          rows.map(row => row && describeRow(field, row, name)),
        ),
        ...(field.type === 'photo' && { photoId: id }),
      },
      ...compareFields(field.columns ?? [], rowVersions, rowLocation),
    ];
  });
  return [...rowComparisons, ...compareRowOrder(rowLists, rowNames, location)];
};

const compareFields = (fields, versions, parentLocation) =>
  fields
    .flatMap(field => {
      const location = extendLocation(parentLocation, field.key, field.label);
      const visibleVersions = versions.map(version =>
        isFieldHidden(field, version.values)
          ? { ...version, values: {} }
          : version,
      );
      const answers = visibleVersions.map(({ values, attachments }) =>
        hasRows(field) || field.type === 'photo'
          ? null
          : describeAnswer(field, values, attachments),
      );
      return [
        buildComparison(location, answers),
        ...compareRows(field, visibleVersions, location),
      ];
    })
    .filter(({ keptText, conflictingText }) => keptText || conflictingText);

/**
 * Compares two versions of a survey, each { name, values, attachments }, answer by answer.
 * Returns [{ heading, rows: [{ id, labels, keptText, conflictingText, isDifferent, photoId? }] }].
 * labels runs from the field to the row to the column. A field that neither answers is omitted.
 */
export const compareVersions = (template, kept, conflicting) => {
  const versions = [kept, conflicting].map(({ values, attachments }) => ({
    values,
    attachments: indexById(attachments),
  }));
  const nameComparison = buildComparison(
    extendLocation(ROOT_LOCATION, '$name', 'Name'),
    [{ text: kept.name }, { text: conflicting.name }],
  );
  return [
    { heading: 'Survey', rows: [nameComparison] },
    ...listSections(template).map(section => ({
      heading: section.label,
      rows: compareFields(section.fields, versions, ROOT_LOCATION),
    })),
  ];
};
