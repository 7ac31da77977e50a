import { assessOffer, confirmableAt, isAtOrderLimit } from '@courier-delivery/rules';
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/state/device';
import { selectActiveOrders, selectOnDuty } from '../../store/state/orderSelectors';
import { selectCourse, selectPace } from '../../store/state/trip';
import { useCoarseNow, useServerTime } from '../common/useServerTime';
import { useTexts } from '../common/useTexts';

const MINUTE = 60_000;
const LONG_WAIT_MINUTES = 10;

const tripOf = lruMemoize((held, course, from, pace, now) => ({ held, course, from, pace, now }));

/** The trip that offers are judged against. Every caller gets the same object until it changes. */
export function useTripForOffers() {
  const held = useSelector(selectActiveOrders);
  const course = useSelector(selectCourse);
  const from = useSelector(selectPosition);
  const pace = useSelector(selectPace);
  return tripOf(held, course, from, pace, useCoarseNow());
}

/** Worked out once for the sort, the card and Order detail. */
export const assessOnce = weakMapMemoize(assessOffer);

/** What to say in place of a verdict, or null. */
function selectWhyNoVerdict(state) {
  if (isAtOrderLimit(selectActiveOrders(state).length)) return 'atLimit';
  if (selectPosition(state)) return null;
  // Off duty the app doesn't look for a position, so none is on its way.
  if (!selectOnDuty(state)) return 'presenceOff';
  return state.device.locationDenied ? 'locationNeeded' : 'noPosition';
}

export const useWhyNoVerdict = () => useSelector(selectWhyNoVerdict);

/** When an assignment can first be confirmed, in words. Null once it can, and for any other order. */
export function useConfirmableFrom(order) {
  const { format } = useTexts();
  const from = order.status === 'assigned' ? confirmableAt(order) : -Infinity;
  return useServerTime((now) => (now < from ? format.moment(from, now) : null));
}

/** `{kind, time}` for an order that isn't ready yet or has waited long for a courier, and else null. */
export function useReadiness({ readyAt, offerAt }) {
  const { format } = useTexts();
  const ready = readyAt ? Date.parse(readyAt) : -Infinity;
  const waitingSince = Math.max(Date.parse(offerAt), ready);
  const minutesToGo = useServerTime((now) => Math.ceil((ready - now) / MINUTE));
  const minutesWaited = useServerTime((now) => Math.floor((now - waitingSince) / MINUTE));

  if (minutesToGo > 0) return { kind: 'readyIn', time: format.duration(minutesToGo) };
  if (minutesWaited >= LONG_WAIT_MINUTES) return { kind: 'waited', time: format.duration(minutesWaited) };
  return null;
}
