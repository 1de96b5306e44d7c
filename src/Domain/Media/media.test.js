import { toDocumentName } from './documents';
import { sanitizeFileName } from './paths';
import { formatDirection, formatTakenAt, parseBearing } from './photoDetails';
import { FITTED_TRANSFORM, panTransform, zoomTransform } from './zoom';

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

test.each([
  ['Permit.PDF', 'application/pdf', 'Permit.pdf'],
  ['Plan v2.1', 'application/pdf', 'Plan v2.1.pdf'],
  ['IMG_1.HEIC', 'image/jpeg', 'IMG_1.jpg'],
  [' .pdf', 'application/pdf', 'Untitled.pdf'],
])('names the document "%s"', (fileName, mime, expected) => {
  expect(toDocumentName(fileName, mime)).toBe(expected);
});

test('shortens a document name to the 200 characters that the server accepts', () => {
  expect(toDocumentName('a'.repeat(300), 'image/png')).toHaveLength(200);
});

test('sanitizeFileName keeps letters and replaces path and URL syntax', () => {
  expect(sanitizeFileName('Kāneʻohe 1/2 #4?.pdf')).toBe('Kāneʻohe 1_2 _4_.pdf');
});

describe('zoom', () => {
  const layout = {
    image: { width: 4000, height: 2000 },
    frame: { width: 400, height: 600 },
  };

  test('keeps the focal point still', () => {
    const { scale, x } = zoomTransform(
      FITTED_TRANSFORM,
      2,
      { x: 300, y: 300 },
      layout,
    );

    expect({ scale, x }).toEqual({ scale: 2, x: -100 });
  });

  test('stops a drag at the edge of the image', () => {
    expect(
      panTransform({ scale: 4, x: 0, y: 0 }, { x: 999, y: 999 }, layout),
    ).toEqual({ scale: 4, x: 600, y: 100 });
  });
});
