import { tidyRecords } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { correctionDismissed, draftChanged, refusedReportDismissed } from '../state/notices.js';
import { cancellationDismissed, returnKey } from '../state/orders.js';

/** Changes the screen at once, and the disk in its turn. If that fails, a restart merely shows the old state. */
const remember = (action, write) =>
  accountThunk(async ({ account, clock, dispatch, inTurn, services }) => {
    dispatch(action);
    await inTurn(() => write(account.records, clock.now()).catch(services.crashReports.record));
    await dispatch(tidyRecords());
  });

export const dismissCancellation = (key) =>
  remember(cancellationDismissed(key), (records, now) => records.put('dismissed', key, now));

export const dismissReturn = (orderId) => dismissCancellation(returnKey(orderId));

export const dismissCorrection = (orderId) =>
  remember(correctionDismissed(orderId), (records) => records.remove('correction', orderId));

export const dismissRefusedReport = (id) =>
  remember(refusedReportDismissed(id), (records) => records.remove('refusedReport', id));

/** Keeps what is typed in a report through a session's end or a restart. Null forgets it. */
export const keepDraft = (draft) =>
  remember(draftChanged(draft), (records) =>
    draft ? records.put('draft', 'report', draft) : records.remove('draft', 'report'),
  );
