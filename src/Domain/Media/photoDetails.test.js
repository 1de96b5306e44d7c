import { formatDirection, formatTakenAt, parseBearing } from './photoDetails';

test.each([
  [0, { bearingDeg: 0, error: null }],
  [360, { bearingDeg: 0, error: null }],
  [null, { bearingDeg: null, error: null }],
  [361, { bearingDeg: null, error: 'Bearing must be between 0 and 360' }],
])('parseBearing(%s)', (value, expected) => {
  expect(parseBearing(value)).toEqual(expected);
});

test.each([
  [0, 'Facing N (0°)'],
  [350, 'Facing N (350°)'],
  [230, 'Facing SW (230°)'],
])('formats the bearing %i', (bearingDeg, expected) => {
  expect(formatDirection({ bearingDeg })).toBe(expected);
});

test.each([
  '2026-06-30T18:30:00-07:00',
  '2026-06-30T18:30:00+10:00',
  '2026-06-30T18:30:00',
])('shows %s in the time zone in which it was taken', takenAt => {
  expect(formatTakenAt({ takenAt })).toBe('Jun 30, 2026, 6:30 PM');
});
