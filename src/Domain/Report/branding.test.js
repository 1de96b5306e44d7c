import fc from 'fast-check';
import {
  calculateContrast,
  chooseColorOnBrand,
  darkenForPaper,
  parseHexColor,
  validateBranding,
} from './branding';

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map(number => `#${number.toString(16).padStart(6, '0')}`);

test.each([
  [' 1d4e89 ', '#1D4E89'],
  ['#1D4E89', '#1D4E89'],
  ['#1D4E8', null],
  ['navy', null],
])('parses the hex code "%s" as %s', (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

test('calculates the WCAG contrast of #767676 on white', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test('chooses readable text for a fill of any brand color', () => {
  fc.assert(
    fc.property(anyColor, color => {
      expect(
        calculateContrast(chooseColorOnBrand(color), color),
      ).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

test('darkens any brand color until it is readable on paper', () => {
  fc.assert(
    fc.property(anyColor, color => {
      expect(
        calculateContrast(darkenForPaper(color), '#FFFFFF'),
      ).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

test('requires a name and a valid color', () => {
  expect(
    Object.keys(validateBranding({ name: ' ', brandColor: '#12' })),
  ).toEqual(['name', 'brandColor']);
});
