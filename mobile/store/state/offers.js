import { MAX_OFFERS_LISTED, VENUE_TYPES } from '@courier-delivery/rules';
import { createSlice } from '@reduxjs/toolkit';
import { offersListed } from './orders.js';
import { profileChanged } from './session.js';

/** The state of the Available list. The offers themselves are in the orders slice. */
export const offersSlice = createSlice({
  name: 'offers',
  initialState: {
    status: 'loading',
    // The server had more than it listed.
    cutShort: false,
    choices: { sort: 'nearest', venueTypes: VENUE_TYPES, setAside: [] },
  },
  reducers: {
    offersFailed: (state) => void (state.status = 'failed'),
    choicesChanged: (state, { payload }) => void Object.assign(state.choices, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(offersListed, (state, { payload: { offers } }) => {
        state.status = 'ready';
        state.cutShort = offers.length >= MAX_OFFERS_LISTED;
      })
      .addCase(profileChanged, (state, { payload }) => {
        if (payload.presence === null) state.status = 'loading';
      }),
});

export const { offersFailed, choicesChanged } = offersSlice.actions;
export const selectChoices = (state) => state.offers.choices;
