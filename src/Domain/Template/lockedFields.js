import { FORMULAS } from '../Formula/formulas';
import { listFieldEntries, listOwners } from './fieldScopes';
import { listReferences } from './references';

// These layouts print any template. The others find their fields by key.
const GENERAL_LAYOUTS = [undefined, 'agencyForm'];

/** Returns whether field has a component or formula that was written for one built-in form. */
const isSpecialized = ({ appearance = 'buttons', formula }) =>
  appearance !== 'buttons' || FORMULAS[formula]?.isInternal === true;

/**
 * Returns the fields whose structure the builder must not change: the specialized ones, their
 * inputs, and the columns of both. Their code relies on keys and options that validation cannot see.
 */
export const listLockedFields = template => {
  const entries = listFieldEntries(template);
  const lockedFields = new Set(
    entries
      .filter(({ field }) => isSpecialized(field))
      .flatMap(({ field, scope }) => [
        field,
        ...listReferences({ inputs: field.inputs }, scope).flatMap(
          ({ fields }) => fields ?? [],
        ),
      ]),
  );
  return entries
    .filter(({ field, scope }) =>
      [field, ...listOwners(scope)].some(candidate =>
        lockedFields.has(candidate),
      ),
    )
    .map(({ field }) => field);
};

/** Returns whether the report layout that draft started with may look field up by its key. */
export const isKeyUsedByLayout = (draft, field) =>
  !GENERAL_LAYOUTS.includes(draft.originalReportLayout) &&
  field.hasAutomaticKey === undefined;
