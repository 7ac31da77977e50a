import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOffline } from '../../store/device/slice';
import { dismissCancellation, dismissRefusedReport } from '../../store/notices/dismiss';
import { noticeEnded, unreadableEntriesNoted } from '../../store/notices/slice';
import { selectUnseenCancellations } from '../../store/orders/selectors';
import { selectWaitingCount } from '../../store/outbox/slice';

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
