import { parseExif } from '../Domain/Media/exif';
import {
  CONVERTIBLE_TYPES,
  detectFileType,
  JPEG,
  PNG,
  SIGNATURE_BYTE_COUNT,
} from '../Domain/Media/fileTypes';
import { checkFileSize, checkPixelCount } from '../Domain/Media/kinds';
import { buildThumbnailPath, createTemporaryPath } from '../Domain/Media/paths';
import { isStorageFull, UserError } from '../Utils/errors';
import { addMedia } from './MediaController';

const IMAGE_TYPES = [JPEG, PNG, ...CONVERTIBLE_TYPES];
const THUMBNAIL_OPTIONS = { maxSide: 400, quality: 70 };
const CONVERSION_OPTIONS = { maxSide: 4096, quality: 90 };
// A JPEG's metadata precedes its pixels. In other formats it can be anywhere.
const JPEG_METADATA_BYTE_COUNT = 128 * 1024;

export const readFileType = async (files, file) => {
  if (file.sizeBytes === 0) {
    throw new UserError(`${file.name} is empty.`);
  }
  return detectFileType(await files.readBytes(file.path, SIGNATURE_BYTE_COUNT));
};

export const isImageType = type => IMAGE_TYPES.includes(type);

const createJpeg = async (images, file, options) => {
  const path = createTemporaryPath(JPEG.extension);
  try {
    await images.saveAsJpeg(file.path, path, options);
  } catch (error) {
    throw isStorageFull(error)
      ? error
      : new UserError(`${file.name} is damaged or too large to open.`);
  }
  return path;
};

/**
 * Does what addMedia does for a picked or captured image, and makes its thumbnail. A JPEG or PNG
 * is kept byte for byte; another format becomes JPEG. The result also has mime and exif.
 */
export const addImage = async (session, { kind, file, label }) => {
  const { device, user } = session;
  checkFileSize(kind, file);
  const type = await readFileType(device.files, file);
  if (!isImageType(type)) {
    throw new UserError(`${file.name} is not a JPEG, PNG or HEIC image.`);
  }
  const { orientation, pixelCount, ...exif } = parseExif(
    await device.files.readBytes(
      file.path,
      type === JPEG ? JPEG_METADATA_BYTE_COUNT : undefined,
    ),
  );
  checkPixelCount(file.name, pixelCount);
  const thumbnailPath = await createJpeg(device.images, file, {
    ...THUMBNAIL_OPTIONS,
    orientation,
  });
  const needsConversion = CONVERTIBLE_TYPES.includes(type);
  const path = needsConversion
    ? await createJpeg(device.images, file, {
        ...CONVERSION_OPTIONS,
        orientation,
      })
    : file.path;
  const { extension, mime } = needsConversion ? JPEG : type;
  const media = await addMedia(session, {
    kind,
    label,
    extension,
    file: { ...file, path },
  });
  await device.files.moveFile(
    thumbnailPath,
    buildThumbnailPath(user, media.mediaId),
  );
  return { ...media, mime, exif };
};
