import { isAtZero, isCoarse, metersBetween, placeInside } from '@courier-delivery/rules';
import { startStopwatch } from '../../utils/stopwatch.js';
import { deviceChanged, isAllowed } from '../state/device.js';
import { requestPermission } from './permissions.js';

const RECENT_MS = 2 * 60_000;
/** Allowed only approximate location, an app gets a few fixes an hour. */
const RECENT_IF_APPROXIMATE_MS = 20 * 60_000;
const WORTH_REDRAWING_METERS = 15;
const WORTH_REPLANNING_MS = 10_000;
const JUMP_METERS = 2000;
/** 126 km/h. */
const TOP_METERS_PER_SECOND = 35;

/** A fix is stamped with the phone's time or the satellites', and the phone's may be hours out. */
function ageOf({ takenAt }, { clock, services }) {
  if (takenAt === undefined) return 0;
  return Math.min(Math.abs(services.clock.wall() - takenAt), Math.abs(clock.now() - takenAt));
}

const isRecent = (ageMs, { device }) =>
  ageMs < (device.locationAccess === 'approximate' ? RECENT_IF_APPROXIMATE_MS : RECENT_MS);

/** Whether no courier could have got from one fix to the other. */
function isJump(from, to) {
  const meters = metersBetween(from, to);
  const seconds = (from.age() - to.age()) / 1000;
  return meters > JUMP_METERS && meters > TOP_METERS_PER_SECOND * seconds;
}

/** A fix that jumps is set aside, until the next one agrees with it. */
function isWild(fix, { fix: last, wildFix }) {
  if (!last || !isJump(last, fix)) return false;
  // Two listeners may be given one and the same fix.
  const isSecondOpinion = wildFix && (fix.takenAt === undefined || fix.takenAt !== wildFix.takenAt);
  return !isSecondOpinion || isJump(wildFix, fix);
}

const isWorthRedrawing = (shown, position) =>
  shown?.coarse !== position.coarse || metersBetween(shown, position) >= WORTH_REDRAWING_METERS;

/** `point` is `{lat, lon, accuracy?, takenAt?}`. The system may begin with an old one from its cache. */
export const takeFix = (point) => (dispatch, getState, runtime) => {
  const ageMs = ageOf(point, runtime);
  if (isAtZero(point) || !isRecent(ageMs, getState()) || ageMs > runtime.fix?.age()) return;

  const demoArea = getState().session.service?.demoArea;
  const { lat, lon } = demoArea ? placeInside(demoArea, point) : point;
  // The demo's town is where the courier is only pretended to be.
  const placed = lat !== point.lat || lon !== point.lon;
  // An age and not a time, since the app's idea of the server's time can still be corrected.
  const elapsed = startStopwatch(runtime.services.clock);
  const coarse = isCoarse(point.accuracy);
  const { accuracy, takenAt } = point;
  const fix = { lat, lon, accuracy, coarse, placed, takenAt, age: () => ageMs + elapsed() };
  runtime.wildFix = isWild(fix, runtime) ? fix : null;
  if (runtime.wildFix) return;
  runtime.fix = fix;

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
  const { age, takenAt, ...fix } = runtime.fix;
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
  runtime.wildFix = null;
  dispatch(deviceChanged({ position: null, positionAt: null, routeStart: null }));
};

export const allowLocation = () => async (dispatch) =>
  isAllowed(await dispatch(requestPermission('location')));
