import { createTestOrg } from '../../test/createTestOrg';
import { buildPoint, buildSurvey } from '../../test/factories';
import { buildFlags, buildRectangle } from '../../test/layerFixtures';
import { pointTable } from '../Database/pointTable';
import { surveyTable } from '../Database/surveyTable';
import { buildBoundary } from '../Domain/Map/boundary';
import { createId } from '../Utils/ids';
import { listMarkers } from './MarkerController';

const BOUNDARY_FIELD = { key: 'edge', label: 'Edge', type: 'geometry' };
const FIELDS = [
  { key: 'location', label: 'Location', type: 'point' },
  {
    key: 'outfall',
    label: 'Outfall',
    type: 'point',
    visibleWhen: { field: 'code', isEmpty: false },
  },
  { key: 'code', label: 'Code', type: 'text', isIdentifier: true },
  BOUNDARY_FIELD,
  {
    key: 'pools',
    label: 'Pools',
    type: 'table',
    columns: [
      BOUNDARY_FIELD,
      { key: 'center', label: 'Center', type: 'point' },
    ],
  },
];
const BOUNDARY = buildBoundary(
  'polygon',
  buildFlags(buildRectangle(-121.5, 38.4, -121.3, 38.6)),
);

const listSurveyMarkers = async (values, pointIds = []) => {
  const org = createTestOrg({ template: { fields: FIELDS } });
  const { project, template, technician: author } = org;
  const survey = buildSurvey({ project, template, author, values });
  org.addRecords(survey, ...pointIds.map(id => buildPoint({ survey, id })));
  return listMarkers(await org.createSession(author), project.id);
};

test('omits a point that the values of its survey do not list', async () => {
  const [listedId, unlistedId] = [createId(), createId()];

  const markers = await listSurveyMarkers({ location: listedId }, [
    listedId,
    unlistedId,
  ]);

  expect(markers).toMatchObject([
    { id: listedId, name: 'SV-JM-01', status: 'draft', lat: 38.412706 },
  ]);
});

describe('as records are stored', () => {
  let org;
  let session;

  /** Returns a survey and the point that it lists. */
  const buildLocatedSurvey = overrides => {
    const id = createId();
    const survey = buildSurvey({
      project: org.project,
      template: org.template,
      author: org.technician,
      values: { location: id },
      ...overrides,
    });
    return { survey, point: buildPoint({ survey, id }) };
  };
  const saveRecord = (table, record) =>
    session.database.transact(transaction =>
      table.saveEdit(transaction, record),
    );
  const listProjectMarkers = () => listMarkers(session, org.project.id);

  beforeEach(async () => {
    org = createTestOrg({ template: { fields: FIELDS } });
    session = await org.createSession(org.technician);
  });

  test('marks a point that arrives before its survey', async () => {
    const { survey, point } = buildLocatedSurvey();

    await saveRecord(pointTable, point);
    await saveRecord(surveyTable, survey);

    expect(await listProjectMarkers()).toMatchObject([{ id: point.id }]);
  });

  test('omits a point once a later version of its survey does not list it', async () => {
    const { survey, point } = buildLocatedSurvey();
    await saveRecord(surveyTable, survey);
    await saveRecord(pointTable, point);

    await saveRecord(surveyTable, { ...survey, values: {} });

    expect(await listProjectMarkers()).toEqual([]);
  });

  test.each([
    ['a unit separator', 'Kāne\x1fʻohe', 'Kāne ʻohe'],
    ['a null character', 'East\0 bank', 'East'],
  ])(
    'keeps the next marker intact after a name with %s',
    async (description, name, expectedName) => {
      for (const { survey, point } of [
        buildLocatedSurvey({ name }),
        buildLocatedSurvey({ name: 'West' }),
      ]) {
        await saveRecord(surveyTable, survey);
        await saveRecord(pointTable, point);
      }

      expect(await listProjectMarkers()).toMatchObject([
        { name: expectedName, status: 'draft' },
        { name: 'West', status: 'draft' },
      ]);
    },
  );
});

test('marks each of 1,200 points', async () => {
  const pointIds = Array.from({ length: 1200 }, () => createId());
  const pools = pointIds.map(id => ({ id: `row-${id}`, center: id }));

  const markers = await listSurveyMarkers({ pools }, pointIds);

  expect(markers.map(marker => marker.id).sort()).toEqual(pointIds.sort());
});

test('marks the center of a boundary in a table row', async () => {
  const markers = await listSurveyMarkers({
    pools: [{ id: 'row', edge: BOUNDARY }],
  });

  expect(markers).toMatchObject([
    { lat: 38.5, lon: -121.4, boundary: BOUNDARY },
  ]);
});

test('omits the boundary of a hidden field', async () => {
  expect(
    await listSurveyMarkers({ edge: BOUNDARY, $hidden: ['edge'] }),
  ).toEqual([]);
});

test('omits the point of a hidden field', async () => {
  const pointId = createId();

  const markers = await listSurveyMarkers(
    { outfall: pointId, $hidden: ['outfall'] },
    [pointId],
  );

  expect(markers).toEqual([]);
});

test('names a boundary by the identifier of its survey', async () => {
  const markers = await listSurveyMarkers({ code: 'W-1', edge: BOUNDARY });

  expect(markers).toMatchObject([{ name: 'W-1' }]);
});
