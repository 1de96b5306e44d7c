import { UserError } from '../../Utils/errors';
import { formatBytes, formatCount, formatNumber } from '../../Utils/format';
import { BYTES_PER_MEGABYTE } from '../../Utils/units';
import { MEDIA_KINDS } from '../Media/kinds';

export const MAX_LAYER_BYTES =
  MEDIA_KINDS.layer.maxMegabytes * BYTES_PER_MEGABYTE;
const MAX_FEATURE_COUNT = 100000;

export const checkLayerSize = byteCount => {
  if (byteCount > MAX_LAYER_BYTES) {
    throw new UserError(
      `It is larger than the limit of ${formatBytes(
        MAX_LAYER_BYTES,
      )}. Import a smaller area.`,
    );
  }
};

export const checkFeatureCount = (
  featureCount,
  advice = 'Import a smaller area.',
) => {
  if (featureCount > MAX_FEATURE_COUNT) {
    throw new UserError(
      `It has ${formatCount(
        featureCount,
        'feature',
      )}, and the limit is ${formatNumber(MAX_FEATURE_COUNT)}. ${advice}`,
    );
  }
};
