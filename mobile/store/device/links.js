import { noticeShown } from '../state/notices.js';

const handOff = (open) => (dispatch, _getState, runtime) =>
  open(runtime.services.links).catch(() => dispatch(noticeShown({ kind: 'notOpened' })));

export const openPage = (url) => handOff((links) => links.openPage(url));
export const openInMaps = (point) => handOff((links) => links.openInMaps(point));
/** Only the digits are dialled. A trunk zero in brackets is not dialled after a country code. */
export const openDialler = (number) =>
  openPage(`tel:${number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '')}`);
export const openSystemSettings = () => handOff((links) => links.openSystemSettings());

export const reportError = (error) => (_dispatch, _getState, runtime) =>
  runtime.services.crashReports.record(error);
