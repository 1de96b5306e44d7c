import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../Control/Button';
import { ConfirmSheet } from '../../Control/ConfirmSheet';
import { Footer } from '../../Control/Footer';
import { GroupedList } from '../../Control/GroupedList';
import { Header } from '../../Control/Header';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { useCommand } from '../../Hooks/useCommand';
import { usePullToRefresh } from '../../Hooks/usePullToRefresh';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { syncEndpoints } from '../../Redux/Endpoints/syncEndpoints';
import { syncManually } from '../../Redux/syncThunks';
import { showToast } from '../../Utils/toast';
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
  const [itemToDiscard, setItemToDiscard] = useState(null);

  const renderRow = ({ item, upload }) =>
    item ? (
      <UnsyncedRow item={item} onDiscard={() => setItemToDiscard(item)} />
    ) : (
      <UploadRow upload={upload} />
    );

  return (
    <Screen>
      <Header title="Sync details" onBack={navigation.goBack} />
      <QueryView query={itemsQuery}>
        {items => (
          <GroupedList
            groups={buildGroups(items, status.uploads)}
            renderRow={renderRow}
            ListHeaderComponent={<SyncSummary status={status} />}
            {...refreshProps}
          />
        )}
      </QueryView>
      <Footer>
        <Button
          icon="sync"
          label={status.error ? 'Retry sync' : 'Sync now'}
          isBusy={status.isSyncing}
          onPress={() => dispatch(syncManually())}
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
