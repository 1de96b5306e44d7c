import { createId } from '../../Utils/ids';
import { createDefaultValues } from '../Form/defaults';
import { toDefinition } from './drafts';
import { isIssueWithin } from './validateTemplate';

const PREVIEW_PROJECT = {
  name: 'Preview project',
  client: 'Preview client',
  state: 'CA',
  wetlandRegion: 3,
};

/** Returns a form, shaped like loadSurveyForm's result, in which user can try template out. */
export const createPreviewForm = (template, user) => ({
  survey: { id: createId(), projectId: null, name: 'Preview', status: 'draft' },
  template,
  isEditable: true,
  values: createDefaultValues(template.fields, {
    project: PREVIEW_PROJECT,
    user,
  }),
  context: { project: PREVIEW_PROJECT, points: {}, otherSurveyValues: [] },
});

/** Returns the part of draft that the form engine can run: without the fields and section rules that have issues. */
export const toPreviewTemplate = (draft, issues) =>
  toDefinition({
    ...draft,
    sections: draft.sections.map(section =>
      issues.some(issue => issue.section === section)
        ? { ...section, visibleWhen: undefined }
        : section,
    ),
    fields: draft.fields.filter(
      field => !issues.some(issue => isIssueWithin(issue, field)),
    ),
  });
