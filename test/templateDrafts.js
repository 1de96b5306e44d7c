import { createVersionDraft } from '../src/Domain/Template/drafts';
import { listFieldEntries } from '../src/Domain/Template/fieldScopes';
import { buildTemplate } from './factories';

export const buildField = (key, type, overrides) => ({
  key,
  label: key,
  type,
  ...overrides,
});

/** Returns a computed field that totals values, a binding. */
export const buildTotalField = (key, values) =>
  buildField(key, 'computed', {
    formula: 'columnAggregate',
    inputs: { values, operation: { value: 'sum' } },
  });

export const buildDraft = (fields, overrides) =>
  createVersionDraft(buildTemplate({ fields, ...overrides }));

export const findDraftId = (draft, key) =>
  listFieldEntries(draft).find(({ field }) => field.key === key).field.draftId;
