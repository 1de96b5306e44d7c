import {
  errorCodes,
  keepLocalCopy,
  pick,
  types as platformTypes,
} from '@react-native-documents/picker';
import { importFile } from './files';
import { toUnreadableFileError } from './pickerErrors';

// Neither platform has a registered type for GeoJSON, KML or MBTiles, so those need 'any'.
const PICKER_TYPES = {
  pdf: platformTypes.pdf,
  image: platformTypes.images,
  xlsx: platformTypes.xlsx,
  any: platformTypes.allFiles,
};

const openPicker = async types => {
  try {
    const [selection] = await pick({
      type: types.map(type => PICKER_TYPES[type]),
    });
    return selection;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

const copySelection = async (uri, name) => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'selection' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return importFile(copy.localUri, name);
  }
  throw toUnreadableFileError(name, new Error(copy.copyError));
};

export const documentPicker = {
  /**
   * Resolves to a temporary { path, name, sizeBytes }, or to null if the user cancels.
   * checkFile({ name, sizeBytes }) may throw to refuse the file before it is copied.
   */
  pickFile: async ({ types, checkFile }) => {
    const selection = await openPicker(types);
    if (!selection) {
      return null;
    }
    const name = selection.name ?? 'Untitled';
    checkFile?.({ name, sizeBytes: selection.size ?? 0 });
    return copySelection(selection.uri, name);
  },
};
