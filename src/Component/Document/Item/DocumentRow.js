import { IconButton } from '../../../Control/IconButton';
import { OptionalIconTile } from '../../../Control/IconTile';
import { ProgressBar } from '../../../Control/ProgressBar';
import { describeDocument, isPdf } from '../../../Domain/Media/documents';
import { getFileState } from '../../../Domain/Media/fileStates';
import { useTransferProgress } from '../../../Hooks/useMediaFile';
import { FileRow } from '../../Capture/Item/FileRow';
import { FileStateBadge } from '../../Capture/Item/FileStateBadge';
import { UploadFailureBanner } from '../../Capture/Item/UploadFailureBanner';

export const DocumentRow = ({ document, onOpen, onDownload, onOpenMenu }) => {
  const state = getFileState(document, document.media);
  const progress = useTransferProgress(document);
  return (
    <>
      <FileRow
        picture={
          <OptionalIconTile
            icon={isPdf(document) ? 'file-document-outline' : 'image-outline'}
          />
        }
        title={document.name}
        details={describeDocument(document)}
        badge={
          <FileStateBadge
            owner={document}
            state={state}
            label={state === 'done' ? 'Available offline' : undefined}
          />
        }
        onPress={onOpen}
      >
        {state === 'remote' && progress === null && (
          <IconButton
            icon="download-outline"
            label={`Download ${document.name}`}
            color="primary"
            onPress={onDownload}
          />
        )}
        <IconButton
          icon="dots-vertical"
          label={`Menu for ${document.name}`}
          onPress={onOpenMenu}
        />
      </FileRow>
      {progress !== null && (
        <ProgressBar label={document.name} progress={progress} />
      )}
      <UploadFailureBanner media={document.media} />
    </>
  );
};
