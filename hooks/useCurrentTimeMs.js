import { useEffect, useState } from 'react';

/** Returns `Date.now()`, refreshed every `intervalMs`. */
export function useCurrentTimeMs(intervalMs) {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setTimeMs(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return timeMs;
}
