import { accountThunk } from '../runtime/accountThunk.js';
import { reportRefused, unreadableEntriesNoted } from '../state/notices.js';
import { choicesChanged } from '../state/offers.js';
import { cancellationDismissed, checkChanged, orderReceived } from '../state/orders.js';
import { entryQueued } from '../state/outbox.js';
import { profileRestored } from '../state/session.js';

const RESTORE = {
  profile: ({ value }) => profileRestored(value),
  choices: ({ value }) => choicesChanged(value),
  order: ({ value }) => orderReceived(value),
  check: ({ id, value }) => checkChanged({ orderId: id, check: value }),
  dismissed: ({ id }) => cancellationDismissed(id),
  refusedReport: ({ value }) => reportRefused(value),
  entry: ({ value }) => entryQueued(value),
};

/** Adds what the courier's records hold to the store. Repeating it picks up another browser tab's work. */
export const loadRecords = () =>
  accountThunk(({ account, dispatch, inTurn, services }) =>
    inTurn(async () => {
      const { records, unreadable } = await account.records
        .load()
        .catch(() => ({ records: [], unreadable: ['entry'] }));

      for (const record of records) {
        if (record.kind === 'entry') account.noteSeq(record.value.seq);
        const alreadySettled = record.kind === 'entry' && account.settled.has(record.id);
        if (RESTORE[record.kind] && !alreadySettled) dispatch(RESTORE[record.kind](record));
      }

      if (unreadable.length > 0) services.crashReports.record(new Error(`Unreadable records: ${unreadable}`));
      if (unreadable.includes('entry')) dispatch(unreadableEntriesNoted(true));
    }),
  );
