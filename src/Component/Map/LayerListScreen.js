import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../Control/EmptyState';
import { FloatingButton } from '../../Control/FloatingButton';
import { Header } from '../../Control/Header';
import { CardGap, List } from '../../Control/List';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { useCommand } from '../../Hooks/useCommand';
import { usePullToRefresh } from '../../Hooks/usePullToRefresh';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { mapEndpoints } from '../../Redux/Endpoints/mapEndpoints';
import { projectEndpoints } from '../../Redux/Endpoints/projectEndpoints';
import { addLayer, refreshLayer } from '../../Redux/layerImportThunks';
import { selectIsOnline } from '../../Redux/syncSlice';
import { LAYER_COLORS } from '../../Themes/mapColors';
import { showErrorToast } from '../../Utils/toast';
import { SyncBanner } from '../Sync/Page/SyncBanner';
import { LayerCard } from './Item/LayerCard';
import { ImportSheet } from './Page/ImportSheet';
import { LayerSheets } from './Page/LayerSheets';
import { MapLegend } from './Page/MapLegend';

const chooseUnusedColor = layers => {
  const usedColors = layers
    .filter(layer => layer.kind === 'layer')
    .map(layer => layer.color);
  return (
    LAYER_COLORS.find(({ value }) => !usedColors.includes(value)) ??
    LAYER_COLORS[0]
  ).value;
};

/** The project's layers and imagery. visibleBounds is the area that the map showed. */
export const LayerListScreen = ({ navigation, route }) => {
  const { projectId, visibleBounds, isImporting } = route.params;
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const project = useScreenQuery(projectEndpoints.findProject, projectId).data;
  const layersQuery = useScreenQuery(mapEndpoints.listLayers, projectId);
  const refreshProps = usePullToRefresh();
  const [pickLayerFile] = useCommand(mapEndpoints.pickLayerFile);
  const [link, setLink] = useState('');
  const [openSheet, setOpenSheet] = useState(isImporting ? 'import' : null);
  const [menuLayerId, setMenuLayerId] = useState(null);
  const layers = layersQuery.data ?? [];
  const menuLayer = layers.find(layer => layer.id === menuLayerId);
  const importAction = {
    icon: 'layers-plus',
    label: 'Import layer',
    onPress: () => setOpenSheet('import'),
  };

  const pickFile = (kind, onPick) =>
    pickLayerFile(kind, file => file && onPick(file));

  const importLayer = fields =>
    dispatch(
      addLayer(
        { projectId, color: chooseUnusedColor(layers), ...fields },
        visibleBounds,
      ),
    );

  const importLink = url => {
    setLink('');
    importLayer({ kind: 'layer', url });
  };

  const reimportLayer = layer => {
    if (!layer.url) {
      pickFile(layer.kind, file => dispatch(refreshLayer(layer, { file })));
    } else if (isOnline) {
      dispatch(refreshLayer(layer, { visibleBounds }));
    } else {
      showErrorToast('You are offline. Try again when you have a connection.');
    }
  };

  const renderLayer = ({ item: layer }) => (
    <LayerCard
      layer={layer}
      onRetry={() => reimportLayer(layer)}
      onOpenMenu={() => {
        setMenuLayerId(layer.id);
        setOpenSheet('menu');
      }}
    />
  );

  const renderLayers = () =>
    layers.length === 0 ? (
      <EmptyState
        icon="layers-outline"
        title="No layers yet"
        message="Add the study area, wetlands inventory or an aerial so the crew can see them without a signal."
        action={importAction}
      />
    ) : (
      <>
        <List
          data={layers}
          renderItem={renderLayer}
          ItemSeparatorComponent={CardGap}
          ListFooterComponent={MapLegend}
          {...refreshProps}
        />
        <FloatingButton {...importAction} />
      </>
    );

  return (
    <Screen>
      <Header
        title="Layers"
        subtitle={project?.name}
        onBack={navigation.goBack}
      />
      <SyncBanner projectId={projectId} />
      <QueryView query={layersQuery}>{renderLayers}</QueryView>
      {openSheet === 'import' && (
        <ImportSheet
          link={link}
          onChangeLink={setLink}
          onImportLink={importLink}
          onPickFile={kind =>
            pickFile(kind, file => importLayer({ kind, file }))
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      {menuLayer && (
        <LayerSheets
          layer={menuLayer}
          openSheet={openSheet}
          onChange={setOpenSheet}
          onShow={() =>
            navigation.popTo('Project', {
              projectId,
              mapBounds: menuLayer.properties.bounds,
            })
          }
          onRefresh={reimportLayer}
        />
      )}
    </Screen>
  );
};
