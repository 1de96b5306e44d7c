import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../Control/Button';
import { ConfirmSheet } from '../../Control/ConfirmSheet';
import { EmptyState } from '../../Control/EmptyState';
import { Footer } from '../../Control/Footer';
import { GroupedList } from '../../Control/GroupedList';
import { Header } from '../../Control/Header';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { useCommand } from '../../Hooks/useCommand';
import { usePullToRefresh } from '../../Hooks/usePullToRefresh';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { mediaEndpoints } from '../../Redux/Endpoints/mediaEndpoints';
import { syncEndpoints } from '../../Redux/Endpoints/syncEndpoints';
import { syncManually } from '../../Redux/syncThunks';
import { showToast } from '../../Utils/toast';
import {
  describeFailure,
  formatLastSync,
  listSyncProblems,
} from './describeSyncStatus';
import { UnsyncedRow } from './Item/UnsyncedRow';
import { UploadRow } from './Item/UploadRow';
import { SyncSummary } from './Page/SyncSummary';
import { useSyncStatus } from './useSyncStatus';

const buildGroups = (items, uploads) => {
  const rows = [
    ...items.map(item => ({
      id: item.id,
      item,
      hasFailed: Boolean(item.rejectedRecord),
    })),
    ...uploads.map(upload => ({
      id: `upload:${upload.id}`,
      upload,
      hasFailed: upload.uploadState === 'failed',
    })),
  ];
  return [
    { heading: 'Needs attention', rows: rows.filter(row => row.hasFailed) },
    {
      heading: 'Only on this phone',
      rows: rows.filter(row => row.item && !row.hasFailed),
    },
    {
      heading: 'Files to upload',
      rows: rows.filter(row => row.upload && !row.hasFailed),
    },
  ];
};

export const SyncDetailsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const status = useSyncStatus();
  const itemsQuery = useScreenQuery(syncEndpoints.listUnsyncedItems);
  const refreshProps = usePullToRefresh();
  const [discardRejectedChange] = useCommand(
    syncEndpoints.discardRejectedChange,
  );
  const [retryUploads] = useCommand(mediaEndpoints.retryUploads);
  const [itemToDiscard, setItemToDiscard] = useState(null);
  const hasFailure = status.isOnline && describeFailure(status) !== null;

  const syncEverything = () => {
    retryUploads();
    dispatch(syncManually());
  };

  const renderRow = ({ item, upload }) =>
    item ? (
      <UnsyncedRow item={item} onDiscard={() => setItemToDiscard(item)} />
    ) : (
      <UploadRow upload={upload} />
    );

  const renderItems = items =>
    items.length + status.uploads.length + listSyncProblems(status).length ===
    0 ? (
      <EmptyState
        icon="cloud-check-outline"
        title="All your work is synced"
        message={formatLastSync(status)}
      />
    ) : (
      <GroupedList
        groups={buildGroups(items, status.uploads)}
        renderRow={renderRow}
        ListHeaderComponent={<SyncSummary status={status} />}
        {...refreshProps}
      />
    );

  return (
    <Screen>
      <Header title="Sync details" onBack={navigation.goBack} />
      <QueryView query={itemsQuery}>{renderItems}</QueryView>
      <Footer>
        <Button
          icon="sync"
          label={hasFailure ? 'Retry all' : 'Sync now'}
          isBusy={status.isSyncing}
          onPress={syncEverything}
        />
      </Footer>
      {itemToDiscard && (
        <ConfirmSheet
          isDestructive
          title={`Discard your change to ${itemToDiscard.name}?`}
          message="The change is only on this phone, so it is lost for good, with its photos and points. The server’s version comes back if there is one."
          confirmLabel="Discard change"
          onConfirm={() =>
            discardRejectedChange(itemToDiscard.rejectedRecord, () =>
              showToast('Change discarded'),
            )
          }
          onClose={() => setItemToDiscard(null)}
        />
      )}
    </Screen>
  );
};
