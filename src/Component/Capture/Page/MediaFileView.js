import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  EmptyState,
  ErrorState,
  ProgressState,
} from '../../../Control/EmptyState';
import { useDisableSwipeBack } from '../../../Hooks/useDisableSwipeBack';
import { useMediaFile, useTransferProgress } from '../../../Hooks/useMediaFile';
import { selectIsOnline } from '../../../Redux/syncSlice';
import { useColors } from '../../../Themes/theme';

const LoadingState = ({ owner }) => {
  const colors = useColors();
  const progress = useTransferProgress(owner);
  return progress === null ? (
    <ActivityIndicator
      aria-label="Opening"
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <ProgressState
      icon="cloud-download-outline"
      title="Saving to this phone"
      progress={progress}
    />
  );
};

/** Calls children with the URI of owner's file. Until then it shows the download or its failure. */
export const MediaFileView = ({ owner, children }) => {
  const { uri, error, refetch } = useMediaFile(owner);
  const isOnline = useSelector(selectIsOnline);
  useDisableSwipeBack();
  if (uri) {
    return children(uri);
  }
  if (!error) {
    return <LoadingState owner={owner} />;
  }
  return isOnline ? (
    <ErrorState
      title="This could not be downloaded"
      message={error.message}
      onRetry={refetch}
    />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title="Not on this phone yet"
      message="Open it once with a signal, and it stays here for offline use."
    />
  );
};

const styles = StyleSheet.create({ spinner: { flex: 1 } });
