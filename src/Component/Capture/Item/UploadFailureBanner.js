import { Banner } from '../../../Control/Notice';
import { useCommand } from '../../../Hooks/useCommand';
import { mediaEndpoints } from '../../../Redux/Endpoints/mediaEndpoints';

/** Shows the cause and Retry if the upload of media, a file on this phone, has failed. */
export const UploadFailureBanner = ({ media }) => {
  const [retryUploads] = useCommand(mediaEndpoints.retryUploads);
  return (
    media?.uploadState === 'failed' && (
      <Banner
        tone="error"
        message={media.error}
        actionLabel="Retry"
        onPress={() => retryUploads(media.id)}
      />
    )
  );
};
