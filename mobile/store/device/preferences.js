import { isSaved } from '../disk/tidy.js';
import { deviceChanged } from '../state/device.js';
import { requestPermission } from './permissions.js';

export const restoreDevice = () => async (dispatch, _getState, runtime) => {
  const { records } = await runtime.deviceRecords.load();
  for (const { kind, id, value } of records) {
    if (kind === 'clock') runtime.clock.restore(value);
    if (kind === 'preference') dispatch(deviceChanged({ [id]: value }));
  }
};

export const setPreference = (name, value) => (dispatch, _getState, runtime) => {
  dispatch(deviceChanged({ [name]: value }));
  const writing = runtime.deviceRecords.put('preference', name, value);
  return isSaved(writing, { dispatch, services: runtime.services });
};

export const allowNotifications = () => requestPermission('notifications');
