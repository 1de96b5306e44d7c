import { createRow } from '../src/Domain/Form/defaults';
import { getOptions } from '../src/Domain/Form/options';
import { createId } from '../src/Utils/ids';
import { clampNumber } from '../src/Utils/numbers';
import { buildPhoto, buildPoint } from './factories';
import { buildSpeciesEntry } from './speciesFactories';

const SAMPLE_NUMBER = 5;
const MAX_CANDIDATE_COUNT = 4;
const CHECKED_ITEM_COUNT = 2;

const getSampleText = field => `Sample ${field.key} text`;

const answerWith = (...values) =>
  values.map(value => ({ value, attachments: [] }));

const listOptionValues = options =>
  getOptions({ options })
    .filter(option => !option.isExclusive)
    .map(option => option.value);

const buildRows = (field, sources) => {
  const rows = [];
  do {
    rows.push(createRow(field, rows, sources));
  } while (rows.length < field.minRows);
  return rows;
};

const buildEntry = ({ strata = ['herb'], hasCover = true }) =>
  buildSpeciesEntry({
    stratum: listOptionValues(strata)[0] ?? null,
    coverPct: hasCover ? 45 : null,
  });

const buildDrawing = ({ isSignature }, { user }) => ({
  width: 300,
  height: 120,
  strokes: [
    [
      [20, 90],
      [80, 30],
      [150, 95],
      [280, 40],
    ],
  ],
  ...(isSignature && {
    name: user.displayName,
    title: 'Field lead',
    signedAt: '2026-06-30T16:00:00-07:00',
  }),
});

const buildLine = () => ({
  shape: 'line',
  flags: [38.4127, 38.4128].map(lat => ({
    id: createId(),
    lat,
    lon: -121.3845,
    accuracyM: 2.4,
    source: 'device',
    datum: 'WGS84',
  })),
  lengthFt: 36.4,
  areaAcres: null,
});

const ANSWER_BUILDERS = {
  text: field => answerWith(getSampleText(field)),
  number: ({ min, max }) =>
    answerWith(clampNumber(SAMPLE_NUMBER, min ?? -Infinity, max ?? Infinity)),
  choice: ({ options, isMultiple }) =>
    isMultiple
      ? answerWith(listOptionValues(options))
      : answerWith(...listOptionValues(options).slice(0, MAX_CANDIDATE_COUNT)),
  yesNo: () => answerWith(true, false),
  date: () => answerWith('2026-06-30'),
  time: () => answerWith('09:30'),
  dateTime: () => answerWith('2026-06-30T09:30:00-07:00'),
  munsell: () => answerWith('10YR 4/2'),
  surveyLink: () => answerWith({ surveyId: createId(), name: 'LINKED-01' }),
  drawing: (field, sources) => answerWith(buildDrawing(field, sources)),
  geometry: () => answerWith(buildLine()),
  species: field => answerWith([buildEntry(field)]),
  table: (field, sources) => answerWith(buildRows(field, sources)),
  checklist: ({ items, isMatrix }) =>
    answerWith(
      (isMatrix ? items : items.slice(0, CHECKED_ITEM_COUNT)).map(item => ({
        id: item.value,
      })),
    ),
  point: (field, { survey }) => {
    const point = buildPoint({ survey });
    return [{ value: point.id, attachments: [point] }];
  },
  photo: (field, { survey }) => {
    const photo = buildPhoto({ survey });
    return [{ value: [photo.id], attachments: [photo] }];
  },
};

/** Returns the possible answers to field, each { value, attachments }. sources is { project, user, survey, now }. */
export const listSampleAnswers = (field, sources) =>
  ANSWER_BUILDERS[field.type](field, sources);
