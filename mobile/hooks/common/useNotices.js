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
const UNREADABLE = { id: 'unreadable', kind: 'unreadable' };
const NOTHING_UNSENT = { steps: 0, reportChanges: 0 };

/** What the courier must be told, on whichever screen is open. Each notice comes with its `dismiss`. */
export function useNotices() {
  const dispatch = useDispatch();
  const { passing, ownership, unreadableEntries, refusedReports } = useSelector((state) => state.notices);
  const offline = useSelector(selectOffline);
  const owned = Object.values(ownership).map((notice) => ({ ...notice, id: notice.orderId }));
  const cancelled = useSelector(selectUnseenCancellations).map((each) => ({ ...each, goods: goodsOf(each) }));
  const dismissible = (all, ending) =>
    all.map((each) => ({ ...each, dismiss: () => dispatch(ending(each)) }));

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
      ...dismissible(passing ? [passing] : [], ({ id }) => noticeEnded(id)),
      ...dismissible(owned, ({ id }) => ownershipSeen(id)),
      ...dismissible(unreadableEntries ? [UNREADABLE] : [], () => unreadableEntriesNoted(false)),
    ],
    cancellations: dismissible(cancelled, ({ id }) => dismissCancellation(id)),
    corrections: dismissible(useSelector(selectCorrections), ({ orderId }) => dismissCorrection(orderId)),
    refusedReports: dismissible(Object.values(refusedReports), ({ id }) => dismissRefusedReport(id)),
  };
}
