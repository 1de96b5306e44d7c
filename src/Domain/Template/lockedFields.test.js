import { loadBuiltInTemplate } from '../../../test/builtInTemplates';
import { listLockedFields } from './lockedFields';

test.each([
  ['hydricSoil', true],
  ['lrr', true],
  ['topIn', true],
  ['applicant', false],
])('the determination’s %s is locked: %s', (key, expected) => {
  const lockedFields = listLockedFields(
    loadBuiltInTemplate('wetlandDetermination'),
  );

  expect(lockedFields.some(field => field.key === key)).toBe(expected);
});

test('a form without specialized fields has none locked', () => {
  expect(listLockedFields(loadBuiltInTemplate('swpppInspection'))).toEqual([]);
});
