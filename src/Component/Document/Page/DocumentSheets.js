import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { MenuSheet } from '../../../Control/MenuSheet';
import { PromptSheet } from '../../../Control/PromptSheet';
import { canDeleteFile } from '../../../Domain/Account/roles';
import { MAX_DOCUMENT_NAME_LENGTH } from '../../../Domain/Media/documents';
import { useCommand } from '../../../Hooks/useCommand';
import { useUser } from '../../../Hooks/useUser';
import { documentEndpoints } from '../../../Redux/Endpoints/documentEndpoints';
import { showToast } from '../../../Utils/toast';

/** openSheet is null or { name: 'menu', 'rename' or 'delete', document }. */
export const DocumentSheets = ({ openSheet, onChange }) => {
  const user = useUser();
  const [shareDocument] = useCommand(documentEndpoints.shareDocument);
  const [renameDocument] = useCommand(documentEndpoints.renameDocument);
  const [deleteDocument] = useCommand(documentEndpoints.deleteDocument);
  if (!openSheet) {
    return null;
  }
  const { document } = openSheet;
  const closeSheet = () => onChange(null);

  if (openSheet.name === 'rename') {
    return (
      <PromptSheet
        title="Rename document"
        label="Name"
        initialValue={document.name}
        maxLength={MAX_DOCUMENT_NAME_LENGTH}
        confirmLabel="Save name"
        onConfirm={name => renameDocument({ id: document.id, name })}
        onClose={closeSheet}
      />
    );
  }
  if (openSheet.name === 'delete') {
    return (
      <ConfirmSheet
        isDestructive
        title="Delete this document?"
        message={`${document.name} will be deleted for everyone on the project.`}
        confirmLabel="Delete document"
        onConfirm={() =>
          deleteDocument(document.id, () => showToast('Document deleted'))
        }
        onClose={closeSheet}
      />
    );
  }
  const canChange = canDeleteFile(user, document);
  const items = [
    {
      icon: 'export-variant',
      label: 'Share',
      onPress: () => shareDocument(document),
    },
    canChange && {
      icon: 'pencil-outline',
      label: 'Rename',
      onPress: () => onChange({ name: 'rename', document }),
    },
    canChange && {
      icon: 'trash-can-outline',
      label: 'Delete',
      isDestructive: true,
      onPress: () => onChange({ name: 'delete', document }),
    },
  ];
  return <MenuSheet title={document.name} items={items} onClose={closeSheet} />;
};
