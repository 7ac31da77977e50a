import { useEffect, useState } from 'react';
import { arrangeRows, isBehind, sweepRows } from '../../utils/steadyRows';

const SWEEP_MS = 1000;

/** Follows `offers`, except that nothing moves while the list is `frozen`. */
export function useSteadyRows(offers, { frozen, movedOut }) {
  const [previous, setPrevious] = useState([]);
  const rows = arrangeRows(previous, offers, { frozen, movedOut });
  if (rows !== previous) setPrevious(rows);

  const goneCount = rows.filter((row) => row.gone).length;
  const sweeping = goneCount > 0 && !frozen;
  useEffect(() => {
    if (!sweeping) return undefined;
    const timer = setInterval(() => setPrevious(sweepRows), SWEEP_MS);
    return () => clearInterval(timer);
  }, [sweeping]);

  return {
    rows,
    isBehind: isBehind(rows, offers),
    waitingCount: offers.length - (rows.length - goneCount),
    startAfresh: () => setPrevious([]),
  };
}
