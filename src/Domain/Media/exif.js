import ExifReader from 'exifreader';
import moment from 'moment';

const readTags = bytes => {
  try {
    return ExifReader.load(new Uint8Array(bytes).buffer, {
      expanded: true,
      includeTags: { exif: true, file: true, png: true, gps: true },
    });
  } catch {
    // The library throws for an image without metadata, which is still a usable photo.
    return {};
  }
};

/** Returns the camera's local time, with its UTC offset only if the camera recorded one. */
const parseTakenAt = ({ DateTimeOriginal, OffsetTimeOriginal }) => {
  const time = moment.utc(
    DateTimeOriginal?.description ?? '',
    'YYYY:MM:DD HH:mm:ss',
    true,
  );
  if (!time.isValid()) {
    return null;
  }
  const [offset = ''] =
    /^[+-]\d\d:\d\d$/.exec(OffsetTimeOriginal?.description) ?? [];
  return `${time.format('YYYY-MM-DDTHH:mm:ss')}${offset}`;
};

const parsePosition = ({ Latitude: lat, Longitude: lon }) => {
  // Android's photo picker hides a position by overwriting it with zeros.
  const isValid =
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isValid ? { lat, lon } : { lat: null, lon: null };
};

const parseBearing = ({ GPSImgDirection }) => {
  const [numerator, denominator] = GPSImgDirection?.value ?? [];
  return denominator > 0 ? Math.round(numerator / denominator) % 360 : null;
};

/** Returns an image's EXIF orientation, and its pixelCount, takenAt, lat, lon and bearingDeg, or null for each. */
export const parseExif = bytes => {
  const { exif = {}, file = {}, png = {}, gps = {} } = readTags(bytes);
  const header = { ...file, ...png };
  const width = header['Image Width'] ?? exif.PixelXDimension;
  const height = header['Image Height'] ?? exif.PixelYDimension;
  return {
    pixelCount: width && height ? width.value * height.value : null,
    orientation: exif.Orientation?.value ?? 1,
    takenAt: parseTakenAt(exif),
    bearingDeg: parseBearing(exif),
    ...parsePosition(gps),
  };
};
