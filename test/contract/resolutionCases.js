import { createId } from '../../src/Utils/ids';
import { editRecord, LATER_MS } from './createContractContext';

const EAST = { values: { site: 'East' } };
const WEST = { values: { site: 'West' } };

const saveApproved = async ({ author, manager, buildDraft }) => {
  const survey = await author.saveRecords(buildDraft({ status: 'submitted' }));
  await manager.saveRecords(editRecord(survey, { status: 'approved' }));
  return survey;
};

const createApprovedSurveyCase = status => async context => {
  const { authorTablet, manager, expect } = context;
  const survey = await saveApproved(context);

  const result = await authorTablet.pushRecord(
    editRecord(survey, { ...WEST, status }, LATER_MS),
  );

  expect(result).toMatchObject({
    status: 'conflict',
    record: { status: 'approved', values: survey.values },
  });
  expect(await manager.listRecords('surveyConflict')).toMatchObject([WEST]);
};

export const RESOLUTION_CASES = {
  'applies the newer of two edits and keeps the stored one as a conflict':
    async ({ author, authorTablet, buildDraft, expect }) => {
      const survey = await author.saveRecords(buildDraft());
      await author.saveRecords(editRecord(survey, EAST));

      await authorTablet.saveRecords(editRecord(survey, WEST, LATER_MS));

      expect(await author.listRecords('survey')).toMatchObject([WEST]);
      expect(await author.listRecords('surveyConflict')).toMatchObject([EAST]);
    },

  'keeps an older edit as one conflict however often it is sent': async ({
    author,
    authorTablet,
    buildDraft,
    expect,
  }) => {
    const survey = await author.saveRecords(buildDraft());
    await author.saveRecords(editRecord(survey, EAST, LATER_MS));

    await authorTablet.pushRecord(editRecord(survey, WEST));
    const result = await authorTablet.pushRecord(editRecord(survey, WEST));

    expect(result).toMatchObject({ status: 'conflict', record: EAST });
    expect(await author.listRecords('surveyConflict')).toMatchObject([WEST]);
  },

  'keeps a superseded name': async ({
    author,
    authorTablet,
    buildDraft,
    expect,
  }) => {
    const survey = await author.saveRecords(buildDraft());
    await author.saveRecords(editRecord(survey, { name: 'Upland 1' }));

    await authorTablet.saveRecords(
      editRecord(survey, { name: 'Wetland 1' }, LATER_MS),
    );

    expect(await author.listRecords('surveyConflict')).toMatchObject([
      { name: 'Upland 1' },
    ]);
  },

  'stores one survey and no conflict for a push that is resent 8 times, two at once':
    async ({ author, buildDraft, expect }) => {
      const survey = buildDraft();

      for (let round = 0; round < 4; round += 1) {
        await Promise.all([
          author.pushRecord(survey),
          author.pushRecord(survey),
        ]);
      }

      expect(await author.listRecords('survey')).toHaveLength(1);
      expect(await author.listRecords('surveyConflict')).toEqual([]);
    },

  'makes no conflict of the edit that follows a lost response': async ({
    author,
    buildDraft,
    expect,
  }) => {
    const survey = await author.saveRecords(buildDraft());
    await author.saveRecords(editRecord(survey, EAST));

    await author.saveRecords(editRecord(survey, WEST, LATER_MS));

    expect(await author.listRecords('surveyConflict')).toEqual([]);
  },

  'makes no conflict of a delayed duplicate of an earlier push': async ({
    author,
    buildDraft,
    expect,
  }) => {
    const survey = await author.saveRecords(buildDraft());
    await author.saveRecords(editRecord(survey, EAST));

    const result = await author.pushRecord(survey);

    expect(result).toMatchObject({ status: 'unchanged', record: EAST });
    expect(await author.listRecords('surveyConflict')).toEqual([]);
  },

  'keeps a phone’s edit when its own delayed request from a fast clock wins':
    async ({ author, authorTablet, buildDraft, expect }) => {
      const survey = await author.saveRecords(buildDraft());
      const tabletEdit = await authorTablet.saveRecords(
        editRecord(survey, { name: 'Upland 1' }),
      );
      await author.saveRecords(editRecord(tabletEdit, EAST));

      await author.saveRecords(editRecord(survey, WEST, LATER_MS));

      expect(await author.listRecords('surveyConflict')).toMatchObject([EAST]);
    },

  'answers a retry that arrives after approval with the approved survey':
    async context => {
      const { author, expect } = context;
      const survey = await saveApproved(context);

      const result = await author.pushRecord(survey);

      expect(result.record.status).toBe('approved');
      expect(await author.listRecords('surveyConflict')).toEqual([]);
    },

  'keeps a submitted survey against a newer draft': async ({
    author,
    authorTablet,
    buildDraft,
    expect,
  }) => {
    const survey = await author.saveRecords(buildDraft());
    await author.saveRecords(editRecord(survey, { status: 'submitted' }));

    const result = await authorTablet.pushRecord(
      editRecord(survey, WEST, LATER_MS),
    );

    expect(result).toMatchObject({
      status: 'conflict',
      record: { status: 'submitted' },
    });
    expect(await author.listRecords('surveyConflict')).toMatchObject([WEST]);
  },

  'keeps an approved survey against a newer draft':
    createApprovedSurveyCase('draft'),

  'keeps an approved survey against a newer submission':
    createApprovedSurveyCase('submitted'),

  'applies the author’s edit of a returned survey': async ({
    author,
    manager,
    buildDraft,
    expect,
  }) => {
    const survey = await author.saveRecords(
      buildDraft({ status: 'submitted' }),
    );
    const returned = await manager.saveRecords(
      editRecord(survey, { status: 'returned' }),
    );

    await author.saveRecords(editRecord(returned, EAST));

    expect(await manager.listRecords('survey')).toMatchObject([
      { ...EAST, status: 'returned' },
    ]);
  },

  'records who submitted and returned a survey, and ignores a pushed history':
    async ({ author, manager, buildDraft, expect }) => {
      const survey = await author.saveRecords(
        buildDraft({ status: 'submitted', history: [{ status: 'approved' }] }),
      );

      const result = await manager.pushRecord(
        editRecord(survey, {
          status: 'returned',
          reviewComment: 'Add the slope',
        }),
      );

      expect(result.serverFields.history).toMatchObject([
        { status: 'submitted', userId: author.id, comment: '' },
        { status: 'returned', userId: manager.id, comment: 'Add the slope' },
      ]);
    },

  'refuses the approval of a submission that has since been returned and resubmitted':
    async ({ admin, author, manager, buildDraft, expect }) => {
      const survey = await author.saveRecords(
        buildDraft({ status: 'submitted' }),
      );
      const returned = await admin.saveRecords(
        editRecord(survey, { status: 'returned' }),
      );
      await author.saveRecords(editRecord(returned, { status: 'submitted' }));

      const result = await manager.pushRecord(
        editRecord(survey, { status: 'approved' }, LATER_MS),
      );

      expect(result).toMatchObject({
        status: 'conflict',
        record: { status: 'submitted' },
      });
    },

  'refuses a review that changes values': async ({
    author,
    manager,
    buildDraft,
    expect,
  }) => {
    const survey = await author.saveRecords(
      buildDraft({ status: 'submitted' }),
    );

    const result = await manager.pushRecord(
      editRecord(survey, { ...EAST, status: 'approved' }),
    );

    expect(result.record).toMatchObject({
      status: 'submitted',
      values: survey.values,
    });
    expect(await author.listRecords('surveyConflict')).toEqual([]);
  },

  'refuses the deletion of a project that has an approved survey':
    async context => {
      const { manager, project, expect } = context;
      await saveApproved(context);

      const result = await manager.pushRecord(
        editRecord(project, { deleted: true }),
      );

      expect(result).toMatchObject({
        status: 'conflict',
        record: { deleted: false },
      });
    },

  'numbers template versions in the order in which they arrive': async ({
    admin,
    template,
    expect,
  }) => {
    const results = await admin.pushRecords([
      { ...template, id: createId() },
      { ...template, id: createId() },
    ]);

    expect(results.map(result => result.serverFields.version)).toEqual([2, 3]);
  },

  'never changes a template version': async ({ admin, template, expect }) => {
    const result = await admin.pushRecord(
      editRecord(template, { name: 'Renamed' }),
    );

    expect(result).toMatchObject({
      status: 'conflict',
      record: { name: 'Site visit' },
    });
  },
};
