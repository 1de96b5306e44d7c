import { getCenterOfBounds, isPointInPolygon } from 'geolib';
import { hasRows } from '../Form/fieldTypes';
import { isFieldHidden } from '../Form/values';
import { toBoundaryGeometry } from './boundary';
import { createFeatureIndex } from './featureIndex';

/** Returns the values of the visible fields of fieldType, among fields and in their rows. */
export const listVisibleValues = (fields, values, fieldType) =>
  fields
    .filter(field => values[field.key] && !isFieldHidden(field, values))
    .flatMap(field => {
      const value = values[field.key];
      if (hasRows(field)) {
        return value.flatMap(row =>
          listVisibleValues(field.columns ?? [], row, fieldType),
        );
      }
      return field.type === fieldType ? [value] : [];
    });

const hasConditionalPoint = (field, isWithinCondition) => {
  const isConditional = Boolean(isWithinCondition || field.visibleWhen);
  return field.type === 'point'
    ? isConditional
    : (field.columns ?? []).some(column =>
        hasConditionalPoint(column, isConditional),
      );
};

/** Returns whether a show-when rule of template can hide one of its point fields. */
export const canHidePoint = ({ fields, sections }) =>
  fields.some(field =>
    hasConditionalPoint(
      field,
      sections?.find(({ key }) => key === field.section)?.visibleWhen,
    ),
  );

/** Returns where a boundary's marker goes: the middle of an area, or else its middle flag. */
export const findMarkerPosition = ({ shape, flags }) => {
  const { latitude, longitude } = getCenterOfBounds(flags);
  const center = { lat: latitude, lon: longitude };
  if (shape === 'polygon' && isPointInPolygon(center, flags)) {
    return center;
  }
  const { lat, lon } = flags[Math.floor(flags.length / 2)];
  return { lat, lon };
};

/** Returns a feature index of the boundaries among markers. Each feature's properties are { marker }. */
export const createBoundaryIndex = markers => {
  const index = createFeatureIndex();
  index.addFeatures(
    markers
      .filter(marker => marker.boundary)
      .map(marker => ({
        type: 'Feature',
        properties: { marker },
        geometry: toBoundaryGeometry(marker.boundary),
      })),
  );
  return index;
};

export const listMarkerPositions = marker => marker.boundary?.flags ?? [marker];
