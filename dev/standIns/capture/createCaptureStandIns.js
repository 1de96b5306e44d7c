import { sanitizeFileName } from '../../../src/Domain/Media/paths';
import { getConditions, setConditions } from '../../conditions';
import { createCameraView } from './createCameraView';
import { createFiles } from './files';
import { createImages } from './images';
import { location } from './location';
import { PdfView } from './PdfView';
import { createPickers } from './pickers';

const DENIAL_CONDITIONS = {
  camera: 'isCameraDenied',
  location: 'isLocationDenied',
};

const permissions = {
  request: async () => {},
  isGranted: async name => !getConditions()[DENIAL_CONDITIONS[name]],
  // Stands for a visit to the system settings in which the user allows everything.
  openSettings: async () =>
    setConditions({
      isCameraDenied: false,
      isPhotoLibraryDenied: false,
      isLocationDenied: false,
    }),
};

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
    location,
    permissions,
    CameraView: createCameraView(files),
    PdfView,
  };
};
