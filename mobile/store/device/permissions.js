import { deviceChanged, isAllowed } from '../state/device.js';

// In this file `name` is a service, location or notifications, and a thunk resolves to the access that it has.

const CHANGES = {
  location: (access) => ({ locationAccess: access, locationDenied: !isAllowed(access) }),
  notifications: (access) => ({ notificationAccess: access }),
};

const noteAccess = (name, answer) => (dispatch, _getState, runtime) => {
  // Android would ask again, and the end of its dialog counts as coming to the front: it would never stop.
  const wasRefused = answer === 'askable' && runtime.permissionQuestions[name].refused;
  const access = wasRefused ? 'refused' : answer;
  dispatch(deviceChanged(CHANGES[name](access)));
  return access;
};

export const readPermission = (name) => async (dispatch, _getState, runtime) => {
  const question = runtime.permissionQuestions[name];
  if (question.open) return question.open;
  const answer = await runtime.services[name].readPermission();
  return dispatch(noteAccess(name, answer));
};

/** Shows the system's question, unless it is already showing. */
export const requestPermission = (name) => (dispatch, getState, runtime) => {
  const question = runtime.permissionQuestions[name];

  async function ask() {
    const answer = await runtime.services[name].requestPermission(getState().device.language);
    question.open = null;
    question.refused = !isAllowed(answer);
    return dispatch(noteAccess(name, answer));
  }

  question.open ??= ask();
  return question.open;
};
