import { findChip, findNearestChip, findPage, MUNSELL_PAGES } from './chips';
import { countHueSteps, formatNotation, parseNotation } from './notation';

test('reaches all 436 chips through the 13 pages', () => {
  const chips = MUNSELL_PAGES.flatMap(({ values, columns }) =>
    values.flatMap(value =>
      columns.map(column => findChip({ ...column, value })),
    ),
  );

  expect(MUNSELL_PAGES).toHaveLength(13);
  expect(new Set(chips.filter(Boolean)).size).toBe(436);
});

test.each([
  ['10YR 4/2', '#6e5d4b', 'Dark grayish brown'],
  ['7.5YR 5/8', '#a96c27', 'Strong brown'],
  ['5GY 6/1', '#929588', 'Greenish gray'],
  ['N 4/', '#606060', 'Dark gray'],
  ['10YR 4/2+', '#6e5d4b', 'Dark grayish brown'],
])('shows %s as %s, %s', (notation, hex, name) => {
  expect(findNearestChip(notation)).toMatchObject({ hex, name });
});

test.each([
  ['5GY 5/1', 'Gley 1'],
  ['5GY 5/2', '10Y–5GY'],
  ['10YR 9/1', 'White'],
  [undefined, '10YR'],
])('opens %s on page %s', (notation, expectedLabel) => {
  expect(findPage(findNearestChip(notation)).label).toBe(expectedLabel);
});

test.each([
  ['2.5Y 2.5/1', { hue: '2.5Y', value: 2.5, chroma: 1 }],
  [' 10yr4/2 ', { hue: '10YR', value: 4, chroma: 2 }],
  ['10YR 5/2+', { hue: '10YR', value: 5, chroma: 2.5 }],
  ['10YR 5/2.5', { hue: '10YR', value: 5, chroma: 2.5 }],
  ['N 5/', { hue: 'N', value: 5, chroma: 0 }],
  ['N 5/0', { hue: 'N', value: 5, chroma: 0 }],
  ['10YR 4/', null],
  ['11YR 4/2', null],
  ['brown', null],
])('parses "%s"', (notation, expectedColor) => {
  expect(parseNotation(notation)).toEqual(expectedColor);
});

test.each(['10YR 4/2', '10YR 4/2+', '7.5YR 5/7', 'N 2.5/'])(
  'formats %s as it was parsed',
  notation => {
    expect(formatNotation(parseNotation(notation))).toBe(notation);
  },
);

test.each([
  ['10YR', '2.5Y', 1],
  ['10YR', '5YR', 2],
  ['2.5R', '10RP', 1],
  ['N', '5PB', 1],
  ['N', 'N', 0],
])(
  'counts the hue steps from %s to %s as %i',
  (firstHue, secondHue, expectedCount) => {
    expect(countHueSteps(firstHue, secondHue)).toBe(expectedCount);
  },
);
