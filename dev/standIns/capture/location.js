import { getConditions, subscribeToConditions } from '../../conditions';

const READING_INTERVAL_MS = 1000;

const createReading = () => {
  const { lat, lon, accuracyM, fixAgeSeconds, isReceiverConnected } =
    getConditions();
  return {
    lat,
    lon,
    accuracyM: accuracyM || null,
    altitudeM: null,
    timestamp: Date.now() - fixAgeSeconds * 1000,
    isFromReceiver: isReceiverConnected,
  };
};

/** Reports the panel's position each second. With a fix age it reports once, as without a signal. */
export const location = {
  subscribe: ({ onReading }) => {
    const emitReading = () => {
      if (!getConditions().isSearching) {
        onReading(createReading());
      }
    };
    const timer = setInterval(
      () => !getConditions().fixAgeSeconds && emitReading(),
      READING_INTERVAL_MS,
    );
    let { fixAgeSeconds } = getConditions();
    const unsubscribe = subscribeToConditions(() => {
      const previousAgeSeconds = fixAgeSeconds;
      ({ fixAgeSeconds } = getConditions());
      if (!fixAgeSeconds || fixAgeSeconds !== previousAgeSeconds) {
        emitReading();
      }
    });
    emitReading();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
