import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../Control/Notice';
import { CARD_GAP, SCREEN_MARGIN } from '../../../Themes/metrics';
import { formatDayAndTime } from '../../../Utils/format';
import {
  describeActivity,
  describeClockOffset,
  describeFailure,
} from '../describeSyncStatus';
import { StatusCard } from './StatusCard';

const describeHeadline = status => {
  const activity = !describeFailure(status) && describeActivity(status);
  if (activity) {
    return { ...activity, title: activity.message };
  }
  return status.unsyncedCount + status.uploads.length > 0
    ? {
        tone: 'warning',
        icon: 'cellphone',
        title: 'Some work is only on this phone',
      }
    : {
        tone: 'success',
        icon: 'cloud-check-outline',
        title: 'All your work is on the server',
      };
};

/** status is the result of useSyncStatus. */
export const SyncSummary = ({ status }) => {
  const notices = [describeFailure(status), describeClockOffset(status)].filter(
    Boolean,
  );
  return (
    <View style={styles.summary}>
      <StatusCard
        {...describeHeadline(status)}
        message={
          status.lastSyncedAt
            ? `Last sync: ${formatDayAndTime(status.lastSyncedAt)}`
            : 'Not synced yet'
        }
      />
      {notices.map(notice => (
        <Notice key={notice.icon} {...notice} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: CARD_GAP, paddingTop: SCREEN_MARGIN },
});
