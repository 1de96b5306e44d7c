import { toggleOption } from './options';

const NONE_OPTION = { value: 'none', label: 'None', isExclusive: true };
const FIELD = { options: [NONE_OPTION, 'Tracks', 'Nests'] };

test('checking an exclusive option clears the others', () => {
  expect(toggleOption(FIELD, ['Tracks'], NONE_OPTION, true)).toEqual(['none']);
});

test('checking another option clears the exclusive one', () => {
  expect(toggleOption(FIELD, ['none'], { value: 'Nests' }, true)).toEqual([
    'Nests',
  ]);
});
