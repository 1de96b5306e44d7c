import { addAttachments } from './attachmentCases';
import { editRecord } from './createContractContext';

/** Returns a conflict with a point and a photo that its submitted survey does not have. */
const createConflict = async ({ author, authorTablet, buildDraft }) => {
  const survey = await author.saveRecords(buildDraft({ status: 'submitted' }));
  await authorTablet.pushRecords(
    addAttachments(editRecord(survey, { status: 'draft' })),
  );
  return (await author.listRecords('surveyConflict'))[0];
};

const closeConflict = (conflict, resolution, delayMs) =>
  editRecord(conflict, { resolution, deleted: true }, delayMs);

export const CONFLICT_CASES = {
  'keeps the photo that only an open conflict refers to': async context => {
    const { manager, expect } = context;

    const conflict = await createConflict(context);

    expect(await manager.listRecords('photo')).toMatchObject([
      { id: conflict.photos[0].id, deleted: false },
    ]);
  },

  'deletes a dismissed conflict with the photo that only it refers to':
    async context => {
      const { author, manager, expect } = context;
      const conflict = await createConflict(context);

      await manager.saveRecords(closeConflict(conflict, 'dismissed'));

      expect(await author.listRecords('surveyConflict')).toMatchObject([
        { deleted: true },
      ]);
      expect(await author.listRecords('photo')).toMatchObject([
        { deleted: true },
      ]);
      expect(await author.listRecords('survey')).toHaveLength(1);
    },

  'saves a conflict as its author’s draft, with its point and a photo of the same file':
    async context => {
      const { author, manager, expect } = context;
      const conflict = await createConflict(context);

      await manager.saveRecords(closeConflict(conflict, 'savedAsDraft'));

      const [, draft] = await author.listRecords('survey');
      const findLiveRecord = async type =>
        (await author.listRecords(type)).find(({ deleted }) => !deleted);
      expect(draft).toMatchObject({ status: 'draft', authorId: author.id });
      expect(await findLiveRecord('point')).toMatchObject({
        id: draft.values.location,
        surveyId: draft.id,
        lat: 38.50000001,
      });
      expect(await findLiveRecord('photo')).toMatchObject({
        id: draft.values.photos[0],
        surveyId: draft.id,
        mediaId: conflict.photos[0].mediaId,
      });
    },

  'creates one draft when two managers save a conflict and one of them retries':
    async context => {
      const { admin, manager, expect } = context;
      const conflict = await createConflict(context);

      await manager.pushRecord(closeConflict(conflict, 'savedAsDraft'));
      await manager.pushRecord(closeConflict(conflict, 'savedAsDraft'));
      await admin.pushRecord(closeConflict(conflict, 'savedAsDraft', 2000));

      expect(await manager.listRecords('survey')).toHaveLength(2);
    },

  'creates the draft although another manager dismissed the conflict later':
    async context => {
      const { admin, manager, expect } = context;
      const conflict = await createConflict(context);
      await admin.saveRecords(closeConflict(conflict, 'dismissed', 2000));

      await manager.pushRecord(closeConflict(conflict, 'savedAsDraft'));

      expect(await manager.listRecords('survey')).toHaveLength(2);
    },

  'rejects a technician’s resolution': async context => {
    const { author, expect } = context;
    const conflict = await createConflict(context);

    const result = await author.pushRecord(
      closeConflict(conflict, 'dismissed'),
    );

    expect(result.reason).toBe('Only a manager can resolve a conflict.');
  },

  'rejects a resolution that changes the conflict’s values': async context => {
    const { manager, expect } = context;
    const conflict = await createConflict(context);

    const result = await manager.pushRecord(
      closeConflict({ ...conflict, values: {} }, 'savedAsDraft'),
    );

    expect(result.reason).toBe(
      'A conflict can only be dismissed or saved as a draft.',
    );
  },
};
