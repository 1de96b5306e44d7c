import { View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { IconTile } from '../../../Control/IconTile';
import { SURVEY_STATUSES } from '../../../Domain/Survey/statuses';
import { RADIUS } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';
import { formatDayAndTime, joinDetails } from '../../../Utils/format';

const EVENT_ICONS = {
  draft: 'pencil-outline',
  submitted: 'send-outline',
  returned: 'undo-variant',
  approved: 'check',
};

export const HistoryEvent = ({
  event: { status, userName = 'a team member', at, comment, isLocal },
  isLast,
}) => {
  const styles = useStyles();
  const { label, tone } = SURVEY_STATUSES[status];
  return (
    <View role="listitem" style={styles.event}>
      <View style={styles.track}>
        <IconTile icon={EVENT_ICONS[status]} tone={tone} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <AppText variant="bodyStrong">{`${
          status === 'draft' ? 'Started' : label
        } by ${userName}`}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {joinDetails(formatDayAndTime(at), isLocal && 'Not synced yet')}
        </AppText>
        {Boolean(comment) && (
          <View style={styles.comment}>
            <AppText selectable>{comment}</AppText>
          </View>
        )}
      </View>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  event: { flexDirection: 'row', gap: 12 },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  texts: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: 24 },
  comment: {
    marginTop: 8,
    padding: 12,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
}));
