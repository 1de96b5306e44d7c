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
