import { useEffect, useState } from 'react';

/** True for `ms` after mounting and after each change of `key`, even a change back. */
export function useJustChanged(key, ms) {
  const [latest, setLatest] = useState({ key, settled: false });
  if (latest.key !== key) setLatest({ key, settled: false });
  useEffect(() => {
    const timer = setTimeout(() => setLatest({ key, settled: true }), ms);
    return () => clearTimeout(timer);
  }, [key, ms]);
  return latest.key !== key || !latest.settled;
}
