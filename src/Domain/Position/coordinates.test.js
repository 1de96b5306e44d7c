import {
  formatCoordinates,
  parseCoordinate,
  splitCoordinatePair,
} from './coordinates';

describe('parseCoordinate', () => {
  test.each([
    '-121.4',
    '−121.4',
    '121.4 W',
    '121°24\'00"W',
    '121° 24’ 00” w',
    '121º24′W',
    'W121 24.0',
    '121:24:00 West',
    '121-24-00W',
    '-121 24 0',
    ' -121,4 ',
    '-121,400',
    '-121.4° W',
  ])('reads the longitude %s as -121.4', text => {
    expect(parseCoordinate(text, 'lon')).toEqual({ value: -121.4 });
  });

  test.each([
    ['0', 0],
    ['-0 30', -0.5],
    ['14.3 S', -14.3],
    ['38.50000001', 38.50000001],
  ])('reads the latitude %s', (text, value) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ value });
  });

  test.each([
    ['', 'Latitude is required'],
    ['-121.4', 'Latitude must be between -90 and 90'],
    ['38.5 W', 'Latitude is N or S, not W'],
    ['-38.5 N', '- and N disagree. Remove one'],
    ['38 60 00', 'Minutes and seconds must be under 60'],
  ])('refuses the latitude "%s"', (text, error) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ error });
  });

  test.each(['38.5 30', '38..5', '38.5-', '38d 30m 0s', '1e1', 'N 38 S', '.'])(
    'does not guess at "%s"',
    text => {
      expect(parseCoordinate(text, 'lat').error).toMatch(/^Type decimal/);
    },
  );
});

test.each([
  ['38.5, -121.4', { lat: '38.5', lon: '-121.4' }],
  ['38°30\'00"N 121°24\'00"W', { lat: '38°30\'00"N', lon: '121°24\'00"W' }],
  ['(38.5, -121.4)', { lat: '38.5', lon: '-121.4' }],
  ["78° 30.5' W", null],
  ['78,5 W', null],
  ['38,5', null],
  ['38 30 00', null],
])('splitCoordinatePair(%s)', (text, expected) => {
  expect(splitCoordinatePair(text)).toEqual(expected);
});

test.each([
  ['external', '38.50000001, −121.40000001'],
  ['device', '38.500000, −121.400000'],
])('formats the coordinates of the source %s', (source, expected) => {
  expect(
    formatCoordinates({ lat: 38.50000001, lon: -121.40000001, source }),
  ).toBe(expected);
});
