import { isCoarse, metersBetween, placeInside } from '@courier-delivery/rules';
import { startStopwatch } from '../../utils/stopwatch.js';
import { deviceChanged, isAllowed } from '../state/device.js';
import { requestPermission } from './permissions.js';

const RECENT_MS = 2 * 60_000;
/** Allowed only approximate location, an app gets a few fixes an hour. */
const RECENT_IF_APPROXIMATE_MS = 20 * 60_000;
const WORTH_REDRAWING_METERS = 15;
const WORTH_REPLANNING_MS = 10_000;

/** A fix is stamped with the phone's time or the satellites', and the phone's may be hours out. */
function ageOf({ takenAt }, { clock, services }) {
  if (takenAt === undefined) return 0;
  return Math.min(Math.abs(services.clock.wall() - takenAt), Math.abs(clock.now() - takenAt));
}

const isRecent = (ageMs, { device }) =>
  ageMs < (device.locationAccess === 'approximate' ? RECENT_IF_APPROXIMATE_MS : RECENT_MS);

const isWorthRedrawing = (shown, position) =>
  shown?.coarse !== position.coarse || metersBetween(shown, position) >= WORTH_REDRAWING_METERS;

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
  const coarse = isCoarse(point.accuracy);
  runtime.fix = { lat, lon, accuracy: point.accuracy, coarse, placed, age: () => ageMs + elapsed() };

  const shown = getState().device;
  const position = { lat, lon, coarse };
  const positionAt = Math.round(runtime.clock.now() - ageMs);
  if (isWorthRedrawing(shown.position, position)) {
    dispatch(deviceChanged({ position, positionAt }));
  } else if (Math.abs(positionAt - shown.positionAt) >= WORTH_REPLANNING_MS) {
    dispatch(deviceChanged({ positionAt }));
  }
};

/** `{lat, lon, accuracy, coarse, placed, at}`, or null if the last fix is old. Never waits for a new one. */
export const recentFix = () => (_dispatch, getState, runtime) => {
  if (!runtime.fix) return null;
  const { age, ...fix } = runtime.fix;
  const ageMs = age();
  return isRecent(ageMs, getState()) ? { ...fix, at: Math.round(runtime.clock.now() - ageMs) } : null;
};

/** `{lat, lon, accuracy?, positionAt}` or `{}`, for the requests that take optional coordinates. */
export const recentCoordinates = () => (dispatch) => {
  const fix = dispatch(recentFix());
  if (!fix) return {};
  const coordinates = { lat: fix.lat, lon: fix.lon, positionAt: new Date(fix.at).toISOString() };
  return fix.accuracy === undefined ? coordinates : { ...coordinates, accuracy: fix.accuracy };
};

export const forgetPosition = () => (dispatch, _getState, runtime) => {
  runtime.fix = null;
  dispatch(deviceChanged({ position: null, positionAt: null, routeStart: null }));
};

export const allowLocation = () => async (dispatch) =>
  isAllowed(await dispatch(requestPermission('location')));
