import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { IconButton } from '../../../Control/IconButton';
import { NumberBox } from '../../../Control/NumberBox';
import { Touchable } from '../../../Control/Touchable';
import { stepCover } from '../../../Domain/Wetland/Vegetation/cover';
import { useIsCompact } from '../../../Themes/layout';
import { RADIUS } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';
import {
  MAX_VARIANT_FONT_SCALES,
  TEXT_VARIANTS,
} from '../../../Themes/typography';

const PRESET_COVERS = [1, 5, 10, 25, 50, 75];
const BOX_WIDTH = 128;
// The window width at which all presets fit in one row of a sheet.
const MIN_SINGLE_ROW_WIDTH = 360;

/** Sets a percent cover by steps or by typing. */
export const CoverStepper = ({ value, error, onChange }) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const renderStepButton = (icon, label, direction) => (
    <IconButton
      icon={icon}
      label={label}
      color="successText"
      style={styles.step}
      onPress={() => onChange(stepCover(value, direction))}
    />
  );
  return (
    <>
      <View style={styles.stepper}>
        {renderStepButton('minus', 'Less cover', -1)}
        <NumberBox
          selectTextOnFocus
          label="Absolute cover"
          unit="%"
          maxFontSizeMultiplier={MAX_VARIANT_FONT_SCALES.display}
          value={value}
          hasError={Boolean(error)}
          style={[styles.box, { width: BOX_WIDTH * fontScale }]}
          inputStyle={styles.input}
          onChange={onChange}
        />
        {renderStepButton('plus', 'More cover', 1)}
      </View>
      {Boolean(error) && (
        <AppText
          role="alert"
          variant="secondary"
          color="errorText"
          style={styles.error}
        >
          {error}
        </AppText>
      )}
    </>
  );
};

export const CoverPresets = ({ value, onChange }) => {
  const styles = useStyles();
  const isCompact = useIsCompact(MIN_SINGLE_ROW_WIDTH);
  return (
    <View style={styles.presets}>
      {PRESET_COVERS.map(coverPct => (
        <Touchable
          key={coverPct}
          aria-label={`${coverPct}%`}
          style={[
            styles.preset,
            isCompact && styles.widePreset,
            coverPct === value && styles.selected,
          ]}
          onPress={() => onChange(coverPct)}
        >
          <AppText variant="bodyStrong">{coverPct}</AppText>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  step: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.successFill,
  },
  box: { flexShrink: 1 },
  input: {
    paddingVertical: 8,
    paddingLeft: 4,
    paddingRight: 0,
    textAlign: 'center',
    fontFamily: TEXT_VARIANTS.display.fontFamily,
    fontSize: TEXT_VARIANTS.display.fontSize,
  },
  error: { textAlign: 'center' },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  preset: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.input,
  },
  widePreset: { flexBasis: '30%' },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.successFill,
  },
}));
