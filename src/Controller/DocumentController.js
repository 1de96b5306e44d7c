import { documentTable } from '../Database/documentTable';
import { selectMediaByIds } from '../Database/mediaTable';
import { canDeleteFile } from '../Domain/Account/roles';
import { toDocumentName } from '../Domain/Media/documents';
import { PDF } from '../Domain/Media/fileTypes';
import { checkFileSize } from '../Domain/Media/kinds';
import { indexById } from '../Utils/collections';
import { UserError } from '../Utils/errors';
import { addImage, isImageType, readFileType } from './ImageController';
import { addMedia, getMediaPath } from './MediaController';

const nameCollator = new Intl.Collator('en-US', { numeric: true });

/** Returns the project's documents by name, each with media, its file's row on this phone. */
export const listDocuments = async ({ database }, projectId) => {
  const documents = await documentTable.selectRecords(
    database,
    'projectId = ? AND deleted = 0',
    [projectId],
  );
  const mediaById = indexById(
    await selectMediaByIds(
      database,
      documents.map(({ mediaId }) => mediaId),
    ),
  );
  return documents
    .sort((first, second) => nameCollator.compare(first.name, second.name))
    .map(document => ({ ...document, media: mediaById[document.mediaId] }));
};

const storeFile = async (session, file) => {
  const kind = 'document';
  const type = await readFileType(session.device.files, file);
  if (isImageType(type)) {
    return addImage(session, { kind, file });
  }
  if (type !== PDF) {
    const actualType = type ? `a ${type.label} file, ` : '';
    throw new UserError(
      `${file.name} is ${actualType}not a PDF, JPEG or PNG. Save it as a PDF first.`,
    );
  }
  const { extension, mime } = PDF;
  return { ...(await addMedia(session, { kind, file, extension })), mime };
};

/** file is a picker's { path, name, sizeBytes }. */
const addDocument = async (session, { projectId, file }) => {
  const { mediaId, mime, sizeBytes } = await storeFile(session, file);
  return session.database.transact(transaction =>
    documentTable.saveEdit(transaction, {
      id: mediaId,
      mediaId,
      projectId,
      authorId: session.user.id,
      name: toDocumentName(file.name, mime),
      mime,
      sizeBytes,
    }),
  );
};

const FILE_PICKERS = {
  files: async ({ documentPicker }) => ({
    file: await documentPicker.pickFile({
      types: ['pdf', 'image'],
      checkFile: file => checkFileSize('document', file),
    }),
  }),
  photos: async ({ imagePicker }) => {
    const { files, isDenied } = await imagePicker.pickImages({ maxCount: 1 });
    return { file: files[0], isDenied };
  },
};

/** Adds the file that the user picks from source, 'files' or 'photos'. Returns { document, isDenied }. */
export const pickDocument = async (session, { projectId, source }) => {
  const { file, isDenied } = await FILE_PICKERS[source](session.device);
  const document = file
    ? await addDocument(session, { projectId, file })
    : null;
  return { document, isDenied };
};

const editDocument = (database, id, getChanges) =>
  database.transact(async transaction => {
    const document = await documentTable.findRecord(transaction, id);
    if (!document) {
      throw new UserError('This document was deleted.');
    }
    const changes = getChanges(document);
    await documentTable.saveEdit(transaction, { ...document, ...changes });
  });

export const renameDocument = ({ database }, { id, name }) =>
  editDocument(database, id, ({ mime }) => ({
    name: toDocumentName(name, mime),
  }));

export const deleteDocument = ({ database, user }, id) =>
  editDocument(database, id, document => {
    if (!canDeleteFile(user, document)) {
      throw new UserError(
        'Only a manager or the person who added this can delete it.',
      );
    }
    return { deleted: true };
  });

export const shareDocument = async (session, document) =>
  session.device.sharing.shareFile({
    path: await getMediaPath(session, document),
    name: document.name,
    mime: document.mime,
  });
