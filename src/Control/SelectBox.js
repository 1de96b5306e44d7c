import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { RADIUS, SCREEN_MARGIN, TOUCH_TARGET } from '../Themes/metrics';
import { createStyles, useColors } from '../Themes/theme';
import { FONTS, TEXT_VARIANTS } from '../Themes/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useInputStyles } from './inputStyles';

const MIN_SEARCHABLE_OPTION_COUNT = 13;
const MAX_LIST_WIDTH = 480;

const renderChevron = () => <Icon name="chevron-down" />;

/** A dropdown for one choice. options is [{ value, label }]. */
export const SelectBox = ({
  label,
  options,
  value,
  placeholder = 'Choose one',
  hasError,
  onChange,
}) => {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  // Dropdown writes an index into each item, and options from the store are frozen.
  const items = useMemo(
    () => options.map(option => ({ ...option })),
    [options],
  );
  const listSize = {
    width: Math.min(width - 2 * SCREEN_MARGIN, MAX_LIST_WIDTH),
    maxHeight: height * 0.75,
  };

  const heading = (
    <AppText variant="label" color="secondaryText" style={styles.heading}>
      {label}
    </AppText>
  );

  const renderItem = (item, isSelected) => (
    <View style={styles.item}>
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        style={styles.itemLabel}
      >
        {item.label}
      </AppText>
      {isSelected && <Icon name="check" color="primary" />}
    </View>
  );

  return (
    <View style={[inputStyles.box, hasError && inputStyles.invalid]}>
      <Dropdown
        mode="modal"
        accessibilityLabel={label}
        data={items}
        labelField="label"
        valueField="value"
        value={value ?? null}
        placeholder={placeholder}
        search={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
        searchPlaceholder="Search"
        searchPlaceholderTextColor={colors.secondaryText}
        autoScroll={false}
        // An enclosing list drops its later items while a list inside it has unrendered ones.
        flatListProps={{
          initialNumToRender: items.length,
          ListHeaderComponent: heading,
        }}
        activeColor={colors.successFill}
        backgroundColor={colors.scrim}
        style={styles.dropdown}
        containerStyle={[styles.list, listSize]}
        placeholderStyle={styles.placeholder}
        selectedTextStyle={styles.selectedText}
        inputSearchStyle={styles.search}
        renderRightIcon={renderChevron}
        renderItem={renderItem}
        onChange={item => onChange(item.value)}
      />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  dropdown: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
  placeholder: {
    ...TEXT_VARIANTS.body,
    paddingVertical: 13,
    color: colors.secondaryText,
  },
  selectedText: {
    ...TEXT_VARIANTS.body,
    paddingVertical: 13,
    color: colors.text,
  },
  list: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  heading: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
  search: {
    height: TOUCH_TARGET,
    borderRadius: RADIUS.input,
    borderColor: colors.inputBorder,
    fontFamily: FONTS.regular,
    color: colors.text,
  },
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  itemLabel: { flex: 1 },
}));
