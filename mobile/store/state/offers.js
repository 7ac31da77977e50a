import { DEFAULT_OFFER_SORT, MAX_OFFERS_LISTED, VENUE_TYPES } from '@courier-delivery/rules';
import { createSlice } from '@reduxjs/toolkit';
import { deviceChanged } from './device.js';
import { offersListed } from './orders.js';
import { profileChanged } from './session.js';

/** The state of the Available list. The offers themselves are in the orders slice. */
export const offersSlice = createSlice({
  name: 'offers',
  initialState: {
    // Loading, ready, or else why the offers on show may be wrong: offline or failed.
    status: 'loading',
    // The server had more than it listed.
    cutShort: false,
    // The venue types that the last list was asked for.
    listedTypes: VENUE_TYPES,
    // The sort is null until the courier chooses one, so that the default is never stored as their choice.
    choices: { sort: null, venueTypes: VENUE_TYPES, setAside: [] },
  },
  reducers: {
    offersFailed(state, { payload: why }) {
      state.status = why;
    },
    choicesChanged(state, { payload }) {
      Object.assign(state.choices, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(offersListed, (state, { payload: { offers, venueTypes } }) => {
        const wanted = offers.filter(({ venue }) => venueTypes.includes(venue.type));
        state.status = 'ready';
        state.listedTypes = venueTypes;
        state.cutShort = wanted.length >= MAX_OFFERS_LISTED;
      })
      .addCase(deviceChanged, (state, { payload }) => {
        if (payload.offline) state.status = 'offline';
      })
      .addCase(profileChanged, (state, { payload }) => {
        if (payload.presence === null) state.status = 'loading';
      }),
});

export const { offersFailed, choicesChanged } = offersSlice.actions;
export const selectChoices = (state) => state.offers.choices;
export const selectSort = (state) => selectChoices(state).sort ?? DEFAULT_OFFER_SORT;
export const selectOffersOutdated = ({ offers }) => ['offline', 'failed'].includes(offers.status);
