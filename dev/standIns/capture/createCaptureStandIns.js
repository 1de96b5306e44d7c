import { sanitizeFileName } from '../../../src/Domain/Media/paths';
import { createFiles } from './files';
import { createImages } from './images';
import { PdfView } from './PdfView';
import { createPickers } from './pickers';

/** Sharing a file saves it as a browser download. */
const createSharing = files => ({
  shareFile: async ({ path, name }) =>
    Object.assign(document.createElement('a'), {
      href: await files.getUri(path),
      download: sanitizeFileName(name),
    }).click(),
});

export const createCaptureStandIns = ({ httpAdapter }) => {
  const files = createFiles(httpAdapter);
  return {
    files,
    images: createImages(files),
    ...createPickers(files),
    sharing: createSharing(files),
    PdfView,
  };
};
