import { accountThunk } from '../accountThunk.js';
import { cancellationDismissed } from '../orders/slice.js';
import { tidyShelf } from '../storage/tidyShelf.js';
import { refusedReportDismissed } from './slice.js';

export const dismissCancellation = (orderId) =>
  accountThunk(async ({ account, dispatch, inTurn, services }) => {
    dispatch(cancellationDismissed(orderId));
    await inTurn(() => account.shelf.put('dismissed', orderId, true).catch(services.crashReports.record));
    await dispatch(tidyShelf());
  });

export const dismissRefusedReport = (id) =>
  accountThunk(async ({ account, dispatch, inTurn, services }) => {
    dispatch(refusedReportDismissed(id));
    await inTurn(() => account.shelf.remove('refusedReport', id).catch(services.crashReports.record));
  });
