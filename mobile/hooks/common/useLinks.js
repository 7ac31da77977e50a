import { useDispatch, useSelector } from 'react-redux';
import {
  openDialler,
  openPage,
  openStopInMaps,
  openSystemSettings,
  reportError,
} from '../../store/device/links';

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

/** The function that calls the order's `guest` or `venue`, or `dispatch`. Null if the number isn't known. */
export function usePhoneCall(whom, order) {
  const dispatch = useDispatch();
  const dispatchPhone = useSelector((state) => state.session.service?.dispatchPhone);
  const numbers = { guest: order?.guestPhone, venue: order?.venue.phone, dispatch: dispatchPhone };
  const number = numbers[whom];
  return number ? () => dispatch(openDialler(number)) : null;
}
