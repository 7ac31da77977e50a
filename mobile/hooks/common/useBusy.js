import { useState } from 'react';

/** `[busy, run]`, where `run(work)` marks the time that `work` takes and ignores calls meanwhile. */
export function useBusy() {
  const [busy, setBusy] = useState(false);
  function run(work) {
    if (busy) return undefined;
    setBusy(true);
    return work().finally(() => setBusy(false));
  }
  return [busy, run];
}
