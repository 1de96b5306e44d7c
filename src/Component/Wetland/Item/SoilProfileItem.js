import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Icon } from '../../../Control/Icon';
import { AddRow } from '../../../Control/ListRow';
import { Touchable } from '../../../Control/Touchable';
import { formatValue } from '../../../Domain/Form/formatValue';
import { findFieldAt } from '../../../Domain/Form/paths';
import { formatDepthRange } from '../../../Domain/Wetland/Soil/depths';
import { useIssuesWithin } from '../../../Hooks/useOpenForm';
import { joinDetails } from '../../../Utils/format';
import { clampNumber } from '../../../Utils/numbers';
import { FieldCard } from '../../Survey/Item/FieldCard';
import { renderIssueBadge } from '../../Survey/Item/TableItem';
import { useTableRows } from '../../Survey/useTableRows';
import { LayerColors } from './LayerColors';

const HEIGHT_PER_INCH = 11;
const MIN_LAYER_HEIGHT = 60;
const MAX_LAYER_HEIGHT = 150;

const getLayerHeight = ({ topIn, bottomIn }) =>
  clampNumber(
    (bottomIn - topIn) * HEIGHT_PER_INCH || 0,
    MIN_LAYER_HEIGHT,
    MAX_LAYER_HEIGHT,
  );

/** Returns '' for a column that a copy of the template has removed. */
const formatCell = (table, row, key) => {
  const column = findFieldAt(table.columns, [key]);
  return column ? formatValue(column, row[key]) : '';
};

/** Returns, for example, "10% 7.5YR 5/8, prominent". Any type but a concentration is named. */
const describeFeature = (table, feature) => {
  const joinCells = (...keys) =>
    keys
      .filter(Boolean)
      .map(key => formatCell(table, feature, key))
      .join(' ')
      .trim();
  return [
    joinCells('pct', 'color'),
    joinCells('contrast', feature.type !== 'C' && 'type').toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
};

const listDetails = (table, layer) =>
  [
    joinDetails(
      formatCell(table, layer, 'texture'),
      formatCell(table, layer, 'matrixPct'),
    ),
    layer.secondMatrixColor &&
      `Mixed with ${formatCell(table, layer, 'secondMatrixPct')} ${
        layer.secondMatrixColor
      }`,
    ...(layer.redox ?? []).map(feature =>
      describeFeature(findFieldAt(table.columns, ['redox']), feature),
    ),
  ].filter(Boolean);

/** The soil layers, drawn in their Munsell colors at a height that follows their thickness. */
export const SoilProfileItem = ({
  field,
  path,
  value,
  isReadOnly,
  hasError,
}) => {
  const issues = useIssuesWithin(path);
  const { canAddRow, addRow, openRow } = useTableRows(field, path);
  const layers = [...(value ?? [])].sort(
    (first, second) => first.topIn - second.topIn,
  );

  const renderLayer = layer => (
    <Touchable
      key={layer.id}
      style={[styles.layer, { minHeight: getLayerHeight(layer) }]}
      onPress={() => openRow(layer.id)}
    >
      <LayerColors layer={layer} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {joinDetails(
            formatDepthRange(layer) || `Layer ${value.indexOf(layer) + 1}`,
            layer.matrixColor,
          )}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {listDetails(field, layer).join('\n')}
        </AppText>
      </View>
      {renderIssueBadge(
        issues.filter(issue => issue.path[path.length] === layer.id),
      ) ?? <Icon name="chevron-right" color="secondaryText" />}
    </Touchable>
  );

  return (
    <FieldCard
      field={field}
      detail={layers.length === 0 && 'No layers'}
      isReadOnly={isReadOnly}
      hasError={hasError}
    >
      {layers.length > 0 && (
        <View style={styles.profile}>{layers.map(renderLayer)}</View>
      )}
      {canAddRow && (
        <AddRow label="Add layer" onPress={() => openRow(addRow().id)} />
      )}
    </FieldCard>
  );
};

const styles = StyleSheet.create({
  profile: { paddingHorizontal: 16, paddingVertical: 12 },
  layer: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, paddingVertical: 6 },
});
