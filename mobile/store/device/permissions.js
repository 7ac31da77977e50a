import { deviceChanged, isAllowed } from '../state/device.js';

// In this file `name` is a service, location or notifications, and a thunk resolves to the access that it has.

const CHANGES = {
  location: (access) => ({ locationAccess: access, locationDenied: !isAllowed(access) }),
  notifications: (access) => ({ notificationAccess: access }),
};

const questionOf = (runtime, name) => (runtime[`${name}Question`] ??= { open: null, refused: false });

const learn = (name, said) => (dispatch, _getState, runtime) => {
  // Android would ask again, and the end of its dialog counts as coming to the front: it would never stop.
  const access = said === 'askable' && questionOf(runtime, name).refused ? 'refused' : said;
  dispatch(deviceChanged(CHANGES[name](access)));
  return access;
};

export const readPermission = (name) => async (dispatch, _getState, runtime) =>
  questionOf(runtime, name).open ?? dispatch(learn(name, await runtime.services[name].readPermission()));

/** Shows the system's question, unless it is already showing. */
export const requestPermission = (name) => (dispatch, getState, runtime) => {
  const question = questionOf(runtime, name);
  question.open ??= runtime.services[name].requestPermission(getState().device.language).then((said) => {
    Object.assign(question, { open: null, refused: !isAllowed(said) });
    return dispatch(learn(name, said));
  });
  return question.open;
};
