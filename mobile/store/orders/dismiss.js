import { tidyRecords } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { correctionDismissed, ownershipSeen, refusedReportDismissed } from '../state/notices.js';
import { cancellationDismissed, returnKey } from '../state/orders.js';

/** Changes the screen at once, and then the disk. If that fails, a restart merely shows the old state. */
const remember = (action, write) =>
  accountThunk(async ({ account, clock, dispatch, inDiskQueue, services }) => {
    dispatch(action);
    await inDiskQueue(() => write(account.records, clock.now()).catch(services.crashReports.record));
    await dispatch(tidyRecords());
  });

export const dismissCancellation = (key) =>
  remember(cancellationDismissed(key), (records, now) => records.put('dismissed', key, now));

export const dismissReturn = (orderId) => dismissCancellation(returnKey(orderId));

export const dismissCancellations = (orderIds) => (dispatch) =>
  Promise.all(orderIds.map((id) => dispatch(dismissCancellation(id))));

/** That notice stands for two: the old orders' cancellation, and the new one's assignment. */
export const dismissReissue = (reissue) => (dispatch) => {
  dispatch(ownershipSeen(reissue.orderId));
  return dispatch(dismissCancellations(reissue.replacedIds));
};

export const dismissCorrection = (orderId) =>
  remember(correctionDismissed(orderId), (records) => records.remove('correction', orderId));

export const dismissRefusedReport = (id) =>
  remember(refusedReportDismissed(id), (records) => records.remove('refusedReport', id));
