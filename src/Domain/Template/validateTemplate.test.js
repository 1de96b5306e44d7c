import {
  buildDraft,
  buildField,
  buildTotalField,
} from '../../../test/templateDrafts';
import { validateTemplate } from './validateTemplate';

const listProblems = (...fields) =>
  validateTemplate(buildDraft(fields)).map(({ field, message }) => [
    field?.key,
    message,
  ]);

const buildTable = (...columns) => buildField('barrels', 'table', { columns });

test('reports a duplicate key on both fields', () => {
  expect(
    listProblems(
      buildField('site', 'text', { label: 'Site' }),
      buildField('site', 'date', { label: 'Day' }),
    ),
  ).toEqual([
    ['site', 'The key “site” is also used by “Day”'],
    ['site', 'The key “site” is also used by “Site”'],
  ]);
});

test('reports a key under which another field stores its Other text', () => {
  const soil = buildField('soil', 'choice', {
    options: ['Clay'],
    allowsOther: true,
  });

  expect(listProblems(soil, buildField('soilOther', 'text'))).toContainEqual([
    'soilOther',
    'The key “soilOther” is also used by “soil”',
  ]);
});

test.each([
  [buildField('constructor', 'text'), 'The key “constructor” is reserved'],
  [
    buildField('a.b', 'text'),
    'A key starts with a letter and has only letters, digits and underscores',
  ],
  [
    buildField('quad', 'text', { isIdentifier: true, isConfidential: true }),
    'A location cannot be the name shown in lists',
  ],
  [buildField('site', 'text', { label: ' ' }), 'A label is required'],
  [buildField('soil', 'choice', { options: [] }), 'Add at least one option'],
  [
    buildField('soil', 'choice', { options: ['Clay', 'clay '] }),
    '“clay” is listed twice',
  ],
  [
    buildField('soil', 'choice', { options: ['Clay'], default: 'Loam' }),
    'The default is not one of the options',
  ],
  [
    buildField('slope', 'number', { min: 10, max: 9 }),
    'The minimum is above the maximum',
  ],
  [
    buildField('slope', 'number', { max: '1,500' }),
    '“1,500” is ambiguous. Type 1500 or 1.5',
  ],
  [buildTable(), 'Add at least one column'],
  [buildField('total', 'computed'), 'Choose a formula'],
  [buildTotalField('total', []), 'Choose an input for “Column”'],
  [
    buildTotalField('total', 'barrels.span'),
    'An input uses a field that was deleted',
  ],
  [
    buildField('note', 'text', {
      visibleWhen: { field: 'soil', equals: 'Clay' },
    }),
    'The show-when rule uses a field that was deleted',
  ],
])('reports on %j: %s', (field, expected) => {
  expect(listProblems(field)).toEqual([[field.key, expected]]);
});

test('reports a column that would overwrite the row’s id', () => {
  expect(listProblems(buildTable(buildField('id', 'text')))).toEqual([
    ['id', 'The key “id” is reserved'],
  ]);
});

test('reports a formula whose column was deleted', () => {
  expect(
    listProblems(
      buildTable(buildField('rise', 'number')),
      buildTotalField('total', 'barrels.span'),
    ),
  ).toEqual([['total', 'An input uses a field that was deleted']]);
});

test('reports a formula whose input became another type', () => {
  expect(
    listProblems(
      buildField('span', 'text'),
      buildTotalField('total', ['span']),
    ),
  ).toEqual([
    ['total', '“Column” cannot use “span”, which is another type of field'],
  ]);
});

test('reports an option that a formula cannot interpret', () => {
  const shape = buildField('shape', 'choice', { options: ['Oval', 'Square'] });
  const inputs = {
    lengthM: { value: 4 },
    widthM: { value: 2 },
    shape: { field: 'shape', map: { Oval: 'ellipse' } },
  };

  expect(
    listProblems(
      shape,
      buildField('area', 'computed', { formula: 'siteArea', inputs }),
    ),
  ).toEqual([['area', 'Choose what “Square” means for “Shape”']]);
});

test('reports a show-when rule on a removed option', () => {
  const note = buildField('note', 'text', {
    visibleWhen: { field: 'soil', equals: 'Loam' },
  });

  expect(
    listProblems(buildField('soil', 'choice', { options: ['Clay'] }), note),
  ).toEqual([
    ['note', 'The show-when rule expects an answer that “soil” cannot have'],
  ]);
});

test('reports a formula cycle on its members only', () => {
  expect(
    listProblems(
      buildTotalField('a', ['b.value']),
      buildTotalField('b', ['a.value']),
      buildTotalField('c', ['a.value']),
    ),
  ).toEqual([
    ['a', 'This calculation depends on its own result, through “b”'],
    ['b', 'This calculation depends on its own result, through “a”'],
  ]);
});

test('reports a section that is shown by one of its own fields', () => {
  const sections = [
    {
      key: 'site',
      label: 'Site',
      visibleWhen: { field: 'isWet', equals: true },
    },
  ];

  expect(
    validateTemplate(buildDraft([buildField('isWet', 'yesNo')], { sections })),
  ).toMatchObject([
    { message: 'Showing this field depends on its own answer' },
  ]);
});

test('accepts a field type and a formula from a newer app', () => {
  expect(
    listProblems(
      buildField('call', 'audio'),
      buildField('index', 'computed', { formula: 'bioticIndex' }),
    ),
  ).toEqual([]);
});

test.each([
  [0, ['Add at least one field']],
  [500, []],
  [501, ['A form can have at most 500 fields']],
])('a form of %s fields has the problems %j', (length, expected) => {
  const fields = Array.from({ length }, (_, index) =>
    buildField(`field${index}`, 'text'),
  );

  expect(listProblems(...fields).map(([, message]) => message)).toEqual(
    expected,
  );
});

test('reports a summary that would reveal a confidential field', () => {
  const draft = buildDraft(
    [buildField('access', 'text', { isConfidential: true })],
    { properties: { summaryField: 'access' } },
  );

  expect(validateTemplate(draft)).toMatchObject([
    { message: 'A location cannot be the result shown in lists' },
  ]);
});
