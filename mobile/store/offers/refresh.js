import { accountThunk } from '../accountThunk.js';
import { recentCoordinates } from '../device/position.js';
import { selectPosition } from '../device/slice.js';
import { offersListed } from '../orders/slice.js';
import { selectPresenceOn } from '../session/slice.js';
import { selectKnownOffers } from './selectors.js';
import { offersFailed } from './slice.js';

export const refreshOffers = () =>
  accountThunk(async ({ account, call, dispatch, getState }) => {
    if (!selectPosition(getState()) || !selectPresenceOn(getState())) return;

    const request = ++account.offerRequests;
    const knownBefore = selectKnownOffers(getState()).map((offer) => offer.id);
    const reply = await call({
      url: '/orders',
      params: { scope: 'available', ...dispatch(recentCoordinates()) },
    });
    if (request < account.offersAnswered || !selectPresenceOn(getState())) return;
    account.offersAnswered = request;
    dispatch(reply.kind === 'ok' ? offersListed({ offers: reply.data, knownBefore }) : offersFailed());
  });
