import { clearSignatures } from './signatures';

const FIELDS = [
  { key: 'notes' },
  { key: 'inspector', isSignature: true },
  { key: 'operator', isSignature: true },
];
const VALUES = { notes: 'Fence down', inspector: { name: 'Jordan' } };

test('clears a signature when another value changes', () => {
  expect(clearSignatures(FIELDS, VALUES, ['notes']).inspector).toBeNull();
});

test('keeps a signature when a second person signs', () => {
  expect(clearSignatures(FIELDS, VALUES, ['operator']).inspector).toEqual({
    name: 'Jordan',
  });
});

describe('a signature in a table row', () => {
  const signature = { name: 'Dana' };
  const fields = [
    ...FIELDS,
    { key: 'plants', type: 'species' },
    {
      key: 'crew',
      columns: [{ key: 'role' }, { key: 'signature', isSignature: true }],
    },
  ];
  const values = {
    ...VALUES,
    crew: [{ id: 'signed', signature }, { id: 'other' }],
  };

  test.each([
    ['a survey value', ['notes']],
    ['a species cover', ['plants', 'entry', 'coverPct']],
    ['a value of its row', ['crew', 'signed', 'role']],
  ])('is cleared when %s changes', (_, changedPath) => {
    expect(
      clearSignatures(fields, values, changedPath).crew[0].signature,
    ).toBeNull();
  });

  test.each([
    ['a row is added', ['crew']],
    ['another row changes', ['crew', 'other', 'role']],
    ['the survey is signed', ['operator']],
  ])('is kept when %s', (_, changedPath) => {
    expect(
      clearSignatures(fields, values, changedPath).crew[0].signature,
    ).toEqual({ name: 'Dana' });
  });

  test('clears no other signature', () => {
    expect(
      clearSignatures(fields, values, ['crew', 'signed', 'signature']),
    ).toBe(values);
  });
});
