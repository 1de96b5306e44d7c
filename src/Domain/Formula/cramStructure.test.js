import {
  calculateCramEntrenchmentRating,
  calculateCramPatchRichnessRating,
  calculateCramPlantCommunityRatings,
} from './cramStructure';

test.each([
  ['riverineNonConfined', 22.4, 'B'],
  ['riverineNonConfined', 22.5, 'A'],
  ['riverineNonConfined', 14.4, 'D'],
  ['riverineConfined', 18, 'B'],
  ['riverineConfined', 12, 'C'],
])(
  'rates a %s channel 10 m wide with a flood-prone width of %s m as %s',
  (wetlandType, floodProneWidthM, expected) => {
    const crossSections = [{ bankfullWidthM: 10, floodProneWidthM }];

    expect(
      calculateCramEntrenchmentRating({ wetlandType, crossSections }).rating,
    ).toBe(expected);
  },
);

test.each([
  ['riverineNonConfined', 11, 'B'],
  ['riverineConfined', 8, 'A'],
  ['depressional', 3, 'D'],
  ['estuarineNonSaline', 3, 'C'],
])(
  'rates a %s wetland with %s patch types as %s',
  (wetlandType, patchCount, expected) => {
    expect(
      calculateCramPatchRichnessRating({ wetlandType, patchCount }).rating,
    ).toBe(expected);
  },
);

describe('cramPlantCommunityRatings', () => {
  const rateLayers = (shortSpecies, tallSpecies) =>
    calculateCramPlantCommunityRatings({
      wetlandType: 'riverineConfined',
      layers: [
        { layer: 'short', species: shortSpecies },
        { layer: 'tall', species: tallSpecies },
      ],
    });

  test('counts a species once, as invasive if any layer says so', () => {
    const result = rateLayers(
      [
        { speciesId: 'arundo', isInvasive: false },
        { speciesId: 'salix', isInvasive: false },
      ],
      [{ speciesId: 'arundo', isInvasive: true }],
    );

    expect(result).toMatchObject({
      codominantCount: 2,
      invasionPct: 50,
      percentInvasion: 'D',
    });
  });

  test('counts a layer without co-dominants and rates its invasion D', () => {
    expect(rateLayers([], [])).toMatchObject({
      plantLayers: 'C',
      invasionPct: null,
      percentInvasion: 'D',
    });
  });

  test('does not rate invasion while a species is unanswered', () => {
    expect(rateLayers([{ speciesId: 'salix' }], []).percentInvasion).toBeNull();
  });
});
