import { isCoarse, metersBetween, placeInside } from '@courier-delivery/rules';
import { startStopwatch } from '../../utils/stopwatch.js';
import { deviceChanged, isAllowed, selectPosition } from '../state/device.js';
import { requestPermission } from './permissions.js';

const RECENT_MS = 2 * 60_000;
/** Allowed only approximate location, an app gets a few fixes an hour. */
const RECENT_IF_APPROXIMATE_MS = 20 * 60_000;
const WORTH_REDRAWING_METERS = 15;

/** A fix is stamped with the phone's time or the satellites', and the phone's may be hours out. */
function ageOf({ takenAt }, { clock, services }) {
  if (takenAt === undefined) return 0;
  return Math.min(Math.abs(services.clock.wall() - takenAt), Math.abs(clock.now() - takenAt));
}

const isRecent = (ageMs, { device }) =>
  ageMs < (device.locationAccess === 'approximate' ? RECENT_IF_APPROXIMATE_MS : RECENT_MS);

/** `point` is `{lat, lon, accuracy?, takenAt?}`. The system may begin with an old one from its cache. */
export const takeFix = (point) => (dispatch, getState, runtime) => {
  const ageMs = ageOf(point, runtime);
  if (!isRecent(ageMs, getState()) || ageMs > runtime.fix?.age()) return;

  const demoArea = getState().session.service?.demoArea;
  const { lat, lon } = demoArea ? placeInside(demoArea, point) : point;
  // The demo's town is where the courier is only pretended to be.
  const placed = lat !== point.lat || lon !== point.lon;
  // An age and not a time, since the app's idea of the server's time can still be corrected.
  const elapsed = startStopwatch(runtime.services.clock);
  runtime.fix = { lat, lon, accuracy: point.accuracy, placed, age: () => ageMs + elapsed() };

  const position = { lat, lon, coarse: isCoarse(point.accuracy) };
  const shown = selectPosition(getState());
  if (shown?.coarse !== position.coarse || metersBetween(shown, position) >= WORTH_REDRAWING_METERS) {
    dispatch(deviceChanged({ position }));
  }
};

/** `{lat, lon, accuracy, placed, at}` if the phone knows where it has just been, else null. Never waits for a fix. */
export const recentFix = () => (_dispatch, getState, runtime) => {
  const { age, ...fix } = runtime.fix ?? {};
  return age && isRecent(age(), getState()) ? { ...fix, at: Math.round(runtime.clock.now() - age()) } : null;
};

/** `{lat, lon, accuracy}` or `{}`, for the requests that take optional coordinates. */
export const recentCoordinates = () => (dispatch) => {
  const { lat, lon, accuracy } = dispatch(recentFix()) ?? {};
  if (lat === undefined) return {};
  return accuracy === undefined ? { lat, lon } : { lat, lon, accuracy };
};

export const forgetPosition = () => (dispatch, _getState, runtime) => {
  runtime.fix = null;
  dispatch(deviceChanged({ position: null, routeStart: null }));
};

export const allowLocation = () => async (dispatch) =>
  isAllowed(await dispatch(requestPermission('location')));
