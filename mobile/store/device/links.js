import { diallingLink } from '@courier-delivery/rules';
import { noticeShown } from '../state/notices.js';
import { chooseNextStop } from './course.js';

const handOff = (open) => (dispatch, _getState, runtime) =>
  open(runtime.services.links).catch(() => dispatch(noticeShown({ kind: 'notOpened' })));

export const openPage = (url) => handOff((links) => links.openPage(url));
export const openDialler = (number) => openPage(diallingLink(number));
export const openSystemSettings = () => handOff((links) => links.openSystemSettings());

/** Asking the way to the stop of an order in hand also makes it the next stop. */
export const openStopInMaps = (stop) => (dispatch) => {
  dispatch(chooseNextStop(stop.order.id));
  return dispatch(handOff((links) => links.openInMaps(stop.point)));
};

export const reportError = (error) => (_dispatch, _getState, runtime) =>
  runtime.services.crashReports.record(error);
