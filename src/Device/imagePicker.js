import { launchImageLibrary } from 'react-native-image-picker';
import { importFile } from './files';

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
    const files = await Promise.all(
      assets.map(asset => importFile(asset.uri, asset.fileName ?? 'Photo')),
    );
    return { files, isDenied };
  },
};
