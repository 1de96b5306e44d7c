import { createId } from '../../src/Utils/ids';
import {
  buildPhoto,
  buildPoint,
  buildProject,
  buildTemplate,
} from '../factories';
import { editRecord } from './createContractContext';

const NOT_AUTHOR = 'Only its author can change a survey.';

// Each row is [description, caller, function that builds the record, reason].
const REJECTIONS = [
  [
    'a non-member’s survey',
    'nonMember',
    ({ buildDraft, nonMember }) => buildDraft({ author: nonMember }),
    'This project was deleted, or you are no longer a member of it.',
  ],
  [
    'a new survey in another user’s name',
    'manager',
    ({ buildDraft }) => buildDraft(),
    'Only its author can create a survey.',
  ],
  [
    'a new survey that is approved',
    'author',
    ({ buildDraft }) => buildDraft({ status: 'approved' }),
    'A survey must be submitted before it is reviewed.',
  ],
  [
    'a survey of an unknown template',
    'author',
    ({ buildDraft }) => buildDraft({ templateId: createId() }),
    "This survey's template is not on the server.",
  ],
  [
    'a submission by another user',
    'manager',
    ({ survey }) => editRecord(survey, { status: 'submitted' }),
    NOT_AUTHOR,
  ],
  [
    'a deletion by another user',
    'admin',
    ({ survey }) => editRecord(survey, { deleted: true }),
    NOT_AUTHOR,
  ],
  [
    'a photo on another user’s survey',
    'manager',
    ({ survey }) => buildPhoto({ survey }),
    NOT_AUTHOR,
  ],
  [
    'an approval by a technician',
    'author',
    ({ survey }) => editRecord(survey, { status: 'approved' }),
    'Only a manager can approve a survey.',
  ],
  [
    'a change of author',
    'author',
    ({ survey, manager }) => editRecord(survey, { authorId: manager.id }),
    "A survey's author and template cannot change.",
  ],
  [
    'a point without its survey',
    'author',
    ({ buildDraft }) => buildPoint({ survey: buildDraft() }),
    'Its survey is not on the server.',
  ],
  [
    'a technician’s project',
    'author',
    () => buildProject(),
    'Only a manager can change a project.',
  ],
  [
    'a manager’s template',
    'manager',
    () => buildTemplate(),
    'Only an admin can change a template.',
  ],
  [
    'a member record',
    'author',
    ({ survey }) => ({ ...survey, type: 'member' }),
    'The server does not know this kind of record.',
  ],
  [
    'a null record',
    'author',
    () => null,
    'The server does not know this kind of record.',
  ],
  [
    'a null character',
    'author',
    ({ buildDraft }) => buildDraft({ values: { site: 'a\0' } }),
    'It holds a null character. Retype any pasted text.',
  ],
  [
    'values above 1 MB',
    'author',
    ({ buildDraft }) =>
      buildDraft({ values: { site: 'a'.repeat(1024 * 1024) } }),
    'A survey can hold at most 1 MB of answers.',
  ],
];

const createRejectionCase = ([description, callerKey, buildRecord, reason]) => [
  `rejects ${description}`,
  async context => {
    const survey = await context.author.saveRecords(context.buildDraft());

    const result = await context[callerKey].pushRecord(
      buildRecord({ ...context, survey }),
    );

    context.expect(result).toEqual({ status: 'rejected', reason });
  },
];

export const REJECTION_CASES = {
  ...Object.fromEntries(REJECTIONS.map(createRejectionCase)),

  'rejects a change of project': async ({
    author,
    manager,
    project,
    buildDraft,
    expect,
  }) => {
    const otherProject = await manager.saveRecords({
      ...project,
      id: createId(),
    });
    const survey = await author.saveRecords(buildDraft());

    const result = await author.pushRecord(
      editRecord(survey, { projectId: otherProject.id }),
    );

    expect(result.reason).toBe('It belongs to another project.');
  },

  'applies 8 of 9 surveys when one is malformed': async ({
    author,
    buildDraft,
    expect,
  }) => {
    const surveys = Array.from({ length: 9 }, () => buildDraft());
    surveys[4].updatedAt = 'yesterday';

    const results = await author.pushRecords(surveys);

    expect(results[4].status).toBe('rejected');
    expect(await author.listRecords('survey')).toHaveLength(8);
  },

  'answers 413 to a push of 501 records': async ({
    author,
    buildDraft,
    expect,
  }) => {
    const request = author.pushRecords(
      Array.from({ length: 501 }, () => buildDraft()),
    );

    await expect(request).rejects.toMatchObject({
      response: {
        status: 413,
        data: { detail: 'A push can hold at most 500 records.' },
      },
    });
  },
};
