import { calculateColorContrast } from './contrast';

test.each([
  ['10YR 4/2', '10YR 6/3', 'faint'],
  ['10YR 4/2', '10YR 4/4', 'distinct'],
  ['10YR 4/2', '10YR 4/6', 'prominent'],
  ['10YR 4/2', '7.5YR 5/3', 'faint'],
  ['10YR 4/2', '7.5YR 6/2', 'distinct'],
  ['10YR 4/2', '5YR 4/3', 'distinct'],
  ['10YR 4/2', '5YR 4/4', 'prominent'],
  ['10YR 4/2', '2.5YR 4/2', 'prominent'],
  ['10YR 2/1', '2.5YR 3/2', 'faint'],
  ['10YR 4/2', undefined, null],
])(
  'rates the contrast of %s and %s as %s',
  (matrixColor, featureColor, contrast) => {
    expect(calculateColorContrast({ matrixColor, featureColor })).toEqual({
      contrast,
    });
  },
);
