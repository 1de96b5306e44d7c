import { sanitizeFileName } from './paths';

test('sanitizeFileName keeps letters and replaces path and URL syntax', () => {
  expect(sanitizeFileName('Kāneʻohe 1/2 #4?.pdf')).toBe('Kāneʻohe 1_2 _4_.pdf');
});

test('sanitizeFileName keeps an accent that iOS stores apart from its letter', () => {
  expect(sanitizeFileName('Cie\u0301naga.pdf')).toBe('Cie\u0301naga.pdf');
});
