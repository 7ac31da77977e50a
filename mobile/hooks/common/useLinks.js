import { diallingLink } from '@courier-delivery/rules';
import { useDispatch, useSelector } from 'react-redux';
import { openDialler, openPage, openSystemSettings, reportError } from '../../store/device/links';
import { openStopInMaps } from '../../store/outbox/maps';

/** What leaves the app. */
export function useLinks() {
  const dispatch = useDispatch();
  return {
    openPage: (url) => dispatch(openPage(url)),
    openStopInMaps: (stop) => dispatch(openStopInMaps(stop)),
    openSystemSettings: () => dispatch(openSystemSettings()),
    reportError: (error) => dispatch(reportError(error)),
  };
}

/**
 * The `number` of the order's `guest` or `venue`, or of `dispatch`, as it was written. `dial` calls it, and is null
 * unless it is one plain number.
 */
export function usePhoneCall(whom, order) {
  const dispatch = useDispatch();
  const dispatchPhone = useSelector((state) => state.session.service?.dispatchPhone);
  const numbers = { guest: order?.guestPhone, venue: order?.venue.phone, dispatch: dispatchPhone };
  const number = numbers[whom];
  const isDiallable = number && diallingLink(number);
  return { number, dial: isDiallable ? () => dispatch(openDialler(number)) : null };
}
