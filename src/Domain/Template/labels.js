import { FIELD_TYPES } from '../Form/fieldTypes';

const UNKNOWN_TYPE = {
  label: 'Needs an app update',
  icon: 'help-circle-outline',
};

/** Returns { label, icon } for the type of field, which a newer app may have written. */
export const getFieldType = field => FIELD_TYPES[field.type] ?? UNKNOWN_TYPE;

export const getFieldLabel = field => field.label.trim() || 'Untitled field';

export const getSectionLabel = section =>
  section.label.trim() || 'Untitled section';

export const getDraftName = draft => draft.name.trim() || 'Untitled form';

/** The server numbers versions, so one that has not synced has no number. */
export const describeVersion = ({ version }) =>
  version === null ? 'New version' : `Version ${version}`;
