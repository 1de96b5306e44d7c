import { FITTED_TRANSFORM, panTransform, zoomTransform } from './zoom';

describe('zoom', () => {
  const layout = {
    image: { width: 4000, height: 2000 },
    frame: { width: 400, height: 600 },
  };

  test('keeps the focal point still', () => {
    const { scale, x } = zoomTransform(
      FITTED_TRANSFORM,
      2,
      { x: 300, y: 300 },
      layout,
    );

    expect({ scale, x }).toEqual({ scale: 2, x: -100 });
  });

  test('stops a drag at the edge of the image', () => {
    expect(
      panTransform({ scale: 4, x: 0, y: 0 }, { x: 999, y: 999 }, layout),
    ).toEqual({ scale: 4, x: 600, y: 100 });
  });
});
