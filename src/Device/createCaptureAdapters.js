import { documentPicker } from './documentPicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { images } from './images';
import { PdfView } from './PdfView';
import { sharing } from './sharing';

export const createCaptureAdapters = () => ({
  files,
  images,
  documentPicker,
  imagePicker,
  sharing,
  PdfView,
});
