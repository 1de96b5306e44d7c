import { useDevice } from '../../../Context/DeviceContext';
import { Notice } from '../../../Control/Notice';

export const PermissionNotice = noticeProps => {
  const { permissions } = useDevice();
  return (
    <Notice
      {...noticeProps}
      tone="warning"
      actionLabel="Open Settings"
      onPress={() => permissions.openSettings()}
    />
  );
};

export const LibraryDeniedNotice = ({ style }) => (
  <PermissionNotice
    icon="image-off-outline"
    message="Tussock is not allowed to see your photos."
    style={style}
  />
);

export const LocationDeniedNotice = () => (
  <PermissionNotice
    icon="crosshairs-off"
    message="Precise location is off for Tussock."
  />
);
