import { formatValue } from './formatValue';

test.each([
  [{ type: 'date' }, '2026-06-30', 'Jun 30, 2026'],
  [{ type: 'time' }, '18:30', '6:30 PM'],
  [{ type: 'dateTime' }, '2026-06-30T18:30:00-07:00', 'Jun 30, 2026, 6:30 PM'],
  [{ type: 'number' }, 1987, '1987'],
  [{ type: 'number', unit: 'ft' }, 1200, '1,200 ft'],
  [{ type: 'number', unit: '%' }, 0, '0%'],
  [{ type: 'yesNo' }, false, 'No'],
  [
    { type: 'choice', options: [{ value: 'sandy', label: 'Sandy' }] },
    ['sandy', 'other'],
    'Sandy, Other: Marl',
  ],
])('formats %j with value %j as "%s"', (field, value, expected) => {
  expect(formatValue(field, value, 'Marl')).toBe(expected);
});
