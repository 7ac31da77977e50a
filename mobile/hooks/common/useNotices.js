import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { dismissCancellation, dismissCorrection, dismissRefusedReport } from '../../store/orders/dismiss';
import { selectOffline } from '../../store/state/device';
import { noticeEnded, ownershipSeen, unreadableEntriesNoted } from '../../store/state/notices';
import { goodsOf, selectCorrections, selectUnseenCancellations } from '../../store/state/orderSelectors';
import { selectUnsent } from '../../store/state/outbox';

const PASSING_MS = 7000;
/** Word of an assignment waits for the courier, who may not be looking. Word of a lost offer passes. */
const LASTING_KINDS = ['assigned', 'reassigned'];
const NOTHING_UNSENT = { steps: 0, reportChanges: 0 };

/** What the courier must be told, on whichever screen is open. Each notice comes with its `dismiss`. */
export function useNotices() {
  const dispatch = useDispatch();
  const { passing, ownership, unreadableEntries, refusedReports } = useSelector((state) => state.notices);
  const offline = useSelector(selectOffline);
  const by = (action) => () => dispatch(action);

  useEffect(() => {
    const fleeting = Object.values(ownership).filter(({ kind }) => !LASTING_KINDS.includes(kind));
    const endings = [
      ...(passing ? [noticeEnded(passing.id)] : []),
      ...fleeting.map(({ orderId }) => ownershipSeen(orderId)),
    ];
    const timer = setTimeout(() => endings.forEach((ending) => dispatch(ending)), PASSING_MS);
    return () => clearTimeout(timer);
  }, [dispatch, passing, ownership]);

  return {
    offline,
    // Online, a step is sent within a blink, and a banner for it would only flicker.
    unsent: useSelector(
      (state) => (offline || state.outbox.stalled ? selectUnsent(state) : NOTHING_UNSENT),
      shallowEqual,
    ),
    messages: [
      ...(passing ? [{ ...passing, dismiss: by(noticeEnded(passing.id)) }] : []),
      ...Object.values(ownership).map((notice) => ({
        ...notice,
        id: notice.orderId,
        dismiss: by(ownershipSeen(notice.orderId)),
      })),
      ...(unreadableEntries
        ? [{ id: 'unreadable', kind: 'unreadable', dismiss: by(unreadableEntriesNoted(false)) }]
        : []),
    ],
    cancellations: useSelector(selectUnseenCancellations).map((order) => ({
      order,
      goods: goodsOf(order),
      dismiss: by(dismissCancellation(order.id)),
    })),
    corrections: useSelector(selectCorrections).map((notice) => ({
      ...notice,
      dismiss: by(dismissCorrection(notice.orderId)),
    })),
    refusedReports: Object.values(refusedReports).map((notice) => ({
      ...notice,
      dismiss: by(dismissRefusedReport(notice.id)),
    })),
  };
}
