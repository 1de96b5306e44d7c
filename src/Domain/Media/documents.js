import { formatBytes, joinDetails } from '../../Utils/format';
import { truncateText } from '../../Utils/text';
import { JPEG, PDF, PNG } from './fileTypes';

export const MAX_DOCUMENT_NAME_LENGTH = 200;
const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|hei[cf]|avif|webp|gif)$/i;

export const isPdf = document => document.mime === PDF.mime;

export const describeDocument = document =>
  joinDetails(
    isPdf(document) ? 'PDF' : 'Image',
    formatBytes(document.sizeBytes),
  );

/** Returns a name that the server accepts, with the extension of the stored type. */
export const toDocumentName = (fileName, mime) => {
  const { extension } = [PDF, JPEG, PNG].find(type => type.mime === mime);
  const stem = truncateText(
    fileName.trim().replace(EXTENSION_PATTERN, ''),
    MAX_DOCUMENT_NAME_LENGTH - extension.length - 1,
  );
  return `${stem || 'Untitled'}.${extension}`;
};
