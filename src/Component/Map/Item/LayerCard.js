import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Button } from '../../../Control/Button';
import { Card } from '../../../Control/Card';
import { Icon } from '../../../Control/Icon';
import { IconButton } from '../../../Control/IconButton';
import { ProgressBar } from '../../../Control/ProgressBar';
import {
  getLayerState,
  LAYER_FAILURE_MESSAGE,
  LAYER_STATUSES,
} from '../../../Domain/Map/layers';
import { getUrlHost } from '../../../Domain/Map/layerUrl';
import { useCommand } from '../../../Hooks/useCommand';
import { useUser } from '../../../Hooks/useUser';
import { mapEndpoints } from '../../../Redux/Endpoints/mapEndpoints';
import { selectLayerImport } from '../../../Redux/layerImportSlice';
import { cancelLayerImport } from '../../../Redux/layerImportThunks';
import {
  formatCount,
  formatDay,
  formatNumber,
  joinDetails,
} from '../../../Utils/format';
import { LayerSwatch } from './LayerSwatch';

const describeOrigin = ({ kind, url, properties: { importedAt } }) => {
  const fileOrigin = kind === 'imagery' ? 'Site imagery' : 'From a file';
  return joinDetails(
    url ? getUrlHost(url) : fileOrigin,
    importedAt && formatDay(importedAt),
  );
};

const describeContent = ({ kind, featureCount, properties }) =>
  kind === 'imagery'
    ? formatCount(properties.levels.length, 'zoom level')
    : joinDetails(
        formatCount(featureCount, 'feature'),
        properties.skippedCount > 0 &&
          `${formatNumber(properties.skippedCount)} skipped`,
      );

const listNotes = ({ properties, syncError }) =>
  [
    properties.skippedCount > 0 &&
      'A skipped feature has no shape that can be drawn.',
    properties.area &&
      'This layer is large, so only the area that the map showed was imported.',
    properties.isPartial &&
      'The source held back some features. Import the ArcGIS layer’s own link to get them all.',
    syncError,
  ].filter(Boolean);

const StatusRow = ({ status, text, textColor = 'secondaryText', action }) => (
  <View style={styles.row}>
    <Badge {...LAYER_STATUSES[status]} />
    <AppText variant="secondary" color={textColor} style={styles.fill}>
      {text}
    </AppText>
    {action && <Button {...action} variant="text" style={styles.action} />}
  </View>
);

const ImportingStatus = ({ layer, layerImport }) => {
  const dispatch = useDispatch();
  if (!layerImport?.isRunning) {
    return (
      <StatusRow
        status="importing"
        text={layerImport ? 'Saving' : 'On another phone'}
      />
    );
  }
  const action = {
    label: 'Cancel',
    onPress: () => dispatch(cancelLayerImport(layer.id)),
  };
  return (
    <>
      <StatusRow status="importing" text={layerImport.detail} action={action} />
      <ProgressBar
        label={`Importing ${layer.name}`}
        progress={layerImport.fraction}
      />
    </>
  );
};

const FailedStatus = ({ layer, cause, onRetry }) => (
  <>
    <StatusRow
      status="failed"
      text={LAYER_FAILURE_MESSAGE}
      textColor="errorText"
    />
    <AppText variant="secondary">{cause}</AppText>
    {Boolean(layer.mediaId) && (
      <AppText variant="secondary" color="secondaryText">
        The earlier copy is kept: {describeContent(layer)}.
      </AppText>
    )}
    <Button
      variant="tonal"
      icon="refresh"
      label={layer.url ? 'Try again' : 'Choose another file'}
      onPress={onRetry}
    />
  </>
);

const ReadyStatus = ({ layer }) => (
  <>
    <StatusRow status="ready" text={describeContent(layer)} />
    {listNotes(layer).map(note => (
      <AppText key={note} variant="caption" color="warningText">
        {note}
      </AppText>
    ))}
  </>
);

export const LayerCard = ({ layer, onRetry, onOpenMenu }) => {
  const layerImport = useSelector(state => selectLayerImport(state, layer.id));
  const { status, cause } = getLayerState(layer, layerImport, useUser());
  const [setVisibility] = useCommand(mapEndpoints.setLayerVisibility);
  const { id, name, isVisible } = layer;

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.row}>
        {layer.kind === 'imagery' ? (
          <Icon name="satellite-variant" color="secondaryText" />
        ) : (
          <LayerSwatch
            color={layer.color}
            isOutlined={layer.properties.isOutlined}
          />
        )}
        <View style={styles.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {describeOrigin(layer)}
          </AppText>
        </View>
        <View style={styles.buttons}>
          {Boolean(layer.mediaId) && (
            <IconButton
              role="switch"
              aria-checked={isVisible}
              label={`Show ${name}`}
              icon={isVisible ? 'eye-outline' : 'eye-off-outline'}
              color={isVisible ? 'primary' : 'inputBorder'}
              onPress={() => setVisibility({ id, isVisible: !isVisible })}
            />
          )}
          {!layerImport?.isRunning && (
            <IconButton
              icon="dots-vertical"
              label={`Options for ${name}`}
              onPress={onOpenMenu}
            />
          )}
        </View>
      </View>
      {status === 'importing' && (
        <ImportingStatus layer={layer} layerImport={layerImport} />
      )}
      {status === 'failed' && (
        <FailedStatus layer={layer} cause={cause} onRetry={onRetry} />
      )}
      {status === 'ready' && <ReadyStatus layer={layer} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', marginHorizontal: -12 },
  action: { marginVertical: -12, marginRight: -12, paddingHorizontal: 12 },
});
