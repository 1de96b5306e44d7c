import { getFileState } from '../../../Domain/Media/fileStates';
import { formatDirection } from '../../../Domain/Media/photoDetails';
import { useLocalMedia } from '../../../Hooks/useMediaFile';
import { joinDetails } from '../../../Utils/format';
import { FileRow } from './FileRow';
import { FileStateBadge } from './FileStateBadge';
import { PhotoThumbnail } from './PhotoThumbnail';
import { UploadFailureBanner } from './UploadFailureBanner';

const THUMBNAIL_SIZE = 72;

/** name stands in for a missing caption. children are the row's buttons. */
export const PhotoRow = ({ photo, name, onPress, children }) => {
  const media = useLocalMedia(photo);
  const state = getFileState(photo, media);
  // Another member's photo downloads when it is opened, which needs no badge.
  const hasBadge = media !== undefined && state !== 'remote';
  return (
    <>
      <FileRow
        picture={<PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />}
        title={photo.caption.trim() || name}
        details={joinDetails(
          formatDirection(photo),
          photo.kind === 'photo' && photo.lat === null && 'No position',
        )}
        badge={hasBadge && <FileStateBadge owner={photo} state={state} />}
        onPress={onPress}
      >
        {children}
      </FileRow>
      <UploadFailureBanner media={media} />
    </>
  );
};
