import { tidyRecords } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { refusedReportDismissed } from '../state/notices.js';
import { cancellationDismissed } from '../state/orders.js';

export const dismissCancellation = (orderId) =>
  accountThunk(async ({ account, dispatch, inTurn, services }) => {
    dispatch(cancellationDismissed(orderId));
    await inTurn(() => account.records.put('dismissed', orderId, true).catch(services.crashReports.record));
    await dispatch(tidyRecords());
  });

export const dismissRefusedReport = (id) =>
  accountThunk(async ({ account, dispatch, inTurn, services }) => {
    dispatch(refusedReportDismissed(id));
    await inTurn(() => account.records.remove('refusedReport', id).catch(services.crashReports.record));
  });
