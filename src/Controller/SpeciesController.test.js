import { createTestOrg } from '../../test/createTestOrg';
import { buildSurvey } from '../../test/factories';
import { publishPlantList } from '../../test/fakeServer/plantRoutes';
import { buildSpecies, buildSpeciesEntry } from '../../test/speciesFactories';
import {
  downloadPlantLists,
  getPlantListStatus,
  loadPlantList,
} from './PlantListController';
import {
  listFavoriteIds,
  listProjectSpecies,
  setFavorite,
} from './SpeciesController';
import { loadSurveyForm } from './SurveyFormController';
import { syncRecords } from './SyncController';

const [ARID_WEST, NCNE] = [3, 9];
const PLANTS_FIELD = { key: 'plants', label: 'Plants', type: 'species' };
const TEMPLATE = {
  fields: [
    PLANTS_FIELD,
    { key: 'animals', label: 'Animals', type: 'species', isFreeText: true },
    {
      key: 'quadrats',
      label: 'Quadrats',
      type: 'table',
      columns: [PLANTS_FIELD],
    },
  ],
};
const NEW_EDITION = {
  edition: '2024',
  regions: [ARID_WEST],
  species: [
    buildSpecies('Carex barbarae', { indicatorByRegion: { 3: 'FAC' } }),
    buildSpecies('Juncus balticus', { indicatorByRegion: { 3: 'FACU' } }),
  ],
};

const syncWithPlantLists = async session => {
  await syncRecords(session);
  await downloadPlantLists(session);
};

const openOrg = async ({
  wetlandRegion = ARID_WEST,
  plantList,
  ...surveyKeys
} = {}) => {
  const org = createTestOrg({ template: TEMPLATE, project: { wetlandRegion } });
  const { project, template, technician: author } = org;
  const survey = buildSurvey({ project, template, author, ...surveyKeys });
  org.addRecords(survey);
  if (plantList) {
    publishPlantList(org.server, plantList);
  }
  const session = await org.createSession(author);
  await downloadPlantLists(session);
  return { ...org, session, survey };
};

describe('opening a survey', () => {
  const TYPED = {
    scientificName: 'Carex barbarae',
    indicatorStatus: 'OBL',
    isUserRated: true,
  };
  const OVERRIDDEN = {
    indicatorStatus: 'FAC',
    isUserRated: true,
    statusRemark: 'Subregion',
  };

  test.each([
    [
      'takes the rating of a new region',
      {},
      { wetlandRegion: NCNE },
      { indicatorStatus: 'OBL', region: NCNE },
    ],
    [
      'takes the rating of a new edition',
      {},
      { plantList: NEW_EDITION },
      { indicatorStatus: 'FACU', edition: '2024' },
    ],
    [
      'leaves an approved survey alone',
      {},
      { plantList: NEW_EDITION, status: 'approved' },
      { indicatorStatus: 'FACW', edition: '2022' },
    ],
    [
      'keeps an override',
      OVERRIDDEN,
      { plantList: NEW_EDITION },
      { indicatorStatus: 'FAC', listedStatus: 'FACU' },
    ],
    [
      'keeps the rating of a typed species',
      TYPED,
      {},
      { indicatorStatus: 'OBL' },
    ],
    [
      'rates a typed species once the list has it',
      TYPED,
      { plantList: NEW_EDITION },
      { indicatorStatus: 'FAC', isUserRated: false },
    ],
    [
      'keeps a rating from a list that this phone lacks',
      { scientificName: 'Carex barbarae' },
      {},
      { indicatorStatus: 'FACW' },
    ],
    [
      'drops such a rating in a new region',
      { scientificName: 'Carex barbarae' },
      { wetlandRegion: NCNE },
      { indicatorStatus: null },
    ],
    [
      'ignores a list of another region',
      {},
      { wetlandRegion: NCNE, plantList: NEW_EDITION },
      { indicatorStatus: 'OBL' },
    ],
    [
      'has no rating without a region',
      {},
      { wetlandRegion: null },
      { indicatorStatus: null },
    ],
  ])('%s', async (title, entryKeys, options, expected) => {
    const values = { plants: [buildSpeciesEntry(entryKeys)] };
    const { session, survey } = await openOrg({ ...options, values });

    const form = await loadSurveyForm(session, survey.id);

    expect(form.values.plants).toMatchObject([expected]);
  });

  test('refreshes a species field inside a table row', async () => {
    const values = { quadrats: [{ id: 'row', plants: [buildSpeciesEntry()] }] };
    const { session, survey } = await openOrg({ wetlandRegion: NCNE, values });

    const form = await loadSurveyForm(session, survey.id);

    expect(form.values.quadrats[0].plants[0].indicatorStatus).toBe('OBL');
  });
});

