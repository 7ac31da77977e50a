import { isCoarse, metersBetween, placeInside } from '@courier-delivery/rules';
import { deviceChanged, selectPosition } from '../state/device.js';

const RECENT_MS = 2 * 60_000;
const WORTH_REDRAWING_METERS = 15;

/** When a fix was taken, by the server's clock. Its stamp is the phone's time or the satellites', which may differ. */
function timeOf({ takenAt }, { clock, services }) {
  const now = clock.now();
  if (takenAt === undefined) return now;
  return now - Math.round(Math.min(Math.abs(services.clock.wall() - takenAt), Math.abs(now - takenAt)));
}

/** `point` is `{lat, lon, accuracy?, takenAt?}`. The system may begin with an old one from its cache. */
export const takeFix = (point) => (dispatch, getState, runtime) => {
  const at = timeOf(point, runtime);
  if (runtime.clock.now() - at >= RECENT_MS || at < dispatch(recentFix())?.at) return;

  const demoArea = getState().session.service?.demoArea;
  const { lat, lon } = demoArea ? placeInside(demoArea, point) : point;
  // The demo's town is where the courier is only pretended to be.
  const placed = lat !== point.lat || lon !== point.lon;
  runtime.fix = { lat, lon, accuracy: point.accuracy, placed, at };

  const position = { lat, lon, coarse: isCoarse(point.accuracy) };
  const shown = selectPosition(getState());
  if (shown?.coarse !== position.coarse || metersBetween(shown, position) >= WORTH_REDRAWING_METERS) {
    dispatch(deviceChanged({ position }));
  }
};

/** `{lat, lon, accuracy, placed, at}` if the phone knows where it has just been, else null. Never waits for a fix. */
export const recentFix =
  () =>
  (_dispatch, _getState, { fix, clock }) =>
    fix && Math.abs(clock.now() - fix.at) < RECENT_MS ? fix : null;

/** `{lat, lon, accuracy}` or `{}`, for the requests that take optional coordinates. */
export const recentCoordinates = () => (dispatch) => {
  const { lat, lon, accuracy } = dispatch(recentFix()) ?? {};
  if (lat === undefined) return {};
  return accuracy === undefined ? { lat, lon } : { lat, lon, accuracy };
};

export const allowLocation = () => async (dispatch, _getState, runtime) => {
  const granted = await runtime.services.location.requestPermission();
  dispatch(deviceChanged({ locationDenied: !granted }));
  return granted;
};
