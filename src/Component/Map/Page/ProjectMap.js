import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getVisibleBounds, MAX_ZOOM } from '../../../Domain/Map/camera';
import { findTapTargets } from '../../../Domain/Map/scene';
import { getCurrentFix } from '../../../Domain/Position/status';
import { useGnss } from '../../../Hooks/useGnss';
import { useMapCamera } from '../useMapCamera';
import { useMapContent } from '../useMapContent';
import { MapControls } from '../View/MapControls';
import { MapView } from '../View/MapView';
import { Markers } from '../View/Markers';
import { LayerNotice } from './LayerNotice';
import { EmptyMapCard, SelectionCard } from './SelectionCard';

// Keeps the project clear of the buttons and of the selection card.
const FIT_OPTIONS = {
  padding: { top: 40, right: 68, bottom: 170, left: 24 },
  maxZoom: 18,
};

/** Returns the targets that are still on the map, with each marker's current survey details. */
const refreshTargets = (targets, markers, overlays) =>
  targets.flatMap(target => {
    if (target.marker) {
      return markers
        .filter(({ id }) => id === target.marker.id)
        .map(marker => ({ marker }));
    }
    return overlays.some(({ index }) => index === target.overlay.index)
      ? [target]
      : [];
  });

/** The project's map. The layer list returns to it with mapBounds, to show one layer. */
export const ProjectMap = ({ project, records }) => {
  const navigation = useNavigation();
  const { mapBounds } = useRoute().params;
  const insets = useSafeAreaInsets();
  const gnss = useGnss();
  const content = useMapContent(records, project.state);
  const map = useMapCamera(content.bounds, FIT_OPTIONS);
  // Everything under the last tap: each a { marker }, or a feature's { overlay, properties }.
  const [tappedTargets, setTappedTargets] = useState([]);
  const targets = refreshTargets(
    tappedTargets,
    records.markers,
    content.overlays,
  );
  const [target, ...otherTargets] = targets;

  useEffect(() => {
    if (mapBounds && map.viewport) {
      navigation.setParams({ mapBounds: undefined });
      map.fitBounds(mapBounds);
    }
  });

  const openLayers = isImporting =>
    navigation.navigate('Layers', {
      projectId: project.id,
      visibleBounds: getVisibleBounds(map.viewport),
      isImporting,
    });

  const selectSymbol = ({ marker, clusterId, position }) => {
    if (marker) {
      setTappedTargets([{ marker }]);
      return;
    }
    const zoom = content.markerIndex.getExpansionZoom(clusterId);
    if (zoom <= MAX_ZOOM) {
      map.centerPosition(position, zoom);
    } else {
      setTappedTargets(
        content.markerIndex
          .listClusterMarkers(clusterId)
          .map(member => ({ marker: member })),
      );
    }
  };

  const handleTap = (screenPoint, scene) => {
    const { symbol, features } = findTapTargets(scene, screenPoint);
    if (symbol) {
      selectSymbol(symbol);
    } else {
      setTappedTargets(
        features.map(feature =>
          feature.overlay.holdsBoundaries ? feature.properties : feature,
        ),
      );
    }
  };

  const renderCard = () => {
    if (target) {
      return (
        <SelectionCard
          target={target}
          otherCount={otherTargets.length}
          position={getCurrentFix(gnss)}
          onNext={() => setTappedTargets([...otherTargets, target])}
          onClose={() => setTappedTargets([])}
        />
      );
    }
    const isEmpty = records.markers.length === 0 && records.layers.length === 0;
    return isEmpty && <EmptyMapCard onImport={() => openLayers(true)} />;
  };

  return (
    <MapView
      map={map}
      content={content}
      gnss={gnss}
      selectedFeature={target?.overlay && target}
      renderSymbols={scene => (
        <Markers
          symbols={scene.symbols}
          selectedId={target?.marker?.id}
          onActivate={selectSymbol}
        />
      )}
      onTap={handleTap}
    >
      <MapControls
        map={map}
        gnss={gnss}
        fitLabel="Fit to project"
        bottomInset={insets.bottom}
        notice={<LayerNotice content={content} viewport={map.viewport} />}
        onFit={() => map.fitBounds(content.bounds)}
        onOpenLayers={() => openLayers(false)}
      >
        {renderCard()}
      </MapControls>
    </MapView>
  );
};
