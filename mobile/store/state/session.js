import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    status: 'starting',
    endedBecause: null,
    courier: null,
    presence: null,
    presenceEndedBy: null,
    // Until the server says otherwise, as it never did to an earlier release.
    isDutyPhone: true,
    service: null,
    // Whether the courier has dismissed the word that presence ran to its limit.
    hasSeenLimit: false,
  },
  reducers: {
    /** `from` is the status to show while the courier's records load. */
    accountOpened(state, { payload: { courierId, from } }) {
      state.status = from;
      state.courier = { id: courierId };
    },
    accountReady(state) {
      state.status = 'signedIn';
    },
    /** The reason is expired, inactive or password_changed when it was the server that ended the session. */
    accountClosed(state, { payload: reason = null }) {
      state.status = 'signedOut';
      state.endedBecause = reason;
    },
    /** The stored profile is older than any that the server has given in this session. */
    profileRestored(state, { payload }) {
      if (!state.service) Object.assign(state, payload);
    },
    profileChanged(state, { payload }) {
      Object.assign(state, payload);
      if (state.presence) state.hasSeenLimit = false;
    },
    limitSeen(state) {
      state.hasSeenLimit = true;
    },
  },
});

export const { accountOpened, accountReady, accountClosed, profileRestored, profileChanged, limitSeen } =
  sessionSlice.actions;
export const selectSignedIn = (state) => state.session.status === 'signedIn';
export const selectPresenceOn = (state) => state.session.presence !== null;
export const selectIsDutyPhone = (state) => state.session.isDutyPhone;
export const selectEndedAtLimit = (state) => state.session.presenceEndedBy === 'limit';
