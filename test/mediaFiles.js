const TYPE_CODES = { ascii: 2, short: 3, long: 4, rational: 5 };
const TIFF_HEADER = Buffer.from('4d4d002a00000008', 'hex');

export const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');
export const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

const encodeInteger = (value, byteCount) => {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
};

/** Returns [type, count, bytes]. An array holds rationals, and an object is a nested directory. */
const encodeTagValue = (value, offset) => {
  if (typeof value === 'string') {
    return ['ascii', value.length + 1, Buffer.from(`${value}\0`)];
  }
  if (typeof value === 'number') {
    return ['short', 1, encodeInteger(value, 2)];
  }
  if (Array.isArray(value)) {
    const integers = value.flatMap(number => [Math.round(number * 100), 100]);
    const bytes = Buffer.concat(integers.map(part => encodeInteger(part, 4)));
    return ['rational', value.length, bytes];
  }
  return ['long', 1, encodeDirectory(value, offset)];
};

const encodeDirectory = (tags, offset) => {
  const entries = Object.entries(tags).filter(([, value]) => value);
  const dataOffset = offset + 2 + entries.length * 12 + 4;
  let data = Buffer.alloc(0);
  const fields = entries.flatMap(([tag, value]) => {
    const [type, count, bytes] = encodeTagValue(
      value,
      dataOffset + data.length,
    );
    let inlineBytes = Buffer.concat([bytes], 4);
    if (bytes.length > 4) {
      inlineBytes = encodeInteger(dataOffset + data.length, 4);
      data = Buffer.concat([data, bytes]);
    }
    return [
      encodeInteger(Number(tag), 2),
      encodeInteger(TYPE_CODES[type], 2),
      encodeInteger(count, 4),
      inlineBytes,
    ];
  });
  const header = encodeInteger(entries.length, 2);
  return Buffer.concat([header, ...fields, Buffer.alloc(4), data]);
};

/** The markers of a JPEG, without pixels. */
export const JPEG_BYTES = Buffer.from('ffd8ffd9', 'hex');

/** Returns jpeg with an EXIF segment. north and west are [degrees, minutes, seconds]. */
export const addExif = (jpeg, exif) => {
  const { orientation = 1, time, offset, north, west, direction } = exif;
  const tags = {
    0x0112: orientation,
    0x8769: time && { 0x9003: time, 0x9011: offset },
    0x8825: north && {
      0x01: 'N',
      0x02: north,
      0x03: 'W',
      0x04: west,
      0x11: direction && [direction],
    },
  };
  const segment = Buffer.concat([
    Buffer.from('Exif\0\0'),
    TIFF_HEADER,
    encodeDirectory(tags, TIFF_HEADER.length),
  ]);
  return Buffer.concat([
    Buffer.from('ffd8ffe1', 'hex'),
    encodeInteger(segment.length + 2, 2),
    segment,
    jpeg.subarray(2),
  ]);
};
