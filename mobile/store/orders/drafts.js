import { accountThunk } from '../runtime/accountThunk.js';
import { draftChanged, draftEnded, draftKey } from '../state/drafts.js';

/** The write belongs to the account and not to the session, so that it is made even if that has just ended. */
const changeDraft = (action, write) =>
  accountThunk(({ account, dispatch, services }) => {
    dispatch(action);
    return account.inDiskQueue(() => write(account.records)).catch(services.crashReports.record);
  });

/** Keeps what is typed in a report through a session's end or a restart. */
export const keepDraft = (draft) =>
  changeDraft(draftChanged(draft), (records) => records.put('draft', draftKey(draft), draft));

export const dropDraft = (draft) =>
  changeDraft(draftEnded(draft), (records) => records.remove('draft', draftKey(draft)));
