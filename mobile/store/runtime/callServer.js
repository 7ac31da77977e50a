import { startStopwatch } from '../../utils/stopwatch.js';
import { deviceChanged } from '../state/device.js';

/** Makes one API call, and learns from it what time it is and whether the server can be reached. */
export const callServer = (request) => async (dispatch, _getState, runtime) => {
  const { api, clock } = runtime.services;
  const sentAt = clock.monotonic();
  const roundTripMs = startStopwatch(clock);
  const reply = await api(request);
  if (reply.kind !== 'unreachable') {
    runtime.answeredAt = clock.monotonic();
    runtime.clock.observe(reply.serverTime, roundTripMs());
    dispatch(deviceChanged({ offline: false }));
  } else if (runtime.answeredAt <= sentAt) {
    // An old request that times out says nothing once a newer one has been answered.
    dispatch(deviceChanged({ offline: true }));
  }
  return reply;
};
