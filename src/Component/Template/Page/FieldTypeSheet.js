import { View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Icon } from '../../../Control/Icon';
import { Sheet, useCloseSheet } from '../../../Control/Sheet';
import { Touchable } from '../../../Control/Touchable';
import { FIELD_TYPES } from '../../../Domain/Form/fieldTypes';
import { useIsCompact } from '../../../Themes/layout';
import { RADIUS } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';

const TYPES_WITH_COLUMNS = ['table', 'checklist'];
const MIN_TWO_COLUMN_WIDTH = 300;

const TypeTile = ({ type, onSelect }) => {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const isCompact = useIsCompact(MIN_TWO_COLUMN_WIDTH);
  const { icon, label } = FIELD_TYPES[type];
  return (
    <Touchable
      aria-label={label}
      style={[styles.tile, isCompact && styles.fullWidthTile]}
      onPress={() => closeSheet(() => onSelect(type))}
    >
      <Icon name={icon} color="primary" />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

export const FieldTypeSheet = ({
  title,
  allowsColumns = true,
  onSelect,
  onClose,
}) => {
  const styles = useStyles();
  const types = Object.keys(FIELD_TYPES).filter(
    type => allowsColumns || !TYPES_WITH_COLUMNS.includes(type),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.grid}>
        {types.map(type => (
          <TypeTile key={type} type={type} onSelect={onSelect} />
        ))}
      </View>
    </Sheet>
  );
};

const useStyles = createStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 8,
  },
  tile: {
    width: '48.5%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
  },
  fullWidthTile: { width: '100%' },
  label: { flex: 1 },
}));
