import { parseNumber } from './parseNumber';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['.5', 0.5],
  ['5.', 5],
  ['0', 0],
  [' 12 ', 12],
  ['−3.25', -3.25],
  ['+4', 4],
  ['0,500', 0.5],
  ['1,500.5', 1500.5],
  ['1,234,567', 1234567],
  ['', null],
  ['-', null],
])('reads "%s" as %s', (text, expected) => {
  expect(parseNumber(text)).toEqual({ value: expected });
});

test('names both readings of an ambiguous comma', () => {
  expect(parseNumber('1,500')).toEqual({
    error: '“1,500” is ambiguous. Type 1500 or 1.5',
  });
});

test.each(['abc', '1.2.3', '1e5', '0x10', '5-7', 'Infinity'])(
  'rejects "%s"',
  text => {
    expect(parseNumber(text)).toEqual({ error: `“${text}” is not a number` });
  },
);
