import { useEffect, useState } from 'react';

/** True for `ms` after mounting and after each change of `key`. */
export function useJustChanged(key, ms) {
  const [settledKey, setSettledKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), ms);
    return () => clearTimeout(timer);
  }, [key, ms]);
  return settledKey !== key;
}
