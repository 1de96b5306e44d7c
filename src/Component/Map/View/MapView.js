import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDevice } from '../../../Context/DeviceContext';
import { buildScene } from '../../../Domain/Map/scene';
import { useDisableSwipeBack } from '../../../Hooks/useDisableSwipeBack';
import { useMapColors } from '../../../Themes/mapColors';
import { ImageryTiles } from './ImageryTiles';
import { OwnPosition } from './OwnPosition';
import { SceneCanvas } from './SceneCanvas';
import { useMapGesture } from './useMapGesture';
import { WorldFrame } from './WorldFrame';

const MapSurface = ({
  map,
  content: { overlays, imagery, markerIndex },
  gnss,
  selectedFeature,
  renderSymbols,
  onTap,
}) => {
  const { baseTiles } = useDevice();
  const scene = useMemo(
    () => buildScene(map.viewport, { baseTiles, overlays, markerIndex }),
    [map.viewport, baseTiles, overlays, markerIndex],
  );
  const gesture = useMapGesture(map, screenPoint => onTap(screenPoint, scene));
  // Each canvas is a full-screen bitmap, so the base gets its own only to lie under imagery.
  const hasImagery = imagery.length > 0;

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label="Map"
        collapsable={false}
        style={styles.map}
      >
        {hasImagery && (
          <WorldFrame map={map} frame={scene.viewport}>
            <SceneCanvas hasBase scene={scene} />
          </WorldFrame>
        )}
        {imagery.map(({ path, levels }) => (
          <ImageryTiles key={path} map={map} path={path} levels={levels} />
        ))}
        <WorldFrame map={map} frame={scene.viewport}>
          <SceneCanvas
            hasOverlays
            hasBase={!hasImagery}
            scene={scene}
            selectedFeature={selectedFeature}
          />
          {gnss.fix && (
            <OwnPosition
              viewport={scene.viewport}
              fix={gnss.fix}
              isStale={gnss.isStale}
            />
          )}
          {renderSymbols(scene)}
        </WorldFrame>
      </View>
    </GestureDetector>
  );
};

/**
 * The map. map is from useMapCamera, content from useMapContent and gnss from useGnss.
 * renderSymbols(scene) returns views that move with the map, and children stay fixed over it.
 * onTap receives the screen point and the scene.
 */
export const MapView = ({ children, ...surfaceProps }) => {
  const { viewport, handleLayout } = surfaceProps.map;
  const backgroundColor = useMapColors().land;
  useDisableSwipeBack();
  return (
    <View
      testID="map"
      style={[styles.map, { backgroundColor }]}
      onLayout={handleLayout}
    >
      {viewport && (
        <>
          <MapSurface {...surfaceProps} />
          {children}
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
