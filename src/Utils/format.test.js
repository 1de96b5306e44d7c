import { formatBytes, formatCount, formatElapsedTime } from './format';

test.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [1200, '1,200 photos'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'photo')).toBe(expected);
});

test.each([
  [30000, 'just now'],
  [120000, '2 min ago'],
])('formats %d ms as "%s"', (elapsedMs, expected) => {
  expect(formatElapsedTime(0, elapsedMs)).toBe(expected);
});

test.each([
  [300, '1 KB'],
  [52428800, '50 MB'],
])('formats %d bytes as "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
