import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../Control/Notice';
import { CARD_GAP, SCREEN_MARGIN } from '../../../Themes/metrics';
import {
  describeActivity,
  describeFailure,
  formatLastSync,
  listSyncProblems,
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
        title: 'Some work has not synced',
      }
    : {
        tone: 'success',
        icon: 'cloud-check-outline',
        title: 'All your work is synced',
      };
};

/** status is the result of useSyncStatus. */
export const SyncSummary = ({ status }) => (
  <View style={styles.summary}>
    <StatusCard
      {...describeHeadline(status)}
      message={formatLastSync(status)}
    />
    {listSyncProblems(status).map(problem => (
      <Notice key={problem.icon} {...problem} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  summary: { gap: CARD_GAP, paddingTop: SCREEN_MARGIN },
});
