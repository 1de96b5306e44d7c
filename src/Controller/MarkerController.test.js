import { createTestOrg } from '../../test/createTestOrg';
import { buildPoint, buildSurvey } from '../../test/factories';
import { buildFlags, buildRectangle } from '../../test/layerFixtures';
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
  { key: 'pools', label: 'Pools', type: 'table', columns: [BOUNDARY_FIELD] },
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
