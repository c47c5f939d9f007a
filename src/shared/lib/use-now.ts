import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 60_000;

/** Returns the current time in milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return nowMs;
}
