import { useState } from 'react';

/** `run(work)` is `busy` for as long as the work takes, and ignores calls meanwhile. */
export function useBusy() {
  const [busy, setBusy] = useState(false);
  function run(work) {
    if (busy) return undefined;
    setBusy(true);
    return work().finally(() => setBusy(false));
  }
  return { busy, run };
}
