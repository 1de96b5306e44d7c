import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useContentInset } from '../Themes/layout';
import { RADIUS } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';
import { MAX_BAR_FONT_SCALE } from '../Themes/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A scrolling row of chips, one of them selected. chips is [{ value, label, icon? }]. */
export const ChipBar = ({ chips, value, onChange, hasSurface }) => {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const paddingHorizontal = useContentInset();
  const scrollRef = useRef(null);
  const chipOffsets = useRef({});

  const scrollToSelection = () => {
    if (value in chipOffsets.current) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, chipOffsets.current[value] - width / 3),
      });
    }
  };
  const revealSelection = useEffectEvent(scrollToSelection);
  useEffect(() => revealSelection(), [value, width]);

  return (
    <View style={hasSurface && styles.surface}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" style={[styles.row, { paddingHorizontal }]}>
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
                  chipOffsets.current[chip.value] = event.nativeEvent.layout.x;
                  if (isSelected) {
                    scrollToSelection();
                  }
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
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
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
  row: { flexDirection: 'row', gap: 8, paddingVertical: 6 },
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
