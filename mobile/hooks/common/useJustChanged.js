import { useEffect, useState } from 'react';

/** True for `ms` after each change of `key`, even a change back. Mounting is a change unless `atMount` is false. */
export function useJustChanged(key, ms, { atMount = true } = {}) {
  const [latest, setLatest] = useState({ key, settled: !atMount });
  if (latest.key !== key) setLatest({ key, settled: false });

  useEffect(() => {
    if (latest.settled) return undefined;
    const timer = setTimeout(() => setLatest({ ...latest, settled: true }), ms);
    return () => clearTimeout(timer);
  }, [latest, ms]);

  return latest.key !== key || !latest.settled;
}
