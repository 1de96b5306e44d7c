import { toDocumentName } from './documents';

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
