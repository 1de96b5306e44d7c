import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { toAbsolutePath } from './files';

// By EXIF orientation: the clockwise rotation, and then the mirroring, that make an image upright.
const UPRIGHT_TRANSFORMS = {
  2: { isMirrored: true },
  3: { degrees: 180 },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90 },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270 },
};

const applyOrientation = async (image, orientation) => {
  const { degrees, isMirrored } = UPRIGHT_TRANSFORMS[orientation] ?? {};
  const rotated = degrees ? await image.rotateAsync(degrees) : image;
  return isMirrored ? rotated.mirrorHorizontallyAsync() : rotated;
};

export const images = {
  /** Writes an upright JPEG of at most maxSide pixels a side. quality is from 0 to 100. */
  saveAsJpeg: async (sourcePath, targetPath, options) => {
    const { maxSide, quality, orientation } = options;
    const image = await Images.loadFromFileAsync(toAbsolutePath(sourcePath));
    const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
    const resized = await image.resizeAsync(
      Math.ceil(image.width * scale),
      Math.ceil(image.height * scale),
    );
    // UIImage applies the EXIF orientation. Android's BitmapFactory ignores it.
    const upright =
      Platform.OS === 'android'
        ? await applyOrientation(resized, orientation)
        : resized;
    await upright.saveToFileAsync(toAbsolutePath(targetPath), 'jpg', quality);
  },
};
