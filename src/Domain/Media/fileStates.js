export const FILE_STATE_BADGES = {
  pending: {
    label: 'Upload pending',
    icon: 'cloud-upload-outline',
    tone: 'warning',
  },
  failed: {
    label: 'Upload failed',
    icon: 'alert-circle-outline',
    tone: 'error',
  },
  done: { label: 'Uploaded', icon: 'cloud-check-outline', tone: 'success' },
  remote: {
    label: 'Not downloaded',
    icon: 'cloud-download-outline',
    tone: 'neutral',
  },
  unavailable: {
    label: 'Not uploaded yet',
    icon: 'clock-outline',
    tone: 'neutral',
  },
};

/** Returns a key of FILE_STATE_BADGES. media is the row of owner's file, if this phone has it. */
export const getFileState = (owner, media) =>
  media?.uploadState ?? (owner.remotePath ? 'remote' : 'unavailable');
