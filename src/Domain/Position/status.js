import { formatCount } from '../../Utils/format';
import { formatAccuracy, isAccuracyPoor, MAX_ACCURACY_M } from './fixes';

// Each function takes the result of useGnss.

// A photo stores no accuracy, so a cell-tower position would pass for a measured one.
const MAX_PHOTO_ACCURACY_M = 50;

export const POOR_ACCURACY_MESSAGE = `Accuracy is worse than ${MAX_ACCURACY_M} m.`;

const isLocationOff = ({ status }) =>
  status === 'denied' || status === 'unavailable';

/** Returns the fix if it may be recorded as the present position, or else null. */
export const getCurrentFix = ({ fix, isStale }) => (isStale ? null : fix);

export const getPhotoPosition = gnss => {
  const fix = getCurrentFix(gnss);
  return !fix || fix.accuracyM > MAX_PHOTO_ACCURACY_M
    ? null
    : { lat: fix.lat, lon: fix.lon };
};

export const formatAge = ageMs => {
  const secondCount = Math.floor(ageMs / 1000);
  if (secondCount < 60) {
    return formatCount(secondCount, 'second');
  }
  return secondCount < 7200
    ? formatCount(Math.floor(secondCount / 60), 'minute')
    : formatCount(Math.floor(secondCount / 3600), 'hour');
};

export const listGnssWarnings = ({
  fix,
  ageMs,
  isStale,
  hasReceiverDropped,
}) => {
  if (!fix) {
    return [];
  }
  if (isStale) {
    return [
      `This fix is ${formatAge(
        ageMs,
      )} old, so it can't be recorded. Move to open sky.`,
    ];
  }
  return [
    hasReceiverDropped &&
      'The receiver dropped out. This position comes from the phone.',
    isAccuracyPoor(fix) &&
      `${POOR_ACCURACY_MESSAGE} You can still record this point.`,
    fix.accuracyM === null && 'Accuracy unknown. This fix did not report one.',
  ].filter(Boolean);
};

/** Returns the { label, icon, tone } of an accuracy badge. */
export const summarizeGnss = gnss => {
  if (isLocationOff(gnss)) {
    return { label: 'Location off', icon: 'crosshairs-off', tone: 'warning' };
  }
  if (!getCurrentFix(gnss)) {
    return {
      label: gnss.isStale ? 'No current fix' : 'Finding position',
      icon: 'crosshairs-question',
      tone: gnss.isStale ? 'warning' : 'neutral',
    };
  }
  const hasWarning = listGnssWarnings(gnss).length > 0;
  return {
    label: formatAccuracy(gnss.fix.accuracyM),
    icon: hasWarning ? 'alert-outline' : 'crosshairs-gps',
    tone: hasWarning ? 'warning' : 'success',
  };
};
