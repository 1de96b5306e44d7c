import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { CONTENT_COLUMN, RADIUS, SCREEN_MARGIN } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SELECTED_CHIP_OFFSET = 96;

/** A scrolling row of chips, one of them selected. chips is [{ value, label, icon? }]. */
export const ChipBar = ({ chips, value, onChange, hasSurface }) => {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedOffset = chipOffsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_CHIP_OFFSET),
    });
  }, [selectedOffset]);

  return (
    <View style={hasSurface && styles.surface}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={CONTENT_COLUMN}
      >
        <View role="tablist" style={styles.row}>
          {chips.map(chip => {
            const isSelected = chip.value === value;
            return (
              <Touchable
                key={chip.value}
                role="tab"
                aria-label={chip.accessibilityLabel ?? chip.label}
                aria-selected={isSelected}
                style={styles.target}
                onLayout={event => {
                  const { x } = event.nativeEvent.layout;
                  setChipOffsets(offsets => ({ ...offsets, [chip.value]: x }));
                }}
                onPress={() => onChange(chip.value)}
              >
                <View style={[styles.chip, isSelected && styles.selectedChip]}>
                  {chip.icon && (
                    <Icon
                      name={chip.icon}
                      size={18}
                      color={
                        isSelected ? 'onPrimary' : chip.iconColor ?? 'primary'
                      }
                    />
                  )}
                  <AppText
                    variant="label"
                    color={isSelected ? 'onPrimary' : 'text'}
                  >
                    {chip.label}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  surface: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
}));
