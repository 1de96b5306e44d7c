import { skipToken } from '@reduxjs/toolkit/query';
import { Image, StyleSheet } from 'react-native';
import { TILE_SIZE } from '../../../Domain/Map/camera';
import { chooseImageryRange } from '../../../Domain/Map/imageryTiles';
import { getTileKey } from '../../../Domain/Map/tiles';
import { mapEndpoints } from '../../../Redux/Endpoints/mapEndpoints';
import { WorldFrame } from './WorldFrame';

// Tiles overlap slightly, so that no hairline shows between them.
const IMAGE_SIZE = TILE_SIZE + 1;

const getTileFrame = ({ z, x, y }) => ({
  x: (x + 0.5) / 2 ** z,
  y: (y + 0.5) / 2 ** z,
  zoom: z,
  width: IMAGE_SIZE,
  height: IMAGE_SIZE,
});

/** The visible tiles of the MBTiles file at path. The previous ones stay until the next are read. */
export const ImageryTiles = ({ map, path, levels }) => {
  const range = chooseImageryRange(levels, map.viewport);
  const { data: tiles = [] } = mapEndpoints.readImageryTiles.useQuery(
    range ? { path, range } : skipToken,
  );
  return tiles.map(tile => (
    <WorldFrame key={getTileKey(tile)} map={map} frame={getTileFrame(tile)}>
      <Image source={{ uri: tile.uri }} fadeDuration={0} style={styles.image} />
    </WorldFrame>
  ));
};

const styles = StyleSheet.create({
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE },
});
