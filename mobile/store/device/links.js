import { diallingLink } from '@courier-delivery/rules';
import { noticeShown } from '../state/notices.js';

const handOff = (open) => (dispatch, _getState, runtime) =>
  open(runtime.services.links).catch(() => dispatch(noticeShown({ kind: 'notOpened' })));

export const openPage = (url) => handOff((links) => links.openPage(url));
export const openDialler = (number) => openPage(diallingLink(number));
export const openSystemSettings = () => handOff((links) => links.openSystemSettings());

export const openInMaps = (point) => handOff((links) => links.openInMaps(point));

export const reportError = (error) => (_dispatch, _getState, runtime) =>
  runtime.services.crashReports.record(error);
