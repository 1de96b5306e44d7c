import { useState } from 'react';
import { EmptyState } from '../../../Control/EmptyState';
import { FloatingButton } from '../../../Control/FloatingButton';
import { MenuSheet } from '../../../Control/MenuSheet';
import { Notice } from '../../../Control/Notice';
import { QueryView } from '../../../Control/QueryView';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { documentEndpoints } from '../../../Redux/Endpoints/documentEndpoints';
import { useContentInset } from '../../../Themes/layout';
import { SCREEN_MARGIN } from '../../../Themes/metrics';
import { LibraryDeniedNotice } from '../../Capture/Page/PermissionNotice';
import { DocumentList } from './DocumentList';

const SOURCE_ITEMS = {
  files: {
    icon: 'folder-outline',
    label: 'Choose a file',
    description: 'A PDF or image, up to 50 MB',
  },
  photos: {
    icon: 'image-multiple-outline',
    label: 'Choose a photo',
    description: 'From this phone’s library',
  },
};

export const DocumentsTab = ({ project }) => {
  const documentsQuery = useScreenQuery(
    documentEndpoints.listDocuments,
    project.id,
  );
  const [pickDocument, pick] = documentEndpoints.pickDocument.useMutation();
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  const noticeStyle = {
    marginTop: SCREEN_MARGIN,
    marginHorizontal: useContentInset(),
  };

  const uploadAction = project.status === 'active' &&
    !project.isAccessLost && {
      label: 'Upload document',
      icon: 'upload',
      isBusy: pick.isLoading,
      onPress: () => setIsChoosingSource(true),
    };

  const renderDocuments = documents =>
    documents.length === 0 ? (
      <EmptyState
        icon="file-document-multiple-outline"
        title="No documents yet"
        message={
          uploadAction
            ? 'Add permits, plans and keys so the crew can open them without a signal.'
            : 'This project takes no new documents.'
        }
        action={uploadAction}
      />
    ) : (
      <>
        <DocumentList documents={documents} />
        {uploadAction && <FloatingButton {...uploadAction} />}
      </>
    );

  return (
    <>
      {pick.error && (
        <Notice
          tone="error"
          message={pick.error.message}
          actionLabel="OK"
          style={noticeStyle}
          onPress={pick.reset}
        />
      )}
      {pick.data?.isDenied && <LibraryDeniedNotice style={noticeStyle} />}
      <QueryView query={documentsQuery}>{renderDocuments}</QueryView>
      {isChoosingSource && (
        <MenuSheet
          title="Upload document"
          items={Object.entries(SOURCE_ITEMS).map(([source, item]) => ({
            ...item,
            onPress: () => pickDocument({ projectId: project.id, source }),
          }))}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
};
