import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { formatMeters } from '../../../Domain/Position/fixes';
import { createStyles, useColors } from '../../../Themes/theme';

const DIAMETER = 124;
const COMPACT_DIAMETER = 104;
const MAX_LARGE_TEXT_LENGTH = 5;
// The ring has a fixed size.
const MAX_FONT_SCALE = 1.15;

export const AccuracyRing = ({ fix, hasWarning, isCompact }) => {
  const styles = useStyles();
  const colors = useColors();
  const ringStyle = [styles.ring, isCompact && styles.compactRing];
  if (!fix) {
    return (
      <View style={ringStyle}>
        <ActivityIndicator
          aria-label="Finding position"
          size="large"
          color={colors.primary}
        />
      </View>
    );
  }
  const isKnown = fix.accuracyM !== null;
  const text = isKnown ? `±${formatMeters(fix.accuracyM)}` : 'Unknown';
  return (
    <View style={[ringStyle, hasWarning ? styles.warning : styles.accurate]}>
      <AppText
        variant={
          isCompact || text.length > MAX_LARGE_TEXT_LENGTH ? 'title' : 'result'
        }
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </AppText>
      <AppText
        variant="secondary"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {isKnown ? 'meters' : 'accuracy'}
      </AppText>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 7,
    borderRadius: DIAMETER / 2,
    borderColor: colors.divider,
  },
  compactRing: { width: COMPACT_DIAMETER, height: COMPACT_DIAMETER },
  accurate: { borderColor: colors.primary },
  warning: { borderColor: colors.warningAccent },
}));
