import { useState } from 'react';

import { useNow } from '@/shared/lib/use-now';

interface Countdown {
  remainingS: number;
  restartCountdown(): void;
}

/** Reads the clock, so that it stays correct while the app is in the background. */
export function useCountdown(durationS: number): Countdown {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const nowMs = useNow(1000);
  const elapsedS = Math.max(Math.round((nowMs - startedAtMs) / 1000), 0);

  return {
    remainingS: Math.max(durationS - elapsedS, 0),
    restartCountdown: () => setStartedAtMs(Date.now()),
  };
}
