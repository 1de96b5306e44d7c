import { StyleSheet } from 'react-native';
import { Badge } from '../../../Control/Badge';
import { FILE_STATE_BADGES } from '../../../Domain/Media/fileStates';
import { useTransferProgress } from '../../../Hooks/useMediaFile';

/** The state of owner's file, or the progress of its transfer. label replaces the state's own. */
export const FileStateBadge = ({ owner, state, label }) => {
  const progress = useTransferProgress(owner);
  const badge = FILE_STATE_BADGES[state];
  if (progress === null) {
    return (
      <Badge {...badge} label={label ?? badge.label} style={styles.badge} />
    );
  }
  const verb = state === 'pending' ? 'Uploading' : 'Downloading';
  return (
    <Badge
      icon={badge.icon}
      tone="info"
      label={`${verb} ${Math.round(progress * 100)}%`}
      style={styles.badge}
    />
  );
};

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 4 },
});
