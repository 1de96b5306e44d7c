import { useSelector } from 'react-redux';
import { Banner } from '../../../Control/Notice';
import { selectIsOnline } from '../../../Redux/syncSlice';

/** For a screen that needs the server. It appears only while the phone is offline. */
export const OfflineBanner = ({ message }) =>
  !useSelector(selectIsOnline) && (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title="Offline."
      message={message}
    />
  );
