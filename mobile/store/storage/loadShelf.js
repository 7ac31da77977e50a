import { accountThunk } from '../accountThunk.js';
import { reportRefused, unreadableEntriesNoted } from '../notices/slice.js';
import { choicesChanged } from '../offers/slice.js';
import { cancellationDismissed, checkChanged, orderReceived } from '../orders/slice.js';
import { entryQueued } from '../outbox/slice.js';
import { profileRestored } from '../session/slice.js';

const RESTORE = {
  profile: ({ value }) => profileRestored(value),
  choices: ({ value }) => choicesChanged(value),
  order: ({ value }) => orderReceived(value),
  check: ({ id, value }) => checkChanged({ orderId: id, check: value }),
  dismissed: ({ id }) => cancellationDismissed(id),
  refusedReport: ({ value }) => reportRefused(value),
  entry: ({ value }) => entryQueued(value),
};

/** Adds what the courier's shelf holds to the store. Repeating it picks up another browser tab's work. */
export const loadShelf = () =>
  accountThunk(({ account, dispatch, inTurn, services }) =>
    inTurn(async () => {
      const { records, unreadable } = await account.shelf
        .load()
        .catch(() => ({ records: [], unreadable: ['entry'] }));

      for (const record of records) {
        if (record.kind === 'entry') account.lastSeq = Math.max(account.lastSeq, record.value.seq);
        const alreadySettled = record.kind === 'entry' && account.settled.has(record.id);
        if (RESTORE[record.kind] && !alreadySettled) dispatch(RESTORE[record.kind](record));
      }

      if (unreadable.length > 0) services.crashReports.record(new Error(`Unreadable records: ${unreadable}`));
      if (unreadable.includes('entry')) dispatch(unreadableEntriesNoted(true));
    }),
  );
