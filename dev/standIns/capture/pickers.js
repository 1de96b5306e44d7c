import { importBytes } from '../../../test/devices/createVirtualFiles';
import { getConditions } from '../../conditions';

const ACCEPTED_TYPES = {
  pdf: '.pdf',
  image: 'image/*',
  xlsx: '.xlsx',
  any: '',
};

const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      ...attributes,
      type: 'file',
      onchange: () => resolve([...input.files]),
      oncancel: () => resolve([]),
    });
    input.click();
  });

export const createPickers = files => {
  const importFile = async file =>
    importBytes(files, file.name, await file.arrayBuffer());

  const pickFile = async ({ types, checkFile }) => {
    const accept = types.map(type => ACCEPTED_TYPES[type]).join(',');
    const [file] = await chooseFiles({ accept });
    if (!file) {
      return null;
    }
    checkFile?.({ name: file.name, sizeBytes: file.size });
    return importFile(file);
  };

  const pickImages = async ({ maxCount }) => {
    const isDenied = getConditions().isPhotoLibraryDenied;
    const chosenFiles = isDenied
      ? []
      : await chooseFiles({ accept: 'image/*', multiple: maxCount !== 1 });
    return { files: await Promise.all(chosenFiles.map(importFile)), isDenied };
  };

  return { documentPicker: { pickFile }, imagePicker: { pickImages } };
};
