import {
  deleteDraft,
  readDraft,
  selectDrafts,
  writeDraft,
} from '../Database/templateDraftTable';
import {
  selectLatestTemplates,
  selectTemplateVersions,
  templateTable,
} from '../Database/templateTable';
import { isAdmin } from '../Domain/Account/roles';
import {
  createCopyDraft,
  createVersionDraft,
  toDefinition,
} from '../Domain/Template/drafts';
import { validateTemplate } from '../Domain/Template/validateTemplate';
import { indexById } from '../Utils/collections';
import { UserError } from '../Utils/errors';
import { createId } from '../Utils/ids';

/** Returns a summary of the latest version of each template that a new survey can use. */
export const listTemplates = async ({ database }) =>
  (await selectLatestTemplates(database)).filter(
    template => !template.isRetired,
  );

/** Returns { templates, drafts }: summaries of every template and of each unfinished edit. */
export const loadLibrary = async ({ database, user }) => ({
  templates: await selectLatestTemplates(database),
  drafts: isAdmin(user) ? await selectDrafts(database) : [],
});

export const requireTemplate = async (executor, templateId) => {
  const template = await templateTable.findRecord(executor, templateId);
  if (!template) {
    throw new UserError(
      'This form has not reached this phone yet. Sync, then try again.',
    );
  }
  return template;
};

/** Returns the template versions that surveys use, by id. */
export const loadSurveyTemplates = async (executor, surveys) => {
  const templateIds = [...new Set(surveys.map(survey => survey.templateId))];
  return indexById(await templateTable.selectByIds(executor, templateIds));
};

/** Returns { template, versions } for one version and its family. */
export const loadTemplate = async ({ database }, templateId) => {
  const template = await requireTemplate(database, templateId);
  return {
    template,
    versions: await selectTemplateVersions(database, template.familyId),
  };
};

export const listTemplateVersions = ({ database }, familyId) =>
  selectTemplateVersions(database, familyId);

export const loadCopyDraft = async ({ database }, templateId) =>
  createCopyDraft(await requireTemplate(database, templateId));

/** Returns the family's unfinished edit, or else a new draft from the version templateId. */
export const loadVersionDraft = async (
  { database },
  { familyId, templateId },
) =>
  (await readDraft(database, familyId)) ??
  createVersionDraft(await requireTemplate(database, templateId));

export const saveDraft = ({ database }, draft) =>
  database.transact(transaction => writeDraft(transaction, draft));

export const discardDraft = ({ database }, familyId) =>
  database.transact(transaction => deleteDraft(transaction, familyId));

const insertVersion = async (
  transaction,
  user,
  { familyId, ...definition },
) => {
  if (!isAdmin(user)) {
    throw new UserError('Only an admin can change a form.');
  }
  const versions = await selectTemplateVersions(transaction, familyId);
  return templateTable.saveEdit(transaction, {
    ...toDefinition(definition),
    id: versions.length === 0 ? familyId : createId(),
    familyId,
    version: null,
    builtIn: false,
  });
};

/** Adds draft to its family as a new version, and removes the unfinished edit. */
export const saveTemplateVersion = ({ database, user }, draft) =>
  database.transact(async transaction => {
    const [issue] = validateTemplate(draft);
    if (issue) {
      throw new UserError(issue.message);
    }
    await deleteDraft(transaction, draft.familyId);
    return insertVersion(transaction, user, draft);
  });

/** Surveys refer to versions, so a form is never deleted. A new version retires or restores it. */
export const setTemplateRetired = (
  { database, user },
  { templateId, isRetired },
) =>
  database.transact(async transaction => {
    const template = await requireTemplate(transaction, templateId);
    return insertVersion(transaction, user, {
      ...template,
      properties: { ...template.properties, isRetired },
    });
  });
