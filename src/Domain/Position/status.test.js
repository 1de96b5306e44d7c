import { getPhotoPosition } from './status';

test.each([
  ['stale', { fix: { lat: 38.5, lon: -121.4, accuracyM: 2 }, isStale: true }],
  [
    '1,400 m',
    { fix: { lat: 38.5, lon: -121.4, accuracyM: 1400 }, isStale: false },
  ],
])('gives a photo no position from a %s fix', (_, gnss) => {
  expect(getPhotoPosition(gnss)).toBeNull();
});
