import { useEffect, useEffectEvent, useState } from 'react';
import { averageFixes } from '../../Domain/Position/fixes';

export const AVERAGED_FIX_COUNT = 10;

/**
 * After startAveraging, collects each new currentFix and calls onAverage with their mean. It skips
 * fixes of another source than the first, so a receiver's position never mixes with the phone's.
 */
export const useFixAveraging = (currentFix, onAverage) => {
  const [fixes, setFixes] = useState([]);

  const cancelAveraging = () => setFixes([]);
  const finishAveraging = (collectedFixes = fixes) => {
    setFixes([]);
    onAverage(averageFixes(collectedFixes));
  };

  const collectFix = useEffectEvent(fix => {
    const lastFix = fixes.at(-1);
    if (fix.source !== lastFix?.source || fix.timestamp === lastFix.timestamp) {
      return;
    }
    if (fixes.length + 1 < AVERAGED_FIX_COUNT) {
      setFixes([...fixes, fix]);
    } else {
      finishAveraging([...fixes, fix]);
    }
  });

  useEffect(() => {
    if (currentFix) {
      collectFix(currentFix);
    }
  }, [currentFix]);

  return {
    fixCount: fixes.length,
    startAveraging: () => setFixes([currentFix]),
    finishAveraging,
    cancelAveraging,
  };
};
