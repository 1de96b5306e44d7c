import moment from 'moment';
import { createDefaultValues, createRow } from './defaults';

const SOURCES = {
  project: { name: 'Laguna Creek' },
  user: { displayName: 'Jordan Mendez' },
  now: moment.parseZone('2026-06-30T18:30:00-07:00'),
  previousValues: { answer: 'Sacramento' },
};

test.each([
  ['yesNo', false, false],
  ['text', { from: 'project.name' }, 'Laguna Creek'],
  ['text', { from: 'user.displayName' }, 'Jordan Mendez'],
  ['text', { from: 'previousSurvey' }, 'Sacramento'],
  ['date', { from: 'now' }, '2026-06-30'],
  ['time', { from: 'now' }, '18:30'],
  ['dateTime', { from: 'now' }, '2026-06-30T18:30:00-07:00'],
])(
  'a %s field with default %j starts as %p',
  (type, defaultValue, expected) => {
    expect(
      createDefaultValues(
        [{ key: 'answer', type, default: defaultValue }],
        SOURCES,
      ),
    ).toEqual({ answer: expected });
  },
);

test.each([
  [[], 0],
  [[{ id: '1', bottom: 4 }], 4],
])('a row after %j starts at %d', (rows, expected) => {
  const field = {
    columns: [
      {
        key: 'top',
        type: 'number',
        default: { from: 'previousRow', field: 'bottom', fallback: 0 },
      },
    ],
  };

  expect(createRow(field, rows, SOURCES).top).toBe(expected);
});
