import { buildPhoto, buildPoint } from '../factories';
import { editRecord, LATER_MS } from './createContractContext';

/** Returns [survey, point, photo], where survey is version with a new point and photo. */
export const addAttachments = version => {
  const point = buildPoint({ survey: version, lat: 38.50000001 });
  const photo = buildPhoto({ survey: version, caption: 'Soil pit' });
  return [
    { ...version, values: { location: point.id, photos: [photo.id] } },
    point,
    photo,
  ];
};

export const ATTACHMENT_CASES = {
  'applies a caption edit that precedes its survey’s submission in one push':
    async ({ author, buildDraft, expect }) => {
      const [survey, , photo] = addAttachments(buildDraft());
      await author.saveRecords(survey, photo);

      await author.saveRecords(
        editRecord(photo, { caption: 'Redox' }),
        editRecord(survey, { status: 'submitted' }),
      );

      expect(await author.listRecords('photo')).toMatchObject([
        { caption: 'Redox', deleted: false },
      ]);
    },

  'accepts a listed photo that arrives after its survey was submitted': async ({
    author,
    buildDraft,
    expect,
  }) => {
    const [survey, , photo] = addAttachments(
      buildDraft({ status: 'submitted' }),
    );
    await author.saveRecords(survey);

    await author.saveRecords(photo);

    expect(await author.listRecords('photo')).toMatchObject([
      { deleted: false },
    ]);
  },

  'keeps edits to a locked survey’s coordinates and captions as a conflict':
    async ({ author, authorTablet, buildDraft, expect }) => {
      const [survey, point, photo] = addAttachments(
        buildDraft({ status: 'submitted' }),
      );
      await author.saveRecords(survey, point, photo);

      const results = await authorTablet.pushRecords([
        editRecord(point, { lat: 39 }),
        editRecord(photo, { caption: 'Redox' }),
      ]);

      expect(results).toMatchObject([
        { record: { lat: 38.50000001 } },
        { record: { caption: 'Soil pit' } },
      ]);
      expect(await author.listRecords('surveyConflict')).toMatchObject([
        { points: [{ lat: 39 }], photos: [{ caption: 'Redox' }] },
      ]);
    },

  'keeps a caption that loses to the photo’s deletion on another phone':
    async ({ author, authorTablet, buildDraft, expect }) => {
      const [survey, , photo] = addAttachments(buildDraft());
      await author.saveRecords(survey, photo);
      await author.saveRecords(
        editRecord(survey, { values: {} }),
        editRecord(photo, { deleted: true }, LATER_MS),
      );

      await authorTablet.pushRecords([
        editRecord(survey, {}, LATER_MS),
        editRecord(photo, { caption: 'Redox' }),
      ]);

      const conflicts = await author.listRecords('surveyConflict');
      expect(conflicts.flatMap(conflict => conflict.photos)).toMatchObject([
        { caption: 'Redox' },
      ]);
      expect(await author.listRecords('photo')).toMatchObject([
        { deleted: false },
      ]);
    },

  'ignores a pushed remotePath': async ({ author, buildDraft, expect }) => {
    const [survey, , photo] = addAttachments(buildDraft());

    await author.saveRecords(survey, {
      ...photo,
      remotePath: 'another/file.jpg',
    });

    expect(await author.listRecords('photo')).toMatchObject([
      { remotePath: null },
    ]);
  },

  'delivers a deletion as a tombstone that keeps its values': async ({
    author,
    manager,
    buildDraft,
    expect,
  }) => {
    const survey = await author.saveRecords(buildDraft());
    const since = await manager.readCursor();

    await author.saveRecords(editRecord(survey, { deleted: true }));

    expect(await manager.listRecords('survey', { since })).toMatchObject([
      { deleted: true, values: survey.values },
    ]);
  },

  'cascades a deletion to the points and photos that another phone added':
    async ({ author, authorTablet, buildDraft, expect }) => {
      const survey = await authorTablet.saveRecords(
        ...addAttachments(buildDraft()),
      );

      await author.saveRecords(editRecord(survey, { deleted: true }));

      expect(await author.listRecords('point')).toMatchObject([
        { deleted: true },
      ]);
      expect(await author.listRecords('photo')).toMatchObject([
        { deleted: true },
      ]);
    },

  'deletes a photo that arrives after its survey was deleted': async ({
    author,
    buildDraft,
    expect,
  }) => {
    const [survey, , photo] = addAttachments(buildDraft({ deleted: true }));
    await author.saveRecords(survey);

    await author.saveRecords(photo);

    expect(await author.listRecords('photo')).toMatchObject([
      { deleted: true },
    ]);
  },

  'undeletes a survey’s photos when a newer edit undeletes it': async ({
    author,
    authorTablet,
    buildDraft,
    expect,
  }) => {
    const survey = await author.saveRecords(...addAttachments(buildDraft()));
    await author.saveRecords(editRecord(survey, { deleted: true }));

    await authorTablet.saveRecords(
      editRecord(survey, { name: 'Wetland 1' }, LATER_MS),
    );

    expect(await author.listRecords('photo')).toMatchObject([
      { deleted: false },
    ]);
    expect(await author.listRecords('surveyConflict')).toEqual([]);
  },

  'saves an edit that loses to a deletion as a new draft': async ({
    author,
    authorTablet,
    buildDraft,
    expect,
  }) => {
    const survey = await author.saveRecords(buildDraft());
    await author.saveRecords(editRecord(survey, { deleted: true }, LATER_MS));

    await authorTablet.pushRecord(
      editRecord(survey, { values: { site: 'East' } }),
    );

    expect(await author.listRecords('survey')).toMatchObject([
      { id: survey.id, deleted: true },
      {
        name: 'SV-JM-01 (conflict copy)',
        values: { site: 'East' },
        deleted: false,
      },
    ]);
  },

  'refuses the deletion of a submitted survey and of its photo': async ({
    author,
    authorTablet,
    buildDraft,
    expect,
  }) => {
    const [survey, , photo] = addAttachments(buildDraft());
    await author.saveRecords(
      editRecord(survey, { status: 'submitted' }),
      photo,
    );

    const results = await authorTablet.pushRecords(
      [survey, photo].map(record =>
        editRecord(record, { deleted: true }, LATER_MS),
      ),
    );

    expect(results.map(result => result.record.deleted)).toEqual([
      false,
      false,
    ]);
  },
};
