import { launchImageLibrary } from 'react-native-image-picker';
import { importFile } from './files';
import { toUnreadableFileError } from './pickerErrors';

// For an iCloud photo that cannot be fetched, iOS returns the URI of a file that does not exist.
const importAsset = ({ uri, fileName }) =>
  importFile(uri, fileName ?? 'Photo').catch(error => {
    throw toUnreadableFileError('A photo', error);
  });

export const imagePicker = {
  /**
   * Resolves to { files, isDenied }, where each file is a temporary { path, name, sizeBytes }.
   * A maxCount of 0 sets no limit.
   */
  pickImages: async ({ maxCount }) => {
    // The library's own conversion drops the EXIF time and position. These options deliver the
    // original bytes, possibly HEIC under a .jpg name, and the app converts them itself.
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      assetRepresentationMode: 'current',
      quality: 1,
    });
    const isDenied = errorCode === 'permission';
    if (errorCode && !isDenied) {
      throw new Error(`launchImageLibrary: ${errorMessage ?? errorCode}`);
    }
    const files = await Promise.all(assets.map(importAsset));
    return { files, isDenied };
  },
};
