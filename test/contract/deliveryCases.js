import { createId } from '../../src/Utils/ids';
import { buildPoint, buildProject } from '../factories';
import { editRecord } from './createContractContext';

const DAY_MS = 24 * 60 * 60 * 1000;

const listIds = records => records.map(record => record.id);

export const DELIVERY_CASES = {
  'delivers an offline edit that is older than another phone’s cursor': async ({
    author,
    manager,
    buildDraft,
    expect,
  }) => {
    const since = await manager.readCursor();

    const survey = await author.saveRecords(
      buildDraft({ updatedAt: '2017-01-01T00:00:00.000Z' }),
    );

    expect(await manager.listRecords('survey', { since })).toMatchObject([
      survey,
    ]);
  },

  'delivers 20 surveys after one from a clock that is a day fast': async ({
    author,
    manager,
    buildDraft,
    expect,
  }) => {
    await author.saveRecords(editRecord(buildDraft(), {}, DAY_MS));
    const since = await manager.readCursor();

    await author.saveRecords(...Array.from({ length: 20 }, () => buildDraft()));

    expect(await manager.listRecords('survey', { since })).toHaveLength(20);
  },

  'delivers 250 surveys with equal timestamps once each, in pages of 100':
    async ({ author, manager, project, buildDraft, expect }) => {
      let page = { nextSince: await manager.readCursor(), hasMore: true };
      const surveys = Array.from({ length: 250 }, () =>
        buildDraft({ updatedAt: project.updatedAt }),
      );
      await author.saveRecords(...surveys);

      const pages = [];
      while (page.hasMore) {
        page = await manager.pullPage({ since: page.nextSince, limit: 100 });
        pages.push(listIds(page.records));
      }

      expect(pages.map(ids => ids.length)).toEqual([100, 100, 50]);
      expect(pages.flat()).toEqual(listIds(surveys));
    },

  'ends a page at until, and says that there is more': async ({
    author,
    manager,
    buildDraft,
    expect,
  }) => {
    const since = await manager.readCursor();
    const survey = await author.saveRecords(buildDraft());
    const until = await manager.readCursor();
    await author.saveRecords(buildDraft());

    const page = await manager.pullPage({ since, until });

    expect(page).toMatchObject({
      records: [survey],
      nextSince: until,
      hasMore: true,
    });
  },

  'gives a later cursor 500 records after the page': async ({
    author,
    manager,
    buildDraft,
    expect,
  }) => {
    const since = await manager.readCursor();
    await author.saveRecords(buildDraft());
    await author.saveRecords(
      ...Array.from({ length: 500 }, () => buildDraft()),
    );
    const lastSurvey = await author.saveRecords(buildDraft());

    const { laterCursors } = await manager.pullPage({ since, limit: 1 });

    expect(
      await manager.listRecords('survey', { since: laterCursors[0] }),
    ).toMatchObject([lastSurvey]);
  },

  'puts a survey’s values on a line of their own in the lines format': async ({
    author,
    manager,
    buildDraft,
    expect,
  }) => {
    const since = await manager.readCursor();
    const survey = buildDraft({ values: { site: 'Kāneʻohe\nBay' } });
    await author.saveRecords(survey, buildPoint({ survey }));

    const text = await manager.pullPage({ since, format: 'lines' });

    const [surveyLine, pointLine, pageLine] = text.split('\n');
    expect([surveyLine, pointLine]).toEqual(['{"site":"Kāneʻohe\\nBay"}', '']);
    expect(JSON.parse(pageLine).records[0]).not.toHaveProperty('values');
  },

  'keeps the cursor when nothing has changed': async ({ manager, expect }) => {
    const since = await manager.readCursor();

    const page = await manager.pullPage({ since });

    expect(page).toMatchObject({
      records: [],
      nextSince: since,
      hasMore: false,
    });
  },

  'omits the records pushed with the pull’s syncId, and moves the cursor past them':
    async ({ author, authorTablet, buildDraft, expect }) => {
      const since = await author.readCursor();
      const syncId = createId();
      const tabletSurvey = await authorTablet.saveRecords(buildDraft());
      await author.pushRecords([buildDraft()], { syncId });

      const page = await author.pullPage({ since, syncId });

      expect(listIds(page.records)).toEqual([tabletSurvey.id]);
      expect(
        await author.listRecords('survey', { since: page.nextSince }),
      ).toEqual([]);
    },

  'delivers no record of a project to a non-member': async ({
    author,
    nonMember,
    project,
    buildDraft,
    expect,
  }) => {
    await author.saveRecords(buildDraft());

    const page = await nonMember.pullPage({ projectId: project.id });

    expect(page.records).toEqual([]);
    expect(page.projectIds).not.toContain(project.id);
  },

  'backfills 30 surveys for a member who is added later': async ({
    author,
    manager,
    nonMember,
    project,
    buildDraft,
    expect,
  }) => {
    await author.saveRecords(...Array.from({ length: 30 }, () => buildDraft()));
    const since = await nonMember.readCursor();

    await manager.saveRecords(
      editRecord(project, { memberIds: [nonMember.id] }),
    );

    expect((await nonMember.pullPage({ since })).projectIds).toContain(
      project.id,
    );
    expect(await nonMember.listRecords('survey')).toHaveLength(30);
  },

  'drops a project from the projectIds of a removed member': async ({
    author,
    manager,
    project,
    expect,
  }) => {
    await manager.saveRecords(editRecord(project, { memberIds: [manager.id] }));

    expect((await author.pullPage({ limit: 1 })).projectIds).not.toContain(
      project.id,
    );
  },

  'drops a deleted project from an admin’s projectIds': async ({
    admin,
    manager,
    project,
    expect,
  }) => {
    await manager.saveRecords(editRecord(project, { deleted: true }));

    expect((await admin.pullPage({ limit: 1 })).projectIds).not.toContain(
      project.id,
    );
  },

  'accepts a project that was created and deleted offline, also when it is sent again':
    async ({ manager, expect }) => {
      const tombstone = buildProject({
        memberIds: [manager.id],
        deleted: true,
      });

      const results = [
        await manager.pushRecord(tombstone),
        await manager.pushRecord(tombstone),
      ];

      expect(results).toMatchObject([
        { status: 'applied' },
        { status: 'unchanged' },
      ]);
    },
};
