import { useSelector } from 'react-redux';
import { Badge } from '../../../Control/Badge';
import { ListRow } from '../../../Control/ListRow';
import { MEDIA_KINDS } from '../../../Domain/Media/kinds';
import { useCommand } from '../../../Hooks/useCommand';
import { mediaEndpoints } from '../../../Redux/Endpoints/mediaEndpoints';
import { selectTransferProgress } from '../../../Redux/uploadSlice';
import { formatBytes, joinDetails } from '../../../Utils/format';
import { FailureDetails } from './FailureDetails';

const KIND_ICONS = {
  photo: 'image-outline',
  drawing: 'draw',
  document: 'file-document-outline',
  layer: 'layers-outline',
  imagery: 'satellite-variant',
  logo: 'palette-outline',
};

/** upload is one result of listUploads. */
export const UploadRow = ({
  upload: { id, kind, name, sizeBytes, uploadState, error },
}) => {
  const progress = useSelector(state => selectTransferProgress(state, id));
  const [retryUploads] = useCommand(mediaEndpoints.retryUploads);
  const hasFailed = uploadState === 'failed';
  const details = joinDetails(MEDIA_KINDS[kind].label, formatBytes(sizeBytes));
  const badge =
    progress === null
      ? { label: 'Waiting' }
      : { label: `${Math.round(progress * 100)}%`, tone: 'info' };
  return (
    <>
      <ListRow
        icon={KIND_ICONS[kind]}
        title={name}
        subtitle={
          error && !hasFailed ? `${details}\nWill try again: ${error}` : details
        }
        trailing={!hasFailed && <Badge {...badge} />}
      />
      {hasFailed && (
        <FailureDetails
          name={name}
          cause={error}
          actions={[
            {
              label: 'Retry',
              icon: 'refresh',
              onPress: () => retryUploads(id),
            },
          ]}
        />
      )}
    </>
  );
};
