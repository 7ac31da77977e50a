import { WAITS } from '../../constants/waits.js';
import { endEntries } from '../disk/load.js';
import { isSaved, tidyRecords } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { noticeShown } from '../state/notices.js';
import { selectUndoable } from '../state/orderSelectors.js';
import { entriesReleased, isDue, selectWithheldSteps } from '../state/outbox.js';
import { selectCourse } from '../state/trip.js';

// Another copy of the app may hold the same step. So a release and an undo each write their own mark first, and
// only then look for the other's. Whichever way they interleave, a step is never both sent and undone.

async function releaseTap(scope, steps) {
  const { account, dispatch, services } = scope;
  const [{ undoId }] = steps;
  try {
    for (const { dueAt, courseBefore, ...step } of steps) await account.records.put('entry', step.id, step);
  } catch (error) {
    // A full disk must not keep a step back for good. Once it is due, no copy can undo it anyway.
    // That is timed here, since a step that is due only by a wrong clock can be undone once the clock is right.
    if (account.waitedMs(steps[0], services.clock.monotonic()) < WAITS.undoMs) throw error;
  }
  if (await account.records.get('undone', undoId)) endEntries(scope, steps);
  else dispatch(entriesReleased(undoId));
}

/** Ends the wait of every tap with a step that `isWanted`. Call it in the disk's queue. */
export async function releaseSteps(scope, isWanted) {
  const steps = selectWithheldSteps(scope.getState());
  for (const wanted of new Set(steps.filter(isWanted).map(({ undoId }) => undoId))) {
    const ofTap = steps.filter(({ undoId }) => undoId === wanted);
    await releaseTap(scope, ofTap);
  }
}

async function isStillWithheld({ account, clock }, steps) {
  const onDisk = await Promise.all(steps.map(({ id }) => account.records.get('entry', id)));
  return onDisk.every((step) => step?.dueAt && !isDue(step, clock.now()));
}

async function takeBack(scope, steps) {
  if (steps.length === 0) return false;
  const { account, clock } = scope;
  const [{ undoId }] = steps;
  if (!(await isStillWithheld(scope, steps))) return false;
  await account.records.put('undone', undoId, clock.now());
  if (await isStillWithheld(scope, steps)) return true;
  await account.records.remove('undone', undoId);
  return false;
}

function forgetTap(scope, steps) {
  const [step] = steps;
  const course = selectCourse(scope.getState());
  const hasChosenSince = course.isChosen && course.nextOrderId !== step.nextOrderId;

  endEntries(scope, steps, hasChosenSince ? course : step.courseBefore);
}

/** Takes back the tap `undoId`, and restores the next stop. Resolves to whether it did, and says so if not. */
export const undoTap = (undoId) =>
  accountThunk(async (scope) => {
    const { dispatch, getState, inDiskQueue } = scope;
    const undone = await inDiskQueue(async () => {
      const steps = selectUndoable(getState()).filter((step) => step.undoId === undoId);
      const takingBack = takeBack(scope, steps);
      if (!(await isSaved(takingBack, scope))) return false;
      const wasInTime = await takingBack;
      if (wasInTime) forgetTap(scope, steps);
      else dispatch(noticeShown({ kind: 'tooLateToUndo' }));
      return wasInTime;
    });
    dispatch(tidyRecords());
    return undone;
  });
