import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', endedBecause: null, courier: null, presence: null, service: null },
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
    },
  },
});

export const { accountOpened, accountReady, accountClosed, profileRestored, profileChanged } =
  sessionSlice.actions;
export const selectSignedIn = (state) => state.session.status === 'signedIn';
export const selectPresenceOn = (state) => state.session.presence !== null;
