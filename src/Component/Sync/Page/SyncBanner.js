import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../Control/Notice';
import { describeActivity, listSyncProblems } from '../describeSyncStatus';
import { useLastSyncText } from '../useLastSyncText';
import { useSyncStatus } from '../useSyncStatus';

/**
 * The sync state as one sentence, which opens Sync details. So that a routine sync never moves the
 * content below, a project's banner is always present, and any other appears only for a problem.
 */
export const SyncBanner = ({ projectId }) => {
  const navigation = useNavigation();
  const status = useSyncStatus(projectId);
  const lastSyncText = useLastSyncText();
  const [problem] = listSyncProblems(status);
  if (!problem && !projectId) {
    return null;
  }
  const idle = {
    tone: 'success',
    icon: 'cloud-check-outline',
    message: lastSyncText,
  };
  return (
    <Banner
      {...(problem ?? describeActivity(status) ?? idle)}
      actionLabel={problem?.tone === 'error' && 'Details'}
      accessibilityHint="Opens sync details"
      onPress={() => navigation.navigate('SyncDetails')}
    />
  );
};
