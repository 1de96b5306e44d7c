/**
 * A mapLayer record's properties are bounds, importedAt and isOutlined; skippedCount, isPartial and
 * area for a layer; levels for imagery; and cause after a failure.
 */
import { formatNumber } from '../../Utils/format';

export const LAYER_FAILURE_MESSAGE = 'Layer could not be read';
export const MAX_LAYER_NAME_LENGTH = 80;

export const LAYER_STATUSES = {
  importing: { label: 'Importing', tone: 'info', icon: 'progress-download' },
  ready: { label: 'Ready', tone: 'success', icon: 'check' },
  failed: { label: 'Failed', tone: 'error', icon: 'alert-circle-outline' },
};

// The server's limit for a record's url.
const MAX_LINK_LENGTH = 4000;

/** Returns why link cannot be saved, or null. A saved link that is not a URL becomes a failed layer. */
export const validateLayerLink = link => {
  if (link === '') {
    return 'Paste the layer’s link';
  }
  return link.length > MAX_LINK_LENGTH
    ? `A link can have at most ${formatNumber(MAX_LINK_LENGTH)} characters`
    : null;
};

/**
 * Returns the { status, cause } to show for layer. layerImport is its entry in the layer import
 * slice, which is undefined unless its import started since the app did.
 */
export const getLayerState = (layer, layerImport, user) => {
  if (layerImport?.isRunning) {
    return { status: 'importing' };
  }
  if (
    layer.status === 'importing' &&
    !layerImport &&
    layer.authorId === user.id
  ) {
    return {
      status: 'failed',
      cause: 'The import stopped before it finished.',
    };
  }
  return { status: layer.status, cause: layer.properties.cause };
};
