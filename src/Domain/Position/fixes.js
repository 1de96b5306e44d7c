import { sumBy } from '../../Utils/collections';
import { formatNumber, joinDetails } from '../../Utils/format';
import { roundDegrees, unwrapLongitude } from './coordinates';

export const DEVICE_DATUM = 'WGS84';
export const MAX_ACCURACY_M = 5;
export const MAX_FIX_AGE_MS = 15000;
const MIN_FIX_INTERVAL_MS = 500;

export const SOURCES = {
  device: { label: 'Device', icon: 'cellphone' },
  external: { label: 'External receiver', icon: 'satellite-uplink' },
  manual: { label: 'Manual', icon: 'pencil-outline' },
};

/**
 * Returns how far the phone's clock is ahead of GNSS time. Only readings that arrive at the pace
 * of their own timestamps are known to be live, so a cached reading never sets the offset.
 */
const estimateClockOffset = (reading, previousFix, receivedAt) => {
  if (!previousFix) {
    return 0;
  }
  const intervalMs = reading.timestamp - previousFix.timestamp;
  const driftMs = receivedAt - previousFix.receivedAt - intervalMs;
  const isLive =
    intervalMs > MIN_FIX_INTERVAL_MS && Math.abs(driftMs) < MIN_FIX_INTERVAL_MS;
  return isLive ? receivedAt - reading.timestamp : previousFix.clockOffsetMs;
};

/** Adds the source and datum to a reading of device.location. Where it cannot tell, the setting does. */
export const createFix = (
  { isFromReceiver, ...reading },
  { previousFix, receivedAt, gnssSource, gnssDatum },
) => {
  const isExternal = isFromReceiver ?? gnssSource === 'external';
  return {
    ...reading,
    source: isExternal ? 'external' : 'device',
    datum: isExternal ? gnssDatum : DEVICE_DATUM,
    receivedAt,
    clockOffsetMs: estimateClockOffset(reading, previousFix, receivedAt),
  };
};

export const calculateFixAge = (fix, now) =>
  Math.max(now - fix.timestamp - fix.clockOffsetMs, now - fix.receivedAt, 0);

export const isAccuracyPoor = ({ accuracyM }) => accuracyM > MAX_ACCURACY_M;

/** Returns the keys of fix that are stored. */
export const toPosition = ({
  lat,
  lon,
  accuracyM,
  altitudeM,
  source,
  datum,
}) => ({
  lat,
  lon,
  accuracyM,
  altitudeM,
  source,
  datum,
});

export const toPoint = fix => ({
  ...toPosition(fix),
  fixCount: fix.fixCount ?? 1,
  capturedAt: new Date(fix.timestamp).toISOString(),
});

/**
 * Returns the mean of fixes from one source, weighted by inverse variance. Its accuracy is their
 * mean accuracy and no better, because the errors of consecutive fixes are not independent.
 */
export const averageFixes = fixes => {
  const isKnown = key => fixes.every(fix => fix[key] !== null);
  const getWeight = fix => (isKnown('accuracyM') ? fix.accuracyM ** -2 : 1);
  const calculateMean = getValue =>
    sumBy(fixes, fix => getValue(fix) * getWeight(fix)) /
    sumBy(fixes, getWeight);
  const averageMeters = key =>
    isKnown(key) ? Number(calculateMean(fix => fix[key]).toFixed(3)) : null;
  const lon = calculateMean(fix => unwrapLongitude(fix.lon, fixes[0].lon));
  return {
    ...fixes.at(-1),
    lat: roundDegrees(calculateMean(fix => fix.lat)),
    lon: roundDegrees(unwrapLongitude(lon, 0)),
    accuracyM: averageMeters('accuracyM'),
    altitudeM: averageMeters('altitudeM'),
    fixCount: fixes.length,
  };
};

/** Returns, for example, "0.02", "4.8" or "1,414". */
export const formatMeters = meters =>
  formatNumber(
    meters < 10 ? Number(meters.toPrecision(2)) : Math.round(meters),
  );

export const formatAccuracy = accuracyM =>
  accuracyM > 0 ? `±${formatMeters(accuracyM)} m` : 'Accuracy unknown';

/** Returns how a point was measured, such as "±0.02 m · External receiver · NAD83(2011)". */
export const describePoint = ({ source, accuracyM, datum, fixCount }) =>
  joinDetails(
    source !== 'manual' && formatAccuracy(accuracyM),
    SOURCES[source].label,
    datum,
    fixCount > 1 && `Average of ${fixCount} fixes`,
  );
