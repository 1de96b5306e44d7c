import { View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { createStyles } from '../../../Themes/theme';
import { joinDetails } from '../../../Utils/format';
import { PhotoThumbnail } from '../../Capture/Item/PhotoThumbnail';

const THUMBNAIL_SIZE = 56;
// In half of the screen, a larger longitude would break between two digits.
const MAX_ANSWER_FONT_SCALE = 1.5;

const Answer = ({ versionName, text, style }) => {
  const styles = useStyles();
  const shownText = text || 'Not recorded';
  return (
    <View
      accessible
      role="group"
      aria-label={`${versionName}: ${shownText}`}
      style={[styles.answer, style]}
    >
      <AppText
        variant="secondary"
        color={text ? 'text' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_ANSWER_FONT_SCALE}
      >
        {shownText}
      </AppText>
    </View>
  );
};

/** comparison is a row of compareVersions, and photo the record that it describes, if any. */
export const ComparisonRow = ({
  comparison: { labels, keptText, conflictingText, isDifferent },
  photo,
}) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        {photo && <PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />}
        <View style={styles.labels}>
          {labels.length > 1 && (
            <AppText variant="caption" color="secondaryText">
              {joinDetails(...labels.slice(0, -1))}
            </AppText>
          )}
          <AppText variant="label">{labels.at(-1)}</AppText>
        </View>
      </View>
      {isDifferent ? (
        <View style={styles.answers}>
          <Answer versionName="Kept" text={keptText} style={styles.kept} />
          <Answer
            versionName="Conflicting copy"
            text={conflictingText}
            style={styles.conflicting}
          />
        </View>
      ) : (
        <Answer versionName="Both versions" text={keptText} />
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  row: { gap: 8, padding: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
  answers: { flexDirection: 'row', gap: 8 },
  answer: { padding: 10, borderRadius: 8, backgroundColor: colors.background },
  kept: { flex: 1, backgroundColor: colors.successFill },
  conflicting: { flex: 1, backgroundColor: colors.warningFill },
}));
