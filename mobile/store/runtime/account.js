import pLimit from 'p-limit';
import { openRecords } from '../storage/records.js';

/** Lets a reply tell that it has been overtaken: `finish()` says whether no later entrant has finished. */
function createRace() {
  let entered = 0;
  let finished = 0;
  return function enter() {
    entered += 1;
    const place = entered;
    return function finish() {
      finished = Math.max(finished, place);
      return finished === place;
    };
  };
}

/** The one owner of what a session's work shares and no screen draws. It is dropped whole with the session. */
export function createAccount({ courierId, token }, storage) {
  let lastSeq = 0;
  return {
    courierId,
    token,
    records: openRecords(storage, `courier/${courierId}`),
    // Runs storage work one piece at a time, so that each sees the disk and the store agree.
    inTurn: pLimit(1),
    nextSeq: () => ++lastSeq,
    noteSeq(seq) {
      lastSeq = Math.max(lastSeq, seq);
    },
    // Entries that the server has answered and that are still on disk.
    settled: new Map(),
    // Each order's running replay, and how often each entry has been sent.
    lanes: new Map(),
    attempts: new Map(),
    raceForProfile: createRace(),
    raceForOffers: createRace(),
  };
}
