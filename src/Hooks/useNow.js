import { useEffect, useState } from 'react';

/** Returns the current time in milliseconds, updated every intervalMs. */
export const useNow = intervalMs => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
};
