import { metersBetween, placeInside } from '@courier-delivery/rules';
import { deviceChanged, selectPosition } from '../state/device.js';

const RECENT_MS = 2 * 60_000;
const WORTH_REDRAWING_METERS = 15;

export const takeFix = (point) => (dispatch, getState, runtime) => {
  const demoArea = getState().session.service?.demoArea;
  const { lat, lon } = demoArea ? placeInside(demoArea, point) : point;
  // The demo's town is where the courier is only pretended to be.
  const placed = lat !== point.lat || lon !== point.lon;
  runtime.fix = { lat, lon, accuracy: point.accuracy, placed, at: runtime.clock.now() };
  const shown = selectPosition(getState());
  if (!shown || metersBetween(shown, runtime.fix) >= WORTH_REDRAWING_METERS) {
    dispatch(deviceChanged({ position: { lat, lon } }));
  }
};

/** `{lat, lon, at}` if the phone knows where it has just been, else null. Never waits for a fix. */
export const recentFix =
  () =>
  (_dispatch, _getState, { fix, clock }) =>
    fix && clock.now() - fix.at < RECENT_MS ? fix : null;

/** `{lat, lon}` or `{}`, for the requests that take optional coordinates. */
export const recentCoordinates = () => (dispatch) => {
  const fix = dispatch(recentFix());
  return fix ? { lat: fix.lat, lon: fix.lon } : {};
};

export const allowLocation = () => async (dispatch, _getState, runtime) => {
  const granted = await runtime.services.location.requestPermission();
  dispatch(deviceChanged({ locationDenied: !granted }));
  return granted;
};
