/** Enough for a PDF, whose signature may follow up to 1,024 other bytes. */
export const SIGNATURE_BYTE_COUNT = 1029;

const defineType = (label, extension, mime, signature) => ({
  label,
  extension,
  mime,
  signature,
});

export const JPEG = defineType('JPEG', 'jpg', 'image/jpeg', /^\xFF\xD8\xFF/);
export const PNG = defineType('PNG', 'png', 'image/png', /^\x89PNG/);
export const PDF = defineType('PDF', 'pdf', 'application/pdf', /%PDF-/);

/** Images that the phone can decode and the server cannot. */
export const CONVERTIBLE_TYPES = [
  defineType('HEIC', 'heic', 'image/heic', /^.{4}ftyp(hei|hev|mif1|msf1)/s),
  defineType('AVIF', 'avif', 'image/avif', /^.{4}ftypavif/s),
  defineType('WebP', 'webp', 'image/webp', /^RIFF.{4}WEBP/s),
  defineType('GIF', 'gif', 'image/gif', /^GIF8[79]a/),
];

const FILE_TYPES = [
  JPEG,
  PNG,
  ...CONVERTIBLE_TYPES,
  defineType('TIFF', 'tif', 'image/tiff', /^(II\*|MM.\*)/s),
  defineType('ZIP or Office', 'zip', 'application/zip', /^PK/),
  PDF,
];

/** Returns the type of the file that starts with bytes, or null. A name is no evidence of a type. */
export const detectFileType = bytes => {
  const header = String.fromCharCode(...bytes.slice(0, SIGNATURE_BYTE_COUNT));
  return FILE_TYPES.find(type => type.signature.test(header)) ?? null;
};