describe('plant lists', () => {
  test('a sync with no new edition is one request', async () => {
    const { session, server } = await openOrg({ plantList: NEW_EDITION });
    server.requests.length = 0;

    await syncWithPlantLists(session);

    expect(server.requests).toEqual(['GET /sync/pull']);
  });

  test.each([6000, 6001])(
    'loads all %i species of a long list in order',
    async speciesCount => {
      const species = Array.from({ length: speciesCount }, (_, index) =>
        buildSpecies(`Carex ${String(index).padStart(4, '0')}`),
      );
      const { session } = await openOrg({
        plantList: { ...NEW_EDITION, species },
      });

      const plantList = await loadPlantList(session, { region: ARID_WEST });

      expect(plantList.species).toEqual(species);
    },
  );

  test('a later import replaces the downloaded species', async () => {
    const { session, server } = await openOrg({ plantList: NEW_EDITION });
    const species = [buildSpecies('Salix exigua')];
    publishPlantList(server, { ...NEW_EDITION, species });

    await syncWithPlantLists(session);

    expect(await session.database.execute('SELECT id FROM species')).toEqual([
      { id: 'salix-exigua' },
    ]);
  });

  test('the old list stays in use when a download fails', async () => {
    const { session, server } = await openOrg({ plantList: NEW_EDITION });
    const { id } = publishPlantList(server, {
      ...NEW_EDITION,
      edition: '2026',
    });
    delete server.routes[`GET /plant-lists/${id}`];

    await expect(syncWithPlantLists(session)).rejects.toMatchObject({
      status: 404,
    });

    expect(await loadPlantList(session, { region: ARID_WEST })).toMatchObject(
      NEW_EDITION,
    );
  });

  test.each([
    [true, undefined],
    [false, NEW_EDITION],
  ])('needsImport is %p', async (expected, plantList) => {
    const { session } = await openOrg({ plantList });

    expect((await getPlantListStatus(session)).needsImport).toBe(expected);
  });
});

test('unstarring removes a favorite that two phones starred', async () => {
  const { session, createSession, technician } = await openOrg();
  const otherSession = await createSession(technician);
  const speciesId = 'juncus-balticus';
  for (const phone of [otherSession, session]) {
    await setFavorite(phone, { speciesId, isFavorite: true });
    await syncRecords(phone);
  }

  await setFavorite(session, { speciesId, isFavorite: false });

  expect(await listFavoriteIds(session)).toEqual([]);
});

test.each([
  [false, 'Juncus balticus'],
  [true, 'Burrowing owl'],
])(
  'project species with isFreeText %p are only %s',
  async (isFreeText, scientificName) => {
    const { session, project } = await openOrg({
      values: {
        plants: [buildSpeciesEntry(), buildSpeciesEntry({ stratum: 'shrub' })],
        animals: [buildSpeciesEntry({ scientificName: 'Burrowing owl' })],
      },
    });

    const entries = await listProjectSpecies(session, {
      projectId: project.id,
      isFreeText,
    });

    expect(entries).toMatchObject([{ scientificName }]);
  },
);
