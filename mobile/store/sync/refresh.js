import { isOver, VENUE_TYPES } from '@courier-delivery/rules';
import { backoffMs } from '../../utils/backoff.js';
import { recentCoordinates } from '../device/position.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { selectPosition } from '../state/device.js';
import { offersFailed, selectChoices } from '../state/offers.js';
import { selectKnownOffers } from '../state/offerSelectors.js';
import { offersListed, syncStatusChanged } from '../state/orders.js';
import { selectOwnCopies } from '../state/orderSelectors.js';
import { selectPresenceOn } from '../state/session.js';
import { refreshProfile } from './profile.js';
import { loseOrder, receiveOrder } from './receive.js';
import { noteSetback } from './setbacks.js';

const BUSY_RETRIES = 2;
/** The server asks for two seconds. */
const BUSY_WAIT_MS = 2000;
const NO_OFFERS = { kind: 'ok', data: [] };

/** The server makes only so many lists at once. Being turned away says nothing against the list on show. */
async function callForList({ call, services }, paramsNow) {
  for (let attempt = 0; ; attempt += 1) {
    const reply = await call({ url: '/orders', params: paramsNow() });
    if (reply.code !== 'rate_limited' || attempt === BUSY_RETRIES) return reply;
    await services.clock.sleep(BUSY_WAIT_MS + backoffMs(attempt));
  }
}

function listOffers(scope, venueTypes) {
  if (venueTypes.length === 0) return NO_OFFERS;
  return callForList(scope, () => ({
    scope: 'available',
    venueTypes: venueTypes.join(),
    ...scope.dispatch(recentCoordinates()),
  }));
}

export const refreshOffers = () =>
  accountThunk(async (scope) => {
    const { account, dispatch, getState } = scope;
    if (!selectPosition(getState()) || !selectPresenceOn(getState())) return;

    const request = account.offerRequests.start();
    const knownBefore = selectKnownOffers(getState()).map((offer) => offer.id);
    const { venueTypes, setAside } = selectChoices(getState());
    const hiddenTypes = VENUE_TYPES.filter((type) => !venueTypes.includes(type));

    const wanted = await listOffers(scope, venueTypes);
    // What the filter hides matters only to explain an empty list, and for offers that were set aside.
    const needsHidden = wanted.kind === 'ok' && (wanted.data.length === 0 || setAside.length > 0);
    const hidden = needsHidden ? await listOffers(scope, hiddenTypes) : NO_OFFERS;
    account.offerRequests.noteAnswer(request);
    if (!selectPresenceOn(getState()) || account.offerRequests.isOvertaken(request)) return;

    const failure = [wanted, hidden].find(({ kind }) => kind !== 'ok');
    if (failure) {
      dispatch(offersFailed(failure.kind === 'unreachable' ? 'offline' : 'failed'));
      return;
    }
    const offers = [...wanted.data, ...hidden.data];
    for (const offer of offers) dispatch(noteSetback(offer));
    dispatch(offersListed({ offers, knownBefore, venueTypes }));
  });

/** Asks what became of one order. Resolves to whether the server answered. */
export const lookUpOrder = (orderId) =>
  accountThunk(async ({ call, dispatch, getState }) => {
    const versionBefore = getState().orders.byId[orderId]?.version ?? -1;
    const reply = await call({ url: `/orders/${orderId}`, params: dispatch(recentCoordinates()) });
    if (reply.kind === 'ok') await dispatch(receiveOrder(reply.data));
    else if (reply.code === 'not_found') await dispatch(loseOrder(orderId, versionBefore, reply.code));
    else return false;
    return true;
  });

/** Resolves to whether the server answered everything. A held order that isn't listed is looked up. */
export const refreshOwnOrders = () =>
  accountThunk(async (scope) => {
    const { dispatch, getState } = scope;
    const reply = await callForList(scope, () => ({ scope: 'assigned', ...dispatch(recentCoordinates()) }));
    if (reply.kind !== 'ok') return false;
    await Promise.all(reply.data.map((order) => dispatch(receiveOrder(order))));

    const missing = selectOwnCopies(getState()).filter(
      (order) => !isOver(order.status) && !reply.data.some((listed) => listed.id === order.id),
    );
    const answers = await Promise.all(missing.map((order) => dispatch(lookUpOrder(order.id))));
    return answers.every(Boolean);
  });

/** Fetches everything that the socket would otherwise keep current. */
export const refreshAll = () =>
  accountThunk(async ({ dispatch }) => {
    const [profileAnswered, ordersAnswered] = await Promise.all([
      dispatch(refreshProfile()),
      dispatch(refreshOwnOrders()),
      dispatch(refreshOffers()),
    ]);
    dispatch(syncStatusChanged(profileAnswered && ordersAnswered ? 'ready' : 'failed'));
  });
