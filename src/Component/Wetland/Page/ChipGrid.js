import { View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Card } from '../../../Control/Card';
import { Icon } from '../../../Control/Icon';
import { Touchable } from '../../../Control/Touchable';
import { findChip } from '../../../Domain/Munsell/chips';
import { formatNotation } from '../../../Domain/Munsell/notation';
import { createStyles } from '../../../Themes/theme';

const MIN_LIGHT_VALUE = 6;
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

/** One page of the soil color book, laid out as it is printed. */
export const ChipGrid = ({ page, selectedChip, onSelect }) => {
  const styles = useStyles();
  const hasSeveralHues = page.columns.some(({ hue }) => hue !== page.label);
  const getColumnLabel = ({ hue, chroma }) =>
    [hasSeveralHues && hue, chroma > 0 && `/${chroma}`]
      .filter(Boolean)
      .join('\n');

  const renderCell = (column, value) => {
    const chip = findChip({ ...column, value });
    return (
      <View key={getColumnLabel(column)} style={styles.cell}>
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
    <Card
      role="radiogroup"
      aria-label={`${page.label} chips`}
      style={styles.card}
    >
      {page.values.map(value => (
        <View key={value} style={styles.chipRow}>
          <AxisLabel style={styles.valueColumn}>{value}/</AxisLabel>
          {page.columns.map(column => renderCell(column, value))}
        </View>
      ))}
      <View style={styles.labelRow}>
        <View style={styles.valueColumn} />
        {page.columns.map(getColumnLabel).map(label => (
          <AxisLabel key={label} style={styles.cell}>
            {label}
          </AxisLabel>
        ))}
      </View>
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
  chipRow: { flexDirection: 'row', alignItems: 'center' },
  labelRow: { flexDirection: 'row', paddingVertical: 4 },
  valueColumn: { width: 34 },
  cell: { flex: 1 },
  centeredText: { textAlign: 'center' },
  target: {
    minWidth: 0,
    height: 58,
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
