import { useEffect, useState } from 'react';

/** True for `ms` after mounting and after each change of `key`. */
export function useRest(key, ms) {
  const [restedFor, setRestedFor] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setRestedFor(key), ms);
    return () => clearTimeout(timer);
  }, [key, ms]);
  return restedFor !== key;
}
