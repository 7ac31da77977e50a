import { NO_COURSE } from '@courier-delivery/rules';
import { updateCourse } from '../device/course.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { selectActiveOrders } from '../state/orderSelectors.js';
import { selectSignedIn } from '../state/session.js';
import { selectNextOrderId } from '../state/trip.js';
import { runWhile } from './jobs.js';

const storeCourse = (course) =>
  accountThunk(({ account: { records }, inDiskQueue, services }) =>
    inDiskQueue(() => {
      const isTripOver = course === NO_COURSE;
      const writing = isTripOver ? records.remove('course', 'trip') : records.put('course', 'trip', course);
      return writing.catch(services.crashReports.record);
    }),
  );

/** Keeps the next stop true and on disk, for as long as the store lives: offline and out of sight too. */
export function keepCourse(store, runtime) {
  // By the monotonic clock, since the app's idea of the server's time may be corrected before it is reported.
  const selectNextStop = (state) => ({ orderId: selectNextOrderId(state) });
  runWhile(store, selectNextStop, () => {
    runtime.nextStopChangedAt = runtime.services.clock.monotonic();
  });

  // Before the sign-in is complete, only some of the stored orders have been loaded.
  function selectCauses(state) {
    const { device, trip } = state;
    return (
      selectSignedIn(state) && [selectActiveOrders(state), trip.course, device.position, device.positionAt]
    );
  }
  runWhile(store, selectCauses, () => {
    store.dispatch(updateCourse());
  });

  const selectCourseToStore = (state) => selectSignedIn(state) && state.trip.course;
  runWhile(store, selectCourseToStore, (course) => {
    store.dispatch(storeCourse(course));
  });
}
