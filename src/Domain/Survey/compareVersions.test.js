import { buildPhoto, buildPoint } from '../../../test/factories';
import { CULVERT_TEMPLATE } from '../../../test/sampleTemplate';
import { compareVersions } from './compareVersions';

const survey = {};
const TEMPLATE = {
  fields: [
    ...CULVERT_TEMPLATE.fields,
    {
      key: 'plants',
      label: 'Plants',
      type: 'species',
      strata: [{ value: 'herb', label: 'Herb' }],
    },
    { key: 'position', label: 'Position', type: 'point' },
    { key: 'photos', label: 'Photos', type: 'photo' },
    { key: 'sketch', label: 'Sketch', type: 'drawing' },
    { key: 'edge', label: 'Edge', type: 'geometry' },
    { key: 'audio', label: 'Audio', type: 'unknownType' },
  ],
};

const buildVersion = (values, attachments = []) => ({
  name: 'CI-JM-01',
  values,
  attachments,
});

const listRows = (kept, conflicting) =>
  compareVersions(TEMPLATE, kept, conflicting).flatMap(({ rows }) => rows);

const listDifferences = (kept, conflicting) =>
  listRows(kept, conflicting)
    .filter(row => row.isDifferent)
    .map(row => [row.labels.join(' > '), row.keptText, row.conflictingText]);

test('omits the fields that neither version answers', () => {
  const rows = listRows(
    buildVersion({ road: 'Route 9', depth: null }),
    buildVersion({ road: 'Route 9', barrels: [] }),
  );

  expect(rows.map(row => [row.labels[0], row.isDifferent])).toEqual([
    ['Name', false],
    ['Road', false],
  ]);
});

test('compares the survey name', () => {
  const renamed = { ...buildVersion({}), name: 'Inlet' };

  expect(listDifferences(buildVersion({}), renamed)).toEqual([
    ['Name', 'CI-JM-01', 'Inlet'],
  ]);
});

test('treats 0 and No as answers', () => {
  const differences = listDifferences(
    buildVersion({}),
    buildVersion({ isFlowing: false, depth: 0 }),
  );

  expect(differences).toEqual([
    ['Water flowing', '', 'No'],
    ['Water depth', '', '0 in'],
  ]);
});

test('treats a hidden value as not recorded', () => {
  const differences = listDifferences(
    buildVersion({ depth: 4, $hidden: ['depth'] }),
    buildVersion({ depth: 4 }),
  );

  expect(differences).toEqual([['Water depth', '', '4 in']]);
});

test('compares the text of Other', () => {
  const [kept, conflicting] = ['Scat', 'Burrow'].map(wildlifeOther =>
    buildVersion({ wildlife: ['other'], wildlifeOther }),
  );

  expect(listDifferences(kept, conflicting)).toEqual([
    ['Wildlife sign', 'Other: Scat', 'Other: Burrow'],
  ]);
});

test('compares a column of a nested table', () => {
  const [kept, conflicting] = ['Rust', 'Crack'].map(note =>
    buildVersion({
      barrels: [{ id: 'a', span: 3, defects: [{ id: 'b', note }] }],
    }),
  );

  expect(listDifferences(kept, conflicting)).toEqual([
    ['Barrels > Barrel 1 > Defects > Defect 1 > Note', 'Rust', 'Crack'],
  ]);
});

test('reports a removed table row, and not the rows after it', () => {
  const barrels = [
    { id: 'a', span: 3 },
    { id: 'b', span: 5 },
  ];

  const differences = listDifferences(
    buildVersion({ barrels }),
    buildVersion({ barrels: barrels.slice(1) }),
  );

  expect(differences).toEqual([
    ['Barrels > Barrel 1', 'Recorded', ''],
    ['Barrels > Barrel 1 > Span', '3 ft', ''],
  ]);
});

test('names a checklist row by its item', () => {
  const differences = listDifferences(
    buildVersion({}),
    buildVersion({ problems: [{ id: 'scour' }] }),
  );

  expect(differences).toEqual([['Problems > Scour', '', 'Checked']]);
});

test.each([
  [{ coverPct: 45 }, 'Herb · 45% · FACW'],
  [{ scientificName: 'Carex densa' }, 'Carex densa · Herb · 40% · FACW'],
  [
    { statusRemark: 'Subregion' },
    'Herb · 40% · FACW · Rating remark: Subregion',
  ],
  [
    { adaptationRemark: 'Shallow roots' },
    'Herb · 40% · FACW · Adaptation: Shallow roots',
  ],
])('reports %j as a difference in a species', (changes, keptText) => {
  const entry = {
    id: 'a',
    scientificName: 'Juncus balticus',
    stratum: 'herb',
    coverPct: 40,
    indicatorStatus: 'FACW',
  };

  const differences = listDifferences(
    buildVersion({ plants: [{ ...entry, ...changes }] }),
    buildVersion({ plants: [entry] }),
  );

  expect(differences).toEqual([
    ['Plants > Juncus balticus', keptText, 'Herb · 40% · FACW'],
  ]);
});

test('compares calculated results', () => {
  const [kept, conflicting] = [3, 8].map(value =>
    buildVersion({ totalSpan: { value } }),
  );

  expect(listDifferences(kept, conflicting)).toEqual([
    ['Total span', '3 ft', '8 ft'],
  ]);
});

test('compares the coordinates of a point that has one id in both versions', () => {
  const [kept, conflicting] = [38.5, 38.6].map(lat =>
    buildVersion({ position: 'a' }, [buildPoint({ survey, id: 'a', lat })]),
  );

  expect(listDifferences(kept, conflicting)).toEqual([
    [
      'Position',
      expect.stringMatching(/^38\.5/),
      expect.stringMatching(/^38\.6/),
    ],
  ]);
});

test('compares each flag of a boundary', () => {
  const [kept, conflicting] = [38.5, 38.6].map(lat =>
    buildVersion({
      edge: { shape: 'line', flags: [buildPoint({ survey, id: 'a', lat })] },
    }),
  );

  expect(listDifferences(kept, conflicting)).toEqual([
    [
      'Edge > Flag 1',
      expect.stringMatching(/^38\.5/),
      expect.stringMatching(/^38\.6/),
    ],
  ]);
});

test('compares the caption of a photo', () => {
  const [kept, conflicting] = ['Inlet', ''].map(caption =>
    buildVersion({ photos: ['a'] }, [
      buildPhoto({ survey, id: 'a', caption, bearingDeg: 0 }),
    ]),
  );

  expect(listDifferences(kept, conflicting)).toEqual([
    ['Photos > Photo 1', 'Inlet · 0°', 'No caption · 0°'],
  ]);
});

test('reports reordered photos as one difference', () => {
  const photos = ['a', 'b'].map(id => buildPhoto({ survey, id }));

  const differences = listDifferences(
    buildVersion({ photos: ['a', 'b'] }, photos),
    buildVersion({ photos: ['b', 'a'] }, photos),
  );

  expect(differences).toEqual([
    ['Photos > Order', 'Photo 1, Photo 2', 'Photo 2, Photo 1'],
  ]);
});

test.each([
  [
    'Sketch',
    { sketch: { strokes: [[[0, 0]]] } },
    { sketch: { strokes: [[[5, 5]]] } },
  ],
  ['Audio', { audio: 'a' }, { audio: 'b' }],
])(
  'reports a change to %s although its text is the same',
  (label, kept, conflicting) => {
    const differences = listDifferences(
      buildVersion(kept),
      buildVersion(conflicting),
    );

    expect(differences.map(([name]) => name)).toEqual([label]);
  },
);
