import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { dismissCancellation, dismissRefusedReport } from '../../store/orders/dismiss';
import { selectOffline } from '../../store/state/device';
import { noticeEnded, unreadableEntriesNoted } from '../../store/state/notices';
import { selectUnseenCancellations } from '../../store/state/orderSelectors';
import { selectWaitingCount } from '../../store/state/outbox';

const PASSING_MS = 7000;

/** What the courier must be told, on whichever screen is open. */
export function useNotices() {
  const dispatch = useDispatch();
  const { passing, unreadableEntries, refusedReports } = useSelector((state) => state.notices);
  const offline = useSelector(selectOffline);
  // Online, a step is sent within a blink, and a banner for it would only flicker.
  const waiting = useSelector((state) => (offline || state.outbox.stalled ? selectWaitingCount(state) : 0));

  useEffect(() => {
    if (!passing) return undefined;
    const timer = setTimeout(() => dispatch(noticeEnded(passing.id)), PASSING_MS);
    return () => clearTimeout(timer);
  }, [dispatch, passing]);

  return {
    offline,
    waiting,
    passing,
    unreadableEntries,
    refusedReports: Object.values(refusedReports),
    cancellations: useSelector(selectUnseenCancellations),
    dismissPassing: () => dispatch(noticeEnded(passing.id)),
    dismissUnreadable: () => dispatch(unreadableEntriesNoted(false)),
    dismissRefusedReport: (id) => dispatch(dismissRefusedReport(id)),
    dismissCancellation: (orderId) => dispatch(dismissCancellation(orderId)),
  };
}
