import { accountThunk } from './accountThunk.js';
import { refreshOffers } from './offers/refresh.js';
import { refreshHeldOrders } from './orders/refresh.js';
import { syncStatusChanged } from './orders/slice.js';
import { refreshProfile } from './session/profile.js';

/** Fetches everything that the socket would otherwise keep current. */
export const refreshAll = () =>
  accountThunk(async ({ dispatch }) => {
    const [profileAnswered, ordersAnswered] = await Promise.all([
      dispatch(refreshProfile()),
      dispatch(refreshHeldOrders()),
      dispatch(refreshOffers()),
    ]);
    dispatch(syncStatusChanged(profileAnswered && ordersAnswered ? 'ready' : 'failed'));
  });
