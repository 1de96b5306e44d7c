import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { IconButton } from '../../../Control/IconButton';
import { NumberBox } from '../../../Control/NumberBox';
import { Touchable } from '../../../Control/Touchable';
import { stepCover } from '../../../Domain/Wetland/Vegetation/cover';
import { RADIUS } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';
import { TEXT_VARIANTS } from '../../../Themes/typography';

const PRESET_COVERS = [1, 5, 10, 25, 50, 75];
const BOX_WIDTH = 128;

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
  return (
    <View style={styles.presets}>
      {PRESET_COVERS.map(coverPct => (
        <Touchable
          key={coverPct}
          aria-label={`${coverPct}%`}
          style={[styles.preset, coverPct === value && styles.selected]}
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
  // Six touch targets are wider than the sheet's content on a 320-point screen.
  presets: { flexDirection: 'row', justifyContent: 'center', gap: 4 },
  preset: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.input,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.successFill,
  },
}));
