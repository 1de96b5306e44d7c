import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../Control/Button';
import { RowCard } from '../../Control/Card';
import { Footer } from '../../Control/Footer';
import { FormScrollView } from '../../Control/FormScrollView';
import { Header } from '../../Control/Header';
import { Icon } from '../../Control/Icon';
import { ListRow } from '../../Control/ListRow';
import { Notice } from '../../Control/Notice';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { SectionLabel } from '../../Control/SectionLabel';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { syncEndpoints } from '../../Redux/Endpoints/syncEndpoints';
import { selectOfflineDownload } from '../../Redux/offlineDownloadSlice';
import { downloadProject } from '../../Redux/offlineDownloadThunks';
import { selectSync } from '../../Redux/syncSlice';
import { syncIfOnline } from '../../Redux/syncThunks';
import { formatCount } from '../../Utils/format';
import {
  countMissingFiles,
  describeOfflineStatus,
} from './describeOfflineStatus';
import { FileCountRow } from './Item/FileCountRow';
import { OfflineBanner } from './Page/OfflineBanner';
import { StatusCard } from './Page/StatusCard';

const MAX_LISTED_FAILURE_COUNT = 20;

const FailureList = ({ failures }) => (
  <>
    <SectionLabel>
      {formatCount(failures.length, 'file')} not downloaded
    </SectionLabel>
    <RowCard>
      {failures
        .slice(0, MAX_LISTED_FAILURE_COUNT)
        .map(({ id, name, cause }) => (
          <ListRow
            key={id}
            icon="alert-circle-outline"
            color="errorText"
            title={name}
            subtitle={cause}
          />
        ))}
    </RowCard>
  </>
);

export const OfflineDownloadScreen = ({ navigation, route }) => {
  const { projectId } = route.params;
  const dispatch = useDispatch();
  const statusQuery = useScreenQuery(
    syncEndpoints.loadOfflineStatus,
    projectId,
  );
  const download = useSelector(state =>
    selectOfflineDownload(state, projectId),
  );
  const sync = useSelector(selectSync);

  useEffect(() => {
    dispatch(syncIfOnline());
  }, [dispatch]);

  const renderStatus = status => {
    const missingCount = countMissingFiles(status);
    const error = (missingCount > 0 && download.error) || sync.error;
    const buttonProps =
      missingCount > 0
        ? {
            icon: 'download',
            label: download.progress
              ? 'Downloading'
              : `Download ${formatCount(missingCount, 'file')}`,
          }
        : { icon: 'sync', label: 'Check again', variant: 'tonal' };
    return (
      <>
        <FormScrollView>
          <StatusCard {...describeOfflineStatus(status, download, sync)} />
          {error && <Notice tone="error" message={error.message} />}
          <RowCard>
            <ListRow
              icon="clipboard-text-outline"
              title="Forms and surveys"
              subtitle={`${formatCount(
                status.surveyCount,
                'survey',
              )} on this phone`}
              trailing={
                !status.isBackfilling && (
                  <Icon name="check-circle" color="primary" />
                )
              }
            />
            <FileCountRow
              icon="file-document-outline"
              title="Documents"
              counts={status.fileCounts.document}
            />
            <FileCountRow
              icon="layers-outline"
              title="Map layers and imagery"
              counts={status.fileCounts.mapLayer}
            />
            <FileCountRow
              icon="image-outline"
              title="Photos"
              counts={status.fileCounts.photo}
            />
          </RowCard>
          {missingCount > 0 && download.failures.length > 0 && (
            <FailureList failures={download.failures} />
          )}
        </FormScrollView>
        <Footer>
          <Button
            {...buttonProps}
            isBusy={download.isRunning}
            onPress={() => dispatch(downloadProject(projectId))}
          />
        </Footer>
      </>
    );
  };

  return (
    <Screen>
      <Header
        title="Download for offline"
        subtitle={statusQuery.data?.projectName}
        onBack={navigation.goBack}
      />
      <OfflineBanner message="Connect to get the latest changes" />
      <QueryView query={statusQuery}>{renderStatus}</QueryView>
    </Screen>
  );
};
