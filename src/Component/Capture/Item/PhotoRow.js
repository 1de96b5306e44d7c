import { getFileState } from '../../../Domain/Media/fileStates';
import { formatDirection } from '../../../Domain/Media/photoDetails';
import { useLocalMedia } from '../../../Hooks/useMediaFile';
import { useIsCompact } from '../../../Themes/layout';
import { joinDetails } from '../../../Utils/format';
import { FileRow } from './FileRow';
import { FileStateBadge } from './FileStateBadge';
import { PhotoThumbnail } from './PhotoThumbnail';
import { UploadFailureBanner } from './UploadFailureBanner';

const THUMBNAIL_SIZE = 72;
const COMPACT_THUMBNAIL_SIZE = 52;

/** name stands in for a missing caption. children are the row's buttons. */
export const PhotoRow = ({ photo, name, isReordering, onPress, children }) => {
  const media = useLocalMedia(photo);
  const thumbnailSize = useIsCompact()
    ? COMPACT_THUMBNAIL_SIZE
    : THUMBNAIL_SIZE;
  const state = getFileState(photo, media);
  // Another member's photo downloads when it is opened, which needs no badge.
  const hasBadge = !isReordering && media !== undefined && state !== 'remote';
  return (
    <>
      <FileRow
        picture={<PhotoThumbnail photo={photo} size={thumbnailSize} />}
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
      {!isReordering && <UploadFailureBanner media={media} />}
    </>
  );
};
