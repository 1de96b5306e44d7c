import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Card } from '../../../Control/Card';
import { Icon } from '../../../Control/Icon';
import { Touchable } from '../../../Control/Touchable';
import { findChip } from '../../../Domain/Munsell/chips';
import { formatNotation } from '../../../Domain/Munsell/notation';
import { SCREEN_MARGIN, TOUCH_TARGET } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';
import { groupBy } from '../../../Utils/collections';

const MIN_LIGHT_VALUE = 6;
const VALUE_COLUMN_WIDTH = 32;
const MAX_ROW_HEIGHT = 96;
// The card's margins, borders and padding.
const CARD_FRAME_WIDTH = 44;
// Axis labels share their width with a chip, so they cannot grow as far as other text.
const MAX_AXIS_FONT_SCALE = 1.2;

const AxisLabel = ({ style, children }) => {
  const styles = useStyles();
  return (
    <AppText
      variant="captionStrong"
      color="secondaryText"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      style={[styles.centeredText, style]}
    >
      {children}
    </AppText>
  );
};

const getColumnKey = ({ hue, chroma }) => `${hue}/${chroma}`;

/** A hue can be wider than one column, so its label spans all of its columns. */
const ColumnLabels = ({ columns }) => {
  const styles = useStyles();
  const columnsByHue = groupBy(columns, column => column.hue);
  return (
    <>
      <View style={styles.labelRow}>
        {columns.map(column => (
          <AxisLabel key={getColumnKey(column)} style={styles.cell}>
            {column.chroma > 0 && `/${column.chroma}`}
          </AxisLabel>
        ))}
      </View>
      {columnsByHue.size > 1 && (
        <View style={styles.labelRow}>
          {[...columnsByHue].map(([hue, hueColumns]) => (
            <View key={hue} style={{ flex: hueColumns.length }}>
              <View style={styles.hueRule} />
              <AxisLabel>{hue}</AxisLabel>
            </View>
          ))}
        </View>
      )}
    </>
  );
};

const ChipButton = ({ chip, isSelected, onSelect }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={`${formatNotation(chip)}, ${chip.name}`}
      aria-checked={isSelected}
      style={[styles.target, isSelected && styles.selectedTarget]}
      onPress={() => onSelect(chip)}
    >
      <View style={[styles.chip, { backgroundColor: chip.hex }]}>
        {isSelected && (
          <Icon
            name="check"
            color={chip.value >= MIN_LIGHT_VALUE ? 'black' : 'white'}
          />
        )}
      </View>
    </Touchable>
  );
};

const ChipBlock = ({ values, columns, rowHeight, selectedChip, onSelect }) => {
  const styles = useStyles();

  const renderCell = (column, value) => {
    const chip = findChip({ ...column, value });
    return (
      <View
        key={getColumnKey(column)}
        style={[styles.cell, { height: rowHeight }]}
      >
        {chip && (
          <ChipButton
            chip={chip}
            isSelected={chip === selectedChip}
            onSelect={onSelect}
          />
        )}
      </View>
    );
  };

  return (
    <>
      {values.map(value => (
        <View key={value} style={styles.chipRow}>
          <AxisLabel style={styles.valueColumn}>{value}/</AxisLabel>
          {columns.map(column => renderCell(column, value))}
        </View>
      ))}
      <ColumnLabels columns={columns} />
    </>
  );
};

const splitInHalf = columns => {
  const middleIndex = Math.floor(columns.length / 2);
  return [columns.slice(0, middleIndex), columns.slice(middleIndex)];
};

/**
 * One page of the soil color book, laid out as it is printed. To keep each chip a full touch target,
 * a page first takes the screen margins and then breaks into two blocks.
 */
export const ChipGrid = ({ page, ...selectionProps }) => {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const spareWidth =
    width - VALUE_COLUMN_WIDTH - page.columns.length * TOUCH_TARGET;
  const blocks = spareWidth < 0 ? splitInHalf(page.columns) : [page.columns];
  const rowHeight = Math.min(
    Math.max(TOUCH_TARGET, Math.round(width / 7)),
    MAX_ROW_HEIGHT,
  );

  return (
    <Card
      role="radiogroup"
      aria-label={`${page.label} chips`}
      style={[
        styles.card,
        spareWidth < CARD_FRAME_WIDTH && styles.fullWidthCard,
      ]}
    >
      {blocks.map(columns => (
        <ChipBlock
          key={getColumnKey(columns[0])}
          {...selectionProps}
          values={page.values}
          columns={columns}
          rowHeight={rowHeight}
        />
      ))}
      <AppText
        variant="secondary"
        color="secondaryText"
        style={styles.centeredText}
      >
        Value down the side, chroma across
      </AppText>
    </Card>
  );
};

const useStyles = createStyles(colors => ({
  card: { gap: 0, paddingVertical: 10, paddingLeft: 2, paddingRight: 8 },
  fullWidthCard: {
    marginTop: -SCREEN_MARGIN,
    marginHorizontal: -SCREEN_MARGIN,
    paddingLeft: 0,
    paddingRight: 0,
    borderWidth: 0,
    borderRadius: 0,
  },
  chipRow: { flexDirection: 'row', alignItems: 'center' },
  labelRow: {
    flexDirection: 'row',
    paddingVertical: 4,
    paddingLeft: VALUE_COLUMN_WIDTH,
  },
  hueRule: {
    height: 1,
    marginHorizontal: 3,
    backgroundColor: colors.inputBorder,
  },
  valueColumn: { width: VALUE_COLUMN_WIDTH },
  cell: { flex: 1 },
  centeredText: { textAlign: 'center' },
  target: {
    flex: 1,
    padding: 1,
    borderWidth: 2,
    borderRadius: 11,
    borderColor: colors.surface,
  },
  selectedTarget: { padding: 2, borderWidth: 3, borderColor: colors.primary },
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
