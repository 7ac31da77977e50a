import { accountThunk } from '../runtime/accountThunk.js';
import { draftChanged } from '../state/drafts.js';
import { orderCorrected, reportRefused, unreadableEntriesNoted } from '../state/notices.js';
import { choicesChanged } from '../state/offers.js';
import { cancellationDismissed, checkChanged, isNews, orderReceived } from '../state/orders.js';
import { entriesEnded, entriesQueued } from '../state/outbox.js';
import { profileRestored } from '../state/session.js';
import { courseRestored } from '../state/trip.js';
import { queueFormerDoors } from './formerDoors.js';

const RESTORE = {
  profile: ({ value }) => profileRestored(value),
  choices: ({ value }) => choicesChanged(value),
  check: ({ id, value }) => checkChanged({ orderId: id, check: value }),
  dismissed: ({ id }) => cancellationDismissed(id),
  correction: ({ value }) => orderCorrected(value),
  refusedReport: ({ value }) => reportRefused(value),
  course: ({ value: { formerDoors, ...course } }) => courseRestored(course),
  draft: ({ value }) => draftChanged(value),
};

/** These outlive their order, since news of it can come again: a settled pay, or a second copy's old entry. */
const MARKS = ['dismissed', 'undone'];
const KEEP_MARKS_MS = 30 * 24 * 3_600_000;

/** Takes entries out of the outbox, and goes back to `course` if one is given. They leave the disk at the next tidying. */
export function endEntries({ account, dispatch }, entries, course) {
  for (const entry of entries) account.settled.set(entry.id, entry);
  dispatch(entriesEnded(entries, course));
}

/** Adds what the courier's records hold to the store. Repeating it picks up another browser tab's work. */
export const loadRecords = () =>
  accountThunk((scope) =>
    scope.inDiskQueue(async () => {
      const { account, clock, dispatch, getState, services } = scope;
      const { records, unreadable } = await account.records
        .load()
        .catch(() => ({ records: [], unreadable: ['entry'] }));
      const stored = (kind) => records.filter((record) => record.kind === kind);
      const undone = new Set(stored('undone').map(({ id }) => id));
      const entries = stored('entry').map(({ value }) => value);

      for (const record of records) {
        const restore = RESTORE[record.kind];
        if (restore) dispatch(restore(record));
      }
      entries.forEach(({ seq }) => account.noteSeq(seq));
      entries.forEach((entry) => account.noteWait(entry, services.clock.monotonic()));
      entries.push(...(await queueFormerDoors(scope, stored('course')[0]?.value)));
      const takenBack = entries.filter(({ undoId }) => undone.has(undoId));
      endEntries(scope, takenBack);
      dispatch(entriesQueued(entries.filter(({ id }) => !account.settled.has(id))));
      for (const { value } of stored('order')) {
        // A stored copy's distances are older than those in memory.
        if (isNews(getState().orders, value)) dispatch(orderReceived(value));
      }

      if (unreadable.length > 0) services.crashReports.record(new Error(`Unreadable records: ${unreadable}`));
      if (unreadable.includes('entry')) dispatch(unreadableEntriesNoted(true));

      for (const { kind, id, value } of MARKS.flatMap(stored)) {
        const isOld = value < clock.now() - KEEP_MARKS_MS && !getState().orders.byId[id];
        if (isOld) await account.records.remove(kind, id).catch(services.crashReports.record);
      }
    }),
  );
