import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { WAITS } from '../../constants/waits';
import {
  dismissCancellations,
  dismissCorrection,
  dismissRefusedReport,
  dismissReissue,
} from '../../store/orders/dismiss';
import { dropDraft } from '../../store/orders/drafts';
import { selectOffline } from '../../store/state/device';
import { draftKey, selectStrandedDrafts } from '../../store/state/drafts';
import {
  locationGapNoted,
  noticeEnded,
  noticesShown,
  ownershipSeen,
  unreadableEntriesNoted,
} from '../../store/state/notices';
import {
  selectCancellations,
  selectCorrections,
  selectReissues,
  selectSetback,
} from '../../store/state/noticeSelectors';
import { selectUnsent } from '../../store/state/outbox';

/** Word of an assignment waits for the courier, who may not be looking. Word of a lost offer passes. */
const LASTING_KINDS = ['assigned', 'reassigned'];
const NOTHING_UNSENT = { steps: 0, reportChanges: 0 };

/** What dispatch has done to the courier's own orders. */
function useDispatchNews() {
  const cancellations = useSelector(selectCancellations);
  const reissues = useSelector(selectReissues);
  const corrections = useSelector(selectCorrections);
  return [
    ...cancellations.map((order) => ({
      type: 'cancellation',
      id: order.id,
      details: { code: order.code, venue: order.venue.name, goods: order.goods },
      dismissal: dismissCancellations(order.issueIds),
    })),
    ...reissues.map((reissue) => ({
      type: 'reissue',
      id: reissue.orderId,
      details: reissue,
      dismissal: dismissReissue(reissue),
    })),
    ...corrections.map((correction) => ({
      type: 'correction',
      id: correction.id,
      details: correction,
      dismissal: dismissCorrection(correction.orderId),
    })),
  ];
}

/** The one-line messages. Most of them pass by themselves. */
function useMessages() {
  const dispatch = useDispatch();
  const { passing, ownership, unreadableEntries, locationGapMinutes } = useSelector((state) => state.notices);
  const reissuedIds = useSelector(selectReissues).map(({ orderId }) => orderId);

  useEffect(() => {
    function endPassing() {
      if (passing) dispatch(noticeEnded(passing.id));
      for (const { kind, orderId } of Object.values(ownership)) {
        if (!LASTING_KINDS.includes(kind)) dispatch(ownershipSeen(orderId));
      }
    }
    const timer = setTimeout(endPassing, WAITS.passingNoticeMs);
    return () => clearTimeout(timer);
  }, [dispatch, passing, ownership]);

  const messages = [];
  if (passing) {
    messages.push({ type: 'message', id: passing.id, details: passing, dismissal: noticeEnded(passing.id) });
  }
  for (const details of Object.values(ownership)) {
    const id = details.orderId;
    if (!reissuedIds.includes(id))
      messages.push({ type: 'message', id, details, dismissal: ownershipSeen(id) });
  }
  if (unreadableEntries) {
    const details = { kind: 'unreadable' };
    messages.push({ type: 'message', id: 'unreadable', details, dismissal: unreadableEntriesNoted(false) });
  }
  if (locationGapMinutes !== null) {
    const details = { minutes: locationGapMinutes };
    messages.push({ type: 'locationGap', id: 'gap', details, dismissal: locationGapNoted(null) });
  }
  return messages;
}

/** Text that the courier typed and that never reached dispatch. */
function useLostReports() {
  const refused = useSelector((state) => state.notices.refusedReports);
  const drafts = useSelector(selectStrandedDrafts);
  return [
    ...Object.values(refused).map((report) => ({
      type: 'refusedReport',
      id: report.id,
      details: report,
      dismissal: dismissRefusedReport(report.id),
    })),
    ...drafts.map((draft) => ({
      type: 'strandedDraft',
      id: draftKey(draft),
      details: draft,
      dismissal: dropDraft(draft),
    })),
  ];
}

/** Online, a step is sent within a blink, and a banner for it would only flicker. */
const selectStuck = (state) =>
  selectOffline(state) || state.outbox.stalled ? selectUnsent(state) : NOTHING_UNSENT;

/** `{offline, unsent, count}` while there is trouble with the link, and else null. */
export function useLinkTrouble() {
  const offline = useSelector(selectOffline);
  const unsent = useSelector(selectStuck, shallowEqual);
  const count = unsent.steps + unsent.reportChanges;
  return offline || count > 0 ? { offline, unsent, count } : null;
}

/** How the order that is open has got worse. That can't be dismissed. */
function useSetbacks() {
  const setback = useSelector((state) => selectSetback(state, state.device.shownOrderId));
  const notices = [];
  if (setback?.isPayCut) notices.push({ type: 'payCut', id: setback.order.payout, details: setback });
  if (setback?.isDoorMoved) notices.push({ type: 'doorMoved', id: setback.order.guestLat, details: setback });
  return notices;
}

function useNewestFirst(notices) {
  const dispatch = useDispatch();
  const shownKeys = useSelector((state) => state.notices.shownKeys);
  // One that hasn't been shown yet has the index −1.
  const sorted = [...notices].sort((a, b) => shownKeys.indexOf(a.key) - shownKeys.indexOf(b.key));
  const keys = sorted.map(({ key }) => key);
  useEffect(() => {
    if (!shallowEqual(keys, shownKeys)) dispatch(noticesShown(keys));
  }, [dispatch, keys, shownKeys]);
  return sorted;
}

/** What the courier must be told, on whichever screen is open, as `{key, type, details, dismiss?}`. */
export function useNotices() {
  const dispatch = useDispatch();
  const notices = [...useSetbacks(), ...useDispatchNews(), ...useMessages(), ...useLostReports()];
  return useNewestFirst(
    notices.map(({ type, id, details, dismissal }) => ({
      key: `${type} ${id}`,
      type,
      details,
      dismiss: dismissal && (() => dispatch(dismissal)),
    })),
  );
}
