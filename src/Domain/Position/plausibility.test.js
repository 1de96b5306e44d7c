import { checkDistanceFromState } from './plausibility';

describe('checkDistanceFromState', () => {
  test.each([
    ['CA', 38.5, -121.4],
    ['CA', 42.3, -122],
    ['AK', 52.9, 173.2],
    ['GU', 13.4, 144.8],
  ])('accepts a point of a %s project at %d, %d', (state, lat, lon) => {
    expect(checkDistanceFromState({ lat, lon }, state)).toBeNull();
  });

  test.each([
    [121.4, -121.4],
    [-12.14, null],
  ])('warns of longitude %d in California', (lon, suggestedLon) => {
    expect(checkDistanceFromState({ lat: 38.5, lon }, 'CA')).toEqual({
      message: expect.stringContaining('far from the project'),
      suggestedLon,
    });
  });
});
