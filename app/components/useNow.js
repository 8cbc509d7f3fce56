import { useEffect, useState } from 'react';

/** The time in milliseconds, for what changes as time passes with no new data. */
const useNow = (intervalMs = 30_000) => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
};

export default useNow;
