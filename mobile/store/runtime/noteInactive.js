import { openRecords } from '../storage/records.js';

/** Marks the courier's stored profile, so that Sign-in won't ask them to sign in. Their next session replaces it. */
export const noteInactive = (courierId) => async (_dispatch, _getState, runtime) => {
  const { storage, crashReports } = runtime.services;
  const records = openRecords(storage, `courier/${courierId}`);
  try {
    const profile = await records.get('profile', 'me');
    if (profile)
      await records.put('profile', 'me', { ...profile, courier: { ...profile.courier, active: false } });
  } catch (error) {
    crashReports.record(error);
  }
};
