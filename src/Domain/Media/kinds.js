import { UserError } from '../../Utils/errors';
import { BYTES_PER_MEGABYTE } from '../../Utils/units';

const MAX_MEGAPIXELS = 120;

/** The server enforces the same limits. */
export const MEDIA_KINDS = {
  photo: { label: 'Photo', maxMegabytes: 30 },
  drawing: { label: 'Sketch', maxMegabytes: 30 },
  document: { label: 'Document', maxMegabytes: 50 },
  layer: { label: 'Map layer', maxMegabytes: 50 },
  imagery: { label: 'Imagery', maxMegabytes: 50 },
  logo: { label: 'Logo', maxMegabytes: 5 },
};

const KINDS_BY_RECORD_TYPE = {
  document: 'document',
  brandingProfile: 'logo',
  report: 'report',
};

/** owner is a record that has a mediaId. */
export const getMediaKind = owner =>
  KINDS_BY_RECORD_TYPE[owner.type] ?? owner.kind;

export const checkPixelCount = (name, pixelCount) => {
  if (pixelCount > MAX_MEGAPIXELS * 1e6) {
    throw new UserError(
      `${name} is over the ${MAX_MEGAPIXELS} megapixel limit.`,
    );
  }
};

export const checkFileSize = (kind, { name, sizeBytes }) => {
  const { maxMegabytes } = MEDIA_KINDS[kind];
  if (sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new UserError(`${name} is over the ${maxMegabytes} MB limit.`);
  }
};
