import { evaluateForm } from './evaluateForm';

const listMessages = (field, values) =>
  evaluateForm(
    { fields: [{ key: 'answer', label: 'Answer', ...field }] },
    values,
  ).issues.map(issue => issue.message);

test.each([
  ['text', undefined],
  ['text', '  '],
  ['number', null],
  ['photo', []],
])('a required %s field rejects %p', (type, answer) => {
  expect(listMessages({ type, required: true }, { answer })).toEqual([
    'Answer is required',
  ]);
});

test.each([
  ['number', 0],
  ['yesNo', false],
])('a required %s field accepts %p', (type, answer) => {
  expect(listMessages({ type, required: true }, { answer })).toEqual([]);
});

test.each([
  [{ min: 0, max: 100 }, 100, []],
  [{ min: 0, max: 100 }, 100.1, ['Answer must be between 0 and 100']],
  [{ min: 0 }, -1, ['Answer must be at least 0']],
  [{ max: 0 }, 1, ['Answer must be at most 0']],
  [{ isInteger: true }, 1.5, ['Answer must be a whole number']],
  [{}, 'ten', ['“ten” is not a number']],
])(
  'validates a number field with %j against %p',
  (limits, answer, expected) => {
    expect(listMessages({ type: 'number', ...limits }, { answer })).toEqual(
      expected,
    );
  },
);

test('rejects a species cover above 100', () => {
  const answer = [
    { id: '1', scientificName: 'Typha latifolia', coverPct: 101 },
  ];

  expect(listMessages({ type: 'species' }, { answer })).toEqual([
    'Cover of Typha latifolia must be between 0 and 100',
  ]);
});

test('accepts a stratum whose covers total more than 100', () => {
  const answer = [
    { id: '1', stratum: 'herb', coverPct: 80 },
    { id: '2', stratum: 'herb', coverPct: 70 },
  ];

  expect(listMessages({ type: 'species' }, { answer })).toEqual([]);
});

test('requires the text of a chosen Other', () => {
  expect(
    listMessages({ type: 'choice', allowsOther: true }, { answer: 'other' }),
  ).toEqual(['Describe “Other”']);
});

test('rejects a table with fewer than minRows rows', () => {
  expect(
    listMessages(
      { type: 'table', minRows: 3, columns: [] },
      { answer: [{ id: '1' }] },
    ),
  ).toEqual(['Answer needs at least 3 rows']);
});

test('rejects an answer whose option was removed', () => {
  expect(
    listMessages({ type: 'choice', options: ['Clay'] }, { answer: 'Loam' }),
  ).toEqual(['Choose Answer again. Its earlier answer is no longer an option']);
});
