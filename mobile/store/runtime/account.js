import pLimit from 'p-limit';
import { openRecords } from '../storage/records.js';

/** Numbers the requests for one thing, so that a slow reply can't replace that of a later request. */
function createRequestCounter() {
  let lastStarted = 0;
  let lastAnswered = 0;
  return {
    start() {
      lastStarted += 1;
      return lastStarted;
    },
    noteAnswer(request) {
      lastAnswered = Math.max(lastAnswered, request);
    },
    isOvertaken: (request) => request < lastAnswered,
  };
}

/** The one owner of what a session's work shares and no screen draws. It is dropped whole with the session. */
export function createAccount({ courierId, token }, storage) {
  let lastSeq = 0;
  const waitsSeenAt = new Map();
  return {
    courierId,
    token,
    records: openRecords(storage, `courier/${courierId}`),
    // Runs storage work one piece at a time, so that each sees the disk and the store agree.
    inDiskQueue: pLimit(1),
    nextSeq() {
      lastSeq += 1;
      return lastSeq;
    },
    noteSeq(seq) {
      lastSeq = Math.max(lastSeq, seq);
    },
    // How long this copy of the app has known of a step's wait for an Undo, by the monotonic clock.
    noteWait({ undoId }, now) {
      if (undoId && !waitsSeenAt.has(undoId)) waitsSeenAt.set(undoId, now);
    },
    waitedMs: ({ undoId }, now) => now - waitsSeenAt.get(undoId),
    // Entries that the server has answered and that are still on disk.
    settled: new Map(),
    // Each order's running replay, and how often each entry has been sent.
    lanes: new Map(),
    attempts: new Map(),
    profileRequests: createRequestCounter(),
    offerRequests: createRequestCounter(),
  };
}
