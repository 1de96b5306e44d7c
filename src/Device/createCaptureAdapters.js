import { CameraView } from './CameraView';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { images } from './images';
import { location } from './location';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { sharing } from './sharing';

export const createCaptureAdapters = () => ({
  files,
  images,
  documentPicker,
  imagePicker,
  sharing,
  location,
  permissions,
  CameraView,
  PdfView,
});
