import { projectPosition } from './camera';
import { createMarkerIndex } from './markerIndex';

const POSITION = { lat: 38.4, lon: -121.4 };
const VIEWPORT = {
  ...projectPosition(POSITION),
  zoom: 18,
  width: 390,
  height: 600,
};

test('lists the markers of a cluster by name', () => {
  const index = createMarkerIndex(
    ['SP-02', 'SP-03', 'SP-01'].map(name => ({ id: name, name, ...POSITION })),
  );
  const [{ clusterId }] = index.listSymbols(VIEWPORT);

  const markers = index.listClusterMarkers(clusterId);

  expect(markers.map(marker => marker.name)).toEqual([
    'SP-01',
    'SP-02',
    'SP-03',
  ]);
});
